import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {formatNumber} from '../../i18n/formatNumber';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';

interface DhikrCountsProps {
  todayCount: number;
  totalCount: number;
}

const DhikrCounts: React.FC<DhikrCountsProps> = ({todayCount, totalCount}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const isLargeText = useLargeText();
  const counts = [
    {label: t('common.today'), text: formatNumber(todayCount, locale)},
    {label: t('collection.total'), text: formatNumber(totalCount, locale)},
  ];
  return (
    <View style={[styles.counts, !isLargeText && styles.row]}>
      {counts.map(({label, text}) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${text}`}
          style={!isLargeText && styles.cell}>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {text}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  counts: {gap: spacing.md},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});

export default DhikrCounts;
