import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useReminders} from '../../hooks/reminder/useReminders';
import {formatLongDate} from '../../i18n/formatDate';
import type {
  GoalSummary,
  ImportSummary,
} from '../../model/backup/importSummary';
import {sumBy} from '../../utils/arrays';
import ListGroup from '../common/ListGroup';
import AmountRow from './AmountRow';
import {getSettingTitle} from './settingTitles';

const REMINDER_ROWS = [
  {name: 'addedTimes', icon: 'bell-plus-outline'},
  {name: 'removedTimes', icon: 'bell-minus-outline'},
  {name: 'disabledTimes', icon: 'bell-off-outline'},
] as const;

interface ImportChangesProps {
  summary: ImportSummary;
  goalSummary: GoalSummary;
}

const ImportChanges: React.FC<ImportChangesProps> = ({
  summary,
  goalSummary: {previousGoal, goal, changedDayCount},
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const {formatTime} = useReminders();
  const {changedDates, changedSettingNames, otherRecordCounts} = summary;
  const dateRange = [...changedDates]
    .sort()
    .filter((_, index) => index === 0 || index === changedDates.size - 1)
    .map(date => formatLongDate(date, locale))
    .join(' –\n');

  return (
    <ListGroup title={t('backup.changes.title')}>
      <AmountRow
        icon="plus"
        title={t('backup.changes.added')}
        amount={summary.addedCount}
      />
      <AmountRow
        icon="minus"
        title={t('backup.changes.removed')}
        amount={summary.removedCount}
        details={[t('backup.changes.removedCaption')]}
      />
      <AmountRow
        icon="calendar-month-outline"
        title={t('backup.changes.days')}
        amount={changedDates.size}
        details={[dateRange]}
      />
      {goal !== previousGoal && (
        <AmountRow
          icon="flag-outline"
          title={t('settings.dailyGoal')}
          amount={goal}
          details={[t('backup.changes.goalCaption', {goal: previousGoal})]}
        />
      )}
      <AmountRow
        icon="calendar-check-outline"
        title={t('backup.changes.goalDays')}
        amount={changedDayCount}
        details={[t('backup.changes.goalDaysCaption')]}
      />
      {REMINDER_ROWS.map(({name, icon}) => (
        <AmountRow
          key={name}
          icon={icon}
          title={t(`backup.changes.${name}`)}
          amount={summary[name].length}
          details={summary[name].map(formatTime)}
        />
      ))}
      <AmountRow
        icon="heart-outline"
        title={t('backup.changes.addedFavourites')}
        amount={summary.addedFavouriteCount}
      />
      <AmountRow
        icon="heart-off-outline"
        title={t('backup.changes.removedFavourites')}
        amount={summary.removedFavouriteCount}
      />
      <AmountRow
        icon="cog-outline"
        title={t('backup.changes.settings')}
        amount={changedSettingNames.length}
        details={changedSettingNames.map(name => getSettingTitle(name, t))}
      />
      <AmountRow
        icon="format-list-bulleted"
        title={t('backup.changes.otherRecords')}
        amount={sumBy([...otherRecordCounts.values()], count => count)}
        details={[...otherRecordCounts.keys()].map(type =>
          t(`backup.recordTypes.${type}`),
        )}
      />
    </ListGroup>
  );
};

export default ImportChanges;
