import React from 'react';
import {useTranslation} from 'react-i18next';
import {useReminders} from '../../hooks/reminder/useReminders';
import {useControlMutation} from '../../hooks/common/mutations';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import Button from '../common/Button';
import OfferCard from '../home/OfferCard';

const ReminderOffer: React.FC = () => {
  const {t} = useTranslation();
  const {setSwitches} = useReminders();
  const enableReminders = useControlMutation(() =>
    setSwitches({remindersOn: true, inactivityOn: true}),
  );
  const [, setIsDismissed] = useDeviceSetting('isReminderOfferDismissed');
  return (
    <OfferCard
      title={t('reminders.offer.title')}
      message={t('reminders.offer.message')}
      onDismiss={() => setIsDismissed(true)}>
      <Button
        title={t('reminders.turnOn')}
        variant="secondary"
        onPress={() => enableReminders()}
      />
    </OfferCard>
  );
};

export default ReminderOffer;
