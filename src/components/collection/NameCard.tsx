import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import type {Dhikr} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';
import Card from '../common/Card';

interface NameCardProps {
  dhikr: Dhikr;
  /** From 1 to 99. */
  position: number;
}

const NameCard: React.FC<NameCardProps> = ({dhikr, position}) => {
  const {colors, language, locale} = useTheme();
  const navigation = useNavigation();
  const title = dhikr.titles[language];
  const meaning = dhikr.translations[language];
  return (
    <Card
      testID={`dhikr-row-${dhikr.id}`}
      aria-label={`${title}, ${meaning}`}
      onPress={() => navigation.navigate('DhikrDetail', {dhikrId: dhikr.id})}
      style={styles.card}>
      <AppText
        variant="small"
        color="textSecondary"
        isCompact
        style={styles.position}>
        {formatNumber(position, locale)}
      </AppText>
      <ArabicText fontSize={34} style={{color: colors.calligraphy}}>
        {dhikr.arabic}
      </ArabicText>
      {language !== 'ar' && (
        <AppText variant="label" align="center">
          {title}
        </AppText>
      )}
      <AppText variant="small" color="textSecondary" align="center">
        {meaning}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.md},
  position: {position: 'absolute', top: spacing.sm, start: spacing.md},
});

export default React.memo(NameCard);
