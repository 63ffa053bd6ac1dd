import React from 'react';
import {useTranslation} from 'react-i18next';
import {useReminderTexts} from '../../hooks/reminder/useReminderTexts';
import type {SubjectContext} from '../../model/reminder/reminderSubjects';
import {PRAYERS} from '../../model/routine/prayers';
import {DAILY_ROUTINE_IDS} from '../../model/routine/routines';
import type {ReminderSubject} from '../../model/sync/practiceReminder';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import {getSubjectIcon} from './subjectIcons';

interface SubjectChoiceProps {
  context: SubjectContext;
  onSelect: (subject: ReminderSubject) => void;
  onRequestDhikrs: () => void;
}

const SubjectChoice: React.FC<SubjectChoiceProps> = ({
  context,
  onSelect,
  onRequestDhikrs,
}) => {
  const {t} = useTranslation();
  const {getTitle} = useReminderTexts(context);
  const routineIds = [
    ...DAILY_ROUTINE_IDS,
    ...context.library.customRoutines.map(({id}) => id),
  ];
  const goalIds = context.goalProgresses
    .filter(({status}) => status === 'active')
    .map(({goal}) => goal.id);
  const renderRow = (subject: ReminderSubject): React.ReactNode => (
    <ListRow
      key={subject.id}
      icon={getSubjectIcon(subject)}
      title={getTitle(subject)}
      onPress={() => onSelect(subject)}
    />
  );

  return (
    <>
      <ListGroup>
        <ListRow
          icon="magnify"
          title={t('reminders.practice.chooseDhikr')}
          onPress={onRequestDhikrs}
        />
      </ListGroup>
      <ListGroup title={t('reminders.practice.groups.routine')}>
        {routineIds.map(id => renderRow({kind: 'routine', id}))}
      </ListGroup>
      {goalIds.length > 0 && (
        <ListGroup title={t('reminders.practice.groups.goal')}>
          {goalIds.map(id => renderRow({kind: 'goal', id}))}
        </ListGroup>
      )}
      <ListGroup title={t('sequence.afterPrayer.none')}>
        {PRAYERS.map(id => renderRow({kind: 'afterPrayer', id}))}
      </ListGroup>
    </>
  );
};

export default SubjectChoice;
