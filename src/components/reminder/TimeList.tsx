import React from 'react';
import {useTranslation} from 'react-i18next';
import {useReminders} from '../../hooks/reminder/useReminders';
import {useFormMutation} from '../../hooks/common/mutations';
import {MAX_REMINDER_TIME_COUNT} from '../../model/limits';
import {
  suggestReminderTime,
  type ReminderTimeEdit,
} from '../../model/reminder/reminderTimes';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Hint from '../common/Hint';
import ListGroup from '../common/ListGroup';
import EditableSwitchRow from './EditableSwitchRow';
import PermissionBanner from './PermissionBanner';

interface TimeListProps {
  onEdit: (edit: ReminderTimeEdit) => void;
}

const TimeList: React.FC<TimeListProps> = ({onEdit}) => {
  const {t} = useTranslation();
  const reminders = useReminders();
  const {times, isPermissionDenied, setSwitches, setTimeEnabled} = reminders;
  // The app's failure banner would be hidden behind the sheet.
  const {mutate, isError} = useFormMutation((save: () => Promise<void>) =>
    save(),
  );
  const suggestedTime = suggestReminderTime(times);

  return (
    <>
      <Hint
        text={t(`reminders.times.${times.length > 0 ? 'hint' : 'empty'}`)}
      />
      <PermissionBanner />
      {!reminders.remindersOn && !isPermissionDenied && times.length > 0 && (
        <Banner
          icon="bell-off-outline"
          message={t('reminders.times.remindersOff')}
          action={{
            title: t('reminders.turnOn'),
            onPress: () => mutate(() => setSwitches({remindersOn: true})),
          }}
        />
      )}
      {times.length > 0 && (
        <ListGroup>
          {times.map(time => {
            const timeText = reminders.formatTime(time);
            const isOn = reminders.enabledTimes.includes(time);
            return (
              <EditableSwitchRow
                key={time}
                icon="pencil-outline"
                editLabel={t('reminders.times.editTime', {time: timeText})}
                switchLabel={t('reminders.times.switch', {time: timeText})}
                isOn={isOn}
                isSwitchDisabled={isPermissionDenied}
                onEdit={() => onEdit({originalTime: time, time})}
                onSwitch={() => mutate(() => setTimeEnabled(time, !isOn))}>
                <AppText
                  variant="heading"
                  color={isOn ? 'text' : 'textSecondary'}>
                  {timeText}
                </AppText>
              </EditableSwitchRow>
            );
          })}
        </ListGroup>
      )}
      {isError && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      {suggestedTime ? (
        <Button
          title={t('reminders.times.add')}
          variant="secondary"
          icon="plus"
          onPress={() => onEdit({originalTime: null, time: suggestedTime})}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('reminders.times.limitReached', {
            maxCount: MAX_REMINDER_TIME_COUNT,
          })}
        </AppText>
      )}
    </>
  );
};

export default TimeList;
