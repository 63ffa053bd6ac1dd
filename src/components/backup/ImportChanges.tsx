import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {formatLongDate} from '../../i18n/formatDate';
import {joinPhrases} from '../../i18n/joinPhrases';
import {formatNumber} from '../../i18n/formatNumber';
import type {ImportSummary} from '../../model/backup/importSummary';
import type {IconName} from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

const SETTING_TITLE_KEYS = {
  dailyGoal: 'settings.dailyGoal',
  reminderTimes: 'backup.changes.reminderTimes',
  disabledReminderTimes: 'backup.changes.disabledReminderTimes',
  language: 'settings.language',
  dayStartHour: 'settings.dayStart.title',
  hijriAdjustment: 'settings.hijri.title',
  appearance: 'settings.appearance',
  arabicTextSize: 'settings.arabicTextSize',
  afterPrayerRoutineId: 'backup.changes.afterPrayerForm',
  hapticsOn: 'settings.haptics',
} as const;

interface ImportChangesProps {
  summary: ImportSummary;
}

const ImportChanges: React.FC<ImportChangesProps> = ({summary}) => {
  const {t} = useTranslation();
  const {language, locale} = useTheme();
  const {changedDates, changedSettingNames} = summary;
  const dateRange = changedDates
    .filter((_, index) => index === 0 || index === changedDates.length - 1)
    .map(date => formatLongDate(date, locale))
    .join(' –\n');
  const settingTitles = joinPhrases(
    changedSettingNames.map(name => t(SETTING_TITLE_KEYS[name])),
    language,
  );

  const renderRow = (
    icon: IconName,
    title: string,
    value: number,
    caption?: string,
  ): React.ReactNode =>
    value > 0 && (
      <ListRow
        icon={icon}
        title={title}
        caption={caption}
        value={formatNumber(value, locale)}
      />
    );

  return (
    <ListGroup title={t('backup.changes.title')}>
      {renderRow('plus', t('backup.changes.added'), summary.addedCount)}
      {renderRow(
        'minus',
        t('backup.changes.removed'),
        summary.removedCount,
        t('backup.changes.removedCaption'),
      )}
      {renderRow(
        'calendar-month-outline',
        t('backup.changes.days'),
        changedDates.length,
        dateRange,
      )}
      {renderRow(
        'heart-outline',
        t('backup.changes.addedFavourites'),
        summary.addedFavouriteCount,
      )}
      {renderRow(
        'heart-off-outline',
        t('backup.changes.removedFavourites'),
        summary.removedFavouriteCount,
      )}
      {renderRow(
        'cog-outline',
        t('backup.changes.settings'),
        changedSettingNames.length,
        settingTitles,
      )}
      {renderRow(
        'format-list-bulleted',
        t('backup.changes.otherRecords'),
        summary.otherRecordCount,
      )}
    </ListGroup>
  );
};

export default ImportChanges;
