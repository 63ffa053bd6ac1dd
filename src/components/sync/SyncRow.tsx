import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../contexts/ServicesContext';
import {useSettings} from '../../hooks/settings/useSettings';
import {useLastSyncTime, useSyncStatus} from '../../hooks/sync/useSync';
import {joinPhrases} from '../../i18n/joinPhrases';
import ListRow from '../common/ListRow';
import {STATUS_ICONS} from './statusIcons';

const SyncRow: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useSettings(state => state.language);
  const isAvailable = useServices().syncEngine !== null;
  const {status, title} = useSyncStatus();
  const time = useLastSyncTime();
  if (!isAvailable) {
    return null;
  }
  return (
    <ListRow
      testID="sync-row"
      icon={STATUS_ICONS[status]}
      title={t('sync.title')}
      caption={
        status === 'upToDate' && time
          ? joinPhrases([title, time], language)
          : title
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
};

export default SyncRow;
