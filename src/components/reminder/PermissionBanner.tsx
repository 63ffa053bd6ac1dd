import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useReminders} from '../../hooks/reminder/useReminders';
import Banner from '../common/Banner';

/** Shown while the system denies notifications. */
const PermissionBanner: React.FC = () => {
  const {t} = useTranslation();
  const {links, reportError} = useServices().dependencies;
  const {isPermissionDenied} = useReminders();
  return (
    isPermissionDenied && (
      <Banner
        icon="bell-off-outline"
        message={t('reminders.permissionDenied')}
        action={{
          title: t('reminders.openSystemSettings'),
          onPress: () => links.openSystemSettings().catch(reportError),
        }}
      />
    )
  );
};

export default PermissionBanner;
