import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useSettings} from '../../hooks/settings/useSettings';
import {describeDayTotal} from '../../i18n/descriptions';
import {formatHijriDate, formatLongDate} from '../../i18n/formatDate';
import {isGoalMet, type DailyTotal} from '../../model/goal/progress';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import BeadRing from '../common/BeadRing';
import Card from '../common/Card';
import RingNumber from '../common/RingNumber';
import Tag from '../common/Tag';

const RING_SIZE = 124;
const LARGE_TEXT_RING_SIZE = 190;

interface DaySummaryCardProps {
  day: DailyTotal;
}

const DaySummaryCard: React.FC<DaySummaryCardProps> = ({day}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const hijriAdjustment = useSettings(state => state.hijriAdjustment);
  const isLargeText = useLargeText();
  const ringSize = isLargeText ? LARGE_TEXT_RING_SIZE : RING_SIZE;
  return (
    <Card style={[styles.card, !isLargeText && styles.sideBySide]}>
      <View
        accessible
        aria-label={describeDayTotal(day, t)}
        style={styles.ring}>
        <BeadRing size={ringSize} count={day.total} target={day.goal}>
          <RingNumber
            testID="day-total"
            value={day.total}
            ringSize={ringSize * 0.9}
          />
          <AppText
            variant="small"
            color="textSecondary"
            isCompact
            allowFontScaling={isLargeText}>
            {t('common.ofTotal', {total: day.goal})}
          </AppText>
        </BeadRing>
      </View>
      <View style={[styles.details, !isLargeText && styles.fill]}>
        <View>
          <AppText variant="bodyStrong">
            {formatLongDate(day.date, locale)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatHijriDate(day.date, locale, hijriAdjustment)}
          </AppText>
        </View>
        {isGoalMet(day) && <Tag title={t('common.goalReached')} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  ring: {alignSelf: 'center'},
  details: {alignItems: 'flex-start', gap: spacing.sm},
  fill: {flex: 1},
});

export default DaySummaryCard;
