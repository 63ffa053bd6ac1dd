import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStores} from '../contexts/StoresContext';
import {parseDeepLink, type DeepLink} from '../model/deepLink';
import type {RootStackParamList} from './routes';

interface LinkedRoute {
  name: keyof RootStackParamList;
  params?: object;
}

function listRoutesAboveTabs(link: DeepLink): LinkedRoute[] {
  switch (link.screen) {
    case 'home':
      return [];
    case 'generalCounter':
      return [{name: 'GeneralCounter'}];
    case 'counter':
      return [{name: 'Counter', params: {dhikrId: link.dhikrId}}];
    case 'sequence':
      return [{name: 'Sequence', params: {routineId: link.routineId}}];
  }
}

/** Opens links and pressed notices above Home, once `navigation` is ready. */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const {links, notifier, reportError} = useStores().dependencies;

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const openLink = (link: DeepLink): void =>
      navigation.resetRoot({
        routes: [{name: 'Tabs'}, ...listRoutesAboveTabs(link)],
      });
    const openUrl = (url: string | null): void => {
      if (url !== null) {
        openLink(parseDeepLink(url));
      }
    };

    links.getInitialUrl().then(openUrl).catch(reportError);
    const removeUrlListener = links.addUrlListener(openUrl);
    const removePressListener = notifier.addPressListener(() =>
      openLink({screen: 'generalCounter'}),
    );
    return () => {
      removeUrlListener();
      removePressListener();
    };
  }, [navigation, isReady, links, notifier, reportError]);
}
