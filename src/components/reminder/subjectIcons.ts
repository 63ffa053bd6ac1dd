import {getRoutineIcon} from '../../hooks/home/useItemPresenter';
import type {ReminderSubject} from '../../model/sync/practiceReminder';
import type {IconName} from '../common/Icon';
import {PRAYER_ICONS} from '../home/prayerIcons';

export function getSubjectIcon({kind, id}: ReminderSubject): IconName {
  switch (kind) {
    case 'afterPrayer':
      return PRAYER_ICONS[id];
    case 'routine':
      return getRoutineIcon(id);
    case 'dhikr':
      return 'circle-multiple-outline';
    case 'goal':
      return 'flag-outline';
  }
}
