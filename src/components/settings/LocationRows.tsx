import React from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation} from '../../hooks/settings/useLocation';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';

const LocationRows: React.FC = () => {
  const {t} = useTranslation();
  const {status, isOn, update, turnOff, openSystemSettings} = useLocation();
  const isLocating = status === 'locating';
  return (
    <>
      <SwitchRow
        icon="map-marker-outline"
        title={t('settings.location.title')}
        caption={t(`settings.location.statuses.${status}`)}
        isOn={isOn}
        disabled={isLocating}
        onChange={isOn ? turnOff : update}
      />
      {isOn && (
        <ListRow
          icon="crosshairs-gps"
          title={t('settings.location.update')}
          disabled={isLocating}
          onPress={update}
        />
      )}
      {status === 'denied' && (
        <ListRow
          icon="cog-outline"
          title={t('reminders.openSystemSettings')}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
};

export default LocationRows;
