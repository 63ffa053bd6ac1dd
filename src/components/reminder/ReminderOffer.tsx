import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {useReminders} from '../../hooks/reminder/useReminders';
import {useControlMutation} from '../../hooks/common/mutations';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import Button from '../common/Button';
import OfferCard from '../home/OfferCard';

/** Shown after the first count, until the user accepts or dismisses it. */
const ReminderOffer: React.FC = () => {
  const {t} = useTranslation();
  const {isPermissionDenied, setSwitches} = useReminders();
  const enableReminders = useControlMutation(() =>
    setSwitches({remindersOn: true, inactivityOn: true}),
  );
  const [isDismissed, setIsDismissed] = useDeviceSetting(
    'isReminderOfferDismissed',
  );
  const hasCounted = useFocusedStore(
    useServices().progressStore,
    ({progress}) => progress.lastActiveAt !== null,
  );

  if (!hasCounted || isDismissed || isPermissionDenied) {
    return null;
  }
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
