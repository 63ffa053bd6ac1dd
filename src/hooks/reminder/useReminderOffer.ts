import {useEffect, useState} from 'react';
import {MAX_PRACTICE_REMINDER_COUNT} from '../../model/limits';
import {listSubjectReminders} from '../../model/reminder/practiceReminders';
import {isSubjectAvailable} from '../../model/reminder/reminderSubjects';
import type {ReminderSubject} from '../../model/sync/practiceReminder';
import {useDeviceSetting} from '../settings/useSettings';
import type {PracticeReminders} from './usePracticeReminders';
import {useReminders} from './useReminders';

/**
 * Tells whether this is the first chance to offer a reminder of `subject`, and
 * stores that it was offered. The five prayers share one offer.
 */
export function useReminderOffer(
  data: PracticeReminders,
  subject: ReminderSubject,
): boolean {
  const {isPermissionDenied} = useReminders();
  const [offerKeys, setOfferKeys] = useDeviceSetting('reminderOfferKeys');
  const offerKey = subject.kind === 'afterPrayer' ? subject.kind : subject.id;
  const [isOffered] = useState(
    !offerKeys.includes(offerKey) &&
      !isPermissionDenied &&
      isSubjectAvailable(subject, data) &&
      data.reminders.length < MAX_PRACTICE_REMINDER_COUNT &&
      listSubjectReminders(data.reminders, subject).length === 0,
  );
  const [isStored, setIsStored] = useState(false);
  useEffect(() => {
    if (isOffered && !isStored) {
      setIsStored(true);
      setOfferKeys([...offerKeys, offerKey]);
    }
  }, [isOffered, isStored, offerKey, offerKeys, setOfferKeys]);
  return isOffered;
}
