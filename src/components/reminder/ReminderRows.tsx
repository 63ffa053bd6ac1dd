import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReminders} from '../../hooks/reminder/useReminders';
import {useControlMutation} from '../../hooks/common/mutations';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';
import TimesSheet from './TimesSheet';

/** More times than this go beneath the row's title instead of beside it. */
const MAX_INLINE_TIME_COUNT = 2;

const ReminderRows: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reminders = useReminders();
  const {isPermissionDenied, enabledTimes, formatTime} = reminders;
  const setSwitches = useControlMutation(reminders.setSwitches);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timesText =
    enabledTimes.length > 0
      ? enabledTimes.map(formatTime).join(t('reminders.times.separator'))
      : t('reminders.times.none');
  const isInline = enabledTimes.length <= MAX_INLINE_TIME_COUNT;

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title={t('reminders.daily')}
        isOn={reminders.remindersOn}
        disabled={isPermissionDenied}
        onChange={remindersOn => setSwitches({remindersOn})}
      />
      <ListRow
        icon="clock-outline"
        title={t('reminders.times.row')}
        value={isInline ? timesText : undefined}
        caption={isInline ? undefined : timesText}
        onPress={() => setIsSheetOpen(true)}
      />
      <SwitchRow
        icon="bell-sleep-outline"
        title={t('reminders.inactivity')}
        caption={t('reminders.inactivityCaption')}
        isOn={reminders.inactivityOn}
        disabled={isPermissionDenied}
        onChange={inactivityOn => setSwitches({inactivityOn})}
      />
      <ListRow
        icon="bell-ring-outline"
        title={t('reminders.practice.row')}
        onPress={() => navigation.navigate('Reminders')}
      />
      {isSheetOpen && <TimesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default ReminderRows;
