import React from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../components/common/Banner';
import TextField from '../components/common/TextField';
import WeekdayPicker from '../components/common/WeekdayPicker';
import DraftReminderRow from '../components/library/DraftReminderRow';
import LibraryFormScreen from '../components/library/LibraryFormScreen';
import StepListEditor from '../components/library/StepListEditor';
import SubjectReminders from '../components/reminder/SubjectReminders';
import {useRoutineForm} from '../hooks/library/useRoutineForm';
import {usePracticeReminders} from '../hooks/reminder/usePracticeReminders';
import type {RootScreenProps} from '../navigation/routes';

const RoutineFormScreen: React.FC<RootScreenProps<'RoutineForm'>> = props => {
  const {t} = useTranslation();
  const form = useRoutineForm(props);
  const reminderData = usePracticeReminders().data;
  const routineId = props.route.params?.routineId;
  return (
    <LibraryFormScreen kind="routine" form={form}>
      <TextField label={t('library.name')} {...form.nameField.fieldProps} />
      <StepListEditor steps={form.steps} onChange={form.setSteps} />
      {form.isStepMissing && (
        <Banner tone="error" message={t('library.steps.required')} />
      )}
      <WeekdayPicker weekdays={form.weekdays} onChange={form.setWeekdays} />
      {routineId && (
        <SubjectReminders subject={{kind: 'routine', id: routineId}} />
      )}
      {!routineId && reminderData && (
        <DraftReminderRow
          data={reminderData}
          rule={form.reminderRule}
          onChange={form.setReminderTiming}
        />
      )}
    </LibraryFormScreen>
  );
};

export default RoutineFormScreen;
