import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyState from '../components/common/EmptyState';
import ScrollColumn from '../components/common/ScrollColumn';

interface RecoveryScreenProps {
  /** `startup`: the stored data did not open. `render`: a screen threw. */
  failure: 'startup' | 'render';
  onRecover: () => void;
}

const RecoveryScreen: React.FC<RecoveryScreenProps> = ({
  failure,
  onRecover,
}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isStartup = failure === 'startup';
  return (
    <ScrollColumn
      contentContainerStyle={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}>
      <EmptyState
        icon={isStartup ? 'database-alert-outline' : 'alert-circle-outline'}
        title={t(`common.errors.${failure}Title`)}
        message={t(`common.errors.${failure}Message`)}
        action={{
          title: t(isStartup ? 'common.tryAgain' : 'common.errors.returnHome'),
          onPress: onRecover,
        }}
      />
    </ScrollColumn>
  );
};

export default RecoveryScreen;
