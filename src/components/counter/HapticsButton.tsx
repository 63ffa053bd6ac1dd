import React from 'react';
import {useTranslation} from 'react-i18next';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import ControlButton from './ControlButton';

const HapticsButton: React.FC = () => {
  const {t} = useTranslation();
  const [hapticsOn, setHapticsOn] = useDeviceSetting('hapticsOn');
  return (
    <ControlButton
      role="switch"
      aria-checked={hapticsOn}
      icon={hapticsOn ? 'vibrate' : 'vibrate-off'}
      title={t('counter.haptics')}
      onPress={() => setHapticsOn(!hapticsOn)}
    />
  );
};

export default HapticsButton;
