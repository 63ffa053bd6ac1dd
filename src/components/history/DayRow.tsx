import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {describeDayTotal} from '../../i18n/descriptions';
import {joinPhrases} from '../../i18n/joinPhrases';
import {getDayTitle} from '../../i18n/titles';
import type {DaySummary} from '../../model/history/history';
import {isGoalMet} from '../../model/goal/progress';
import {radius, spacing} from '../../theme/spacing';
import type {LocalDate} from '../../utils/dates';
import AppText from '../common/AppText';
import DisclosureIcon from '../common/DisclosureIcon';
import Touchable from '../common/Touchable';

const COUNT_NAMES = [
  'afterPrayerRunCount',
  'otherRunCount',
  'counterCount',
] as const;

interface DayRowProps {
  day: DaySummary;
  today: LocalDate;
  isFirst: boolean;
  isLast: boolean;
  onSelectDate: (date: LocalDate) => void;
}

/** The rows of the virtualized list join to look like one card. */
const DayRow: React.FC<DayRowProps> = ({
  day,
  today,
  isFirst,
  isLast,
  onSelectDate,
}) => {
  const {t} = useTranslation();
  const {colors, language, locale} = useTheme();
  const isLargeText = useLargeText();
  const title = getDayTitle(day.date, today, t, locale);
  const caption = joinPhrases(
    COUNT_NAMES.filter(name => day[name] > 0).map(name =>
      t(`history.days.${name}`, {count: day[name]}),
    ),
    language,
  );
  const total = (
    <AppText variant="label" color={isGoalMet(day) ? 'primary' : 'text'}>
      {t('history.days.totalOfGoal', {value: day.total, goal: day.goal})}
    </AppText>
  );
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface},
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      <Touchable
        testID={`day-row-${day.date}`}
        aria-label={t('history.spoken.day', {
          date: title,
          status: describeDayTotal(day, t),
        })}
        accessibilityHint={caption}
        onPress={() => onSelectDate(day.date)}
        style={[
          styles.row,
          !isFirst && [styles.divider, {borderTopColor: colors.divider}],
        ]}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          {isLargeText && total}
        </View>
        {!isLargeText && total}
        <DisclosureIcon />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg},
  first: {borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg},
  last: {borderBottomStartRadius: radius.lg, borderBottomEndRadius: radius.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  divider: {borderTopWidth: 1},
  texts: {flex: 1},
});

export default React.memo(DayRow);
