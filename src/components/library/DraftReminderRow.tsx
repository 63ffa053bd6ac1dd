import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PracticeReminders} from '../../hooks/reminder/usePracticeReminders';
import {useReminderTexts} from '../../hooks/reminder/useReminderTexts';
import {MAX_PRACTICE_REMINDER_COUNT} from '../../model/limits';
import type {ReminderRule} from '../../model/reminder/practiceReminders';
import type {ReminderTiming} from '../../model/sync/practiceReminder';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import DraftReminderSheet from './DraftReminderSheet';

interface DraftReminderRowProps {
  data: PracticeReminders;
  rule: ReminderRule | null;
  onChange: (timing: ReminderTiming | null) => void;
}

/** The reminder of a routine that is not saved yet, or the row that adds one. */
const DraftReminderRow: React.FC<DraftReminderRowProps> = ({
  data,
  rule,
  onChange,
}) => {
  const {t} = useTranslation();
  const {describeRule} = useReminderTexts(data);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAtLimit =
    !rule && data.reminders.length >= MAX_PRACTICE_REMINDER_COUNT;

  return (
    <ListGroup>
      {isAtLimit ? (
        <ListRow
          icon="information-outline"
          title={t('reminders.practice.limitReached', {
            maxCount: MAX_PRACTICE_REMINDER_COUNT,
          })}
        />
      ) : (
        <ListRow
          icon={rule ? 'bell-outline' : 'bell-plus-outline'}
          title={t(`reminders.practice.${rule ? 'reminder' : 'add'}`)}
          caption={rule ? describeRule(rule) : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <DraftReminderSheet
          timing={rule?.timing ?? null}
          onChange={timing => {
            onChange(timing);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ListGroup>
  );
};

export default DraftReminderRow;
