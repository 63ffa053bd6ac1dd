import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import ListGroup from '../components/common/ListGroup';
import ListRow from '../components/common/ListRow';
import PermissionBanner from '../components/reminder/PermissionBanner';
import ReminderRows from '../components/reminder/ReminderRows';
import ScrollColumn from '../components/common/ScrollColumn';
import DayRows from '../components/settings/DayRows';
import GoalRow from '../components/settings/GoalRow';
import LocationRows from '../components/settings/LocationRows';
import PreferenceRows from '../components/settings/PreferenceRows';
import DeleteDataRow from '../components/sync/DeleteDataRow';
import SyncRow from '../components/sync/SyncRow';
import TabScreen from '../components/common/TabScreen';

const SettingsScreen: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScrollColumn>
        <PermissionBanner />
        <ListGroup title={t('settings.groups.goal')}>
          <GoalRow />
          <ReminderRows />
        </ListGroup>
        <ListGroup title={t('settings.groups.day')}>
          <DayRows />
          <LocationRows />
        </ListGroup>
        <ListGroup title={t('settings.groups.preferences')}>
          <PreferenceRows />
        </ListGroup>
        <ListGroup title={t('settings.groups.data')}>
          <SyncRow />
          <ListRow
            icon="tray-arrow-up"
            title={t('settings.backup')}
            onPress={() => navigation.navigate('Backup')}
          />
          <DeleteDataRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="information-outline"
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScrollColumn>
    </TabScreen>
  );
};

export default SettingsScreen;
