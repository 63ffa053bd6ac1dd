import {QueryClientProvider} from '@tanstack/react-query';
import React, {useMemo, useState} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import AppFrame from './src/components/common/AppFrame';
import ErrorBoundary from './src/components/common/ErrorBoundary';
import SaveFailureBanner from './src/components/common/SaveFailureBanner';
import {ServicesContext, useServices} from './src/contexts/ServicesContext';
import {createQueryClient} from './src/hooks/common/createQueryClient';
import {useAppStartup} from './src/hooks/common/useAppStartup';
import {useSettings} from './src/hooks/settings/useSettings';
import {createI18n} from './src/i18n/createI18n';
import {selectLanguage} from './src/model/settings/language';
import type {RestoreRouteName} from './src/navigation/routes';
import RootNavigator from './src/navigation/RootNavigator';
import type {AppDependencies} from './src/platform/dependencies';
import RecoveryScreen from './src/screens/RecoveryScreen';
import RestoreScreen from './src/screens/RestoreScreen';

const StartedApp: React.FC<{isDatabaseReplaced: boolean}> = ({
  isDatabaseReplaced,
}) => {
  const services = useServices();
  const {i18n, dependencies} = services;
  const [queryClient] = useState(() => createQueryClient(services));
  const language = useSettings(state => state.language);
  const region = useSettings(state => state.region);
  const appearance = useSettings(state => state.device.appearance);
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const [isRestoreOffered, setIsRestoreOffered] = useState(isDatabaseReplaced);
  const [restoreRouteName, setRestoreRouteName] = useState<RestoreRouteName>();
  const handleRestoreChoice = (routeName?: RestoreRouteName): void => {
    setRestoreRouteName(routeName);
    setIsRestoreOffered(false);
  };
  const handleRenderError = (error: unknown): void => {
    dependencies.reportError(error);
    setHasRenderFailed(true);
    setRestoreRouteName(undefined);
  };
  return (
    <AppFrame
      i18nInstance={i18n}
      language={language}
      region={region}
      appearance={appearance}>
      <ErrorBoundary
        onError={handleRenderError}
        renderFallback={recover => (
          <RecoveryScreen failure="render" onRecover={recover} />
        )}>
        <QueryClientProvider client={queryClient}>
          {isRestoreOffered ? (
            <RestoreScreen onChoose={handleRestoreChoice} />
          ) : (
            <RootNavigator
              shouldOpenInitialUrl={!hasRenderFailed && !isDatabaseReplaced}
              restoreRouteName={restoreRouteName}
            />
          )}
        </QueryClientProvider>
      </ErrorBoundary>
      <SaveFailureBanner />
    </AppFrame>
  );
};

interface AppProps {
  dependencies: AppDependencies;
  /** Needed where no native view measures the safe area. */
  initialMetrics?: Metrics | null;
}

const App: React.FC<AppProps> = ({
  dependencies,
  initialMetrics = initialWindowMetrics,
}) => {
  const {services, failure, isDatabaseReplaced, retry, replaceDatabase} =
    useAppStartup(dependencies);
  // The user's own language is in the database, which may fail to open.
  const deviceLanguage = selectLanguage(
    dependencies.deviceLocale.getLanguageTags(),
  );
  const startupI18n = useMemo(
    () => createI18n(deviceLanguage),
    [deviceLanguage],
  );

  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      {services ? (
        <ServicesContext value={services}>
          <StartedApp isDatabaseReplaced={isDatabaseReplaced} />
        </ServicesContext>
      ) : (
        <AppFrame
          i18nInstance={startupI18n}
          language={deviceLanguage}
          appearance="system">
          {failure && (
            <RecoveryScreen
              failure={failure}
              onRecover={retry}
              onReplaceDatabase={replaceDatabase}
            />
          )}
        </AppFrame>
      )}
    </SafeAreaProvider>
  );
};

export default App;
