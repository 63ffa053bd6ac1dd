import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {formatNumber} from '../../i18n/formatNumber';
import {spacing} from '../../theme/spacing';
import AppText from './AppText';
import Card from './Card';

interface StatisticCardsProps {
  statistics: {label: string; value: number}[];
}

const StatisticCards: React.FC<StatisticCardsProps> = ({statistics}) => {
  const {locale} = useTheme();
  const isLargeText = useLargeText();
  // The cards share a row equally, and wrap when a number needs more.
  const minWidth = `${84 / statistics.length}%` as const;
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      {statistics.map(({label, value}) => {
        const text = formatNumber(value, locale);
        return (
          <Card
            key={label}
            accessible
            aria-label={`${label}: ${text}`}
            style={!isLargeText && [styles.cell, {minWidth}]}>
            <AppText variant="title" fontSize={20}>
              {text}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  cards: {gap: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flexGrow: 1, padding: spacing.md},
});

export default StatisticCards;
