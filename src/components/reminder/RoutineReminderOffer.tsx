import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  usePracticeReminders,
  type PracticeReminders,
} from '../../hooks/reminder/usePracticeReminders';
import {useReminderOffer} from '../../hooks/reminder/useReminderOffer';
import {listSubjectReminders} from '../../model/reminder/practiceReminders';
import type {ReminderSubject} from '../../model/sync/practiceReminder';
import Button from '../common/Button';
import OfferCard from '../home/OfferCard';
import ReminderSheet from './ReminderSheet';
import SubjectReminders from './SubjectReminders';

interface OfferProps {
  subject: ReminderSubject;
}

const LoadedOffer: React.FC<OfferProps & {data: PracticeReminders}> = ({
  data,
  subject,
}) => {
  const {t} = useTranslation();
  const isOffered = useReminderOffer(data, subject);
  const [isDismissed, setIsDismissed] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isOffered || isDismissed) {
    return null;
  }
  return (
    <>
      {listSubjectReminders(data.reminders, subject).length > 0 ? (
        <SubjectReminders subject={subject} />
      ) : (
        <OfferCard
          title={t('reminders.practice.offer.title')}
          message={t('reminders.practice.offer.message')}
          onDismiss={() => setIsDismissed(true)}>
          <Button
            title={t('reminders.practice.add')}
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        </OfferCard>
      )}
      {isSheetOpen && (
        <ReminderSheet
          data={data}
          subject={subject}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

/** Shown on the first summary of a routine that has no reminder. */
const RoutineReminderOffer: React.FC<OfferProps> = ({subject}) => {
  const {data} = usePracticeReminders();
  return data && <LoadedOffer data={data} subject={subject} />;
};

export default RoutineReminderOffer;
