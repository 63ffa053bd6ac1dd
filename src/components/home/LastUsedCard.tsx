import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {getCounterTitle} from '../../i18n/titles';
import {findDhikr} from '../../model/collection/catalogue';
import type {Counter} from '../../model/counter/counter';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';
import Card from '../common/Card';
import DisclosureIcon from '../common/DisclosureIcon';

interface LastUsedCardProps {
  counter: Counter;
}

const LastUsedCard: React.FC<LastUsedCardProps> = ({counter}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const {dhikrId, label, count, target} = counter;
  const dhikr = findDhikr(dhikrId);

  const getCaption = (): string => {
    if (count === 0) {
      return t('home.startAgain');
    }
    return target !== null && count <= target
      ? t('common.countOfTotal', {value: count, total: target})
      : t('collection.repeatCount', {count});
  };
  const openCounter = (): void =>
    dhikrId === null
      ? navigation.navigate('GeneralCounter', {label})
      : navigation.navigate('Counter', {dhikrId});

  return (
    <Card onPress={openCounter} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="smallStrong" color="primary">
          {t('home.lastUsed')}
        </AppText>
        <AppText variant="bodyStrong">
          {getCounterTitle(counter, t, language)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {getCaption()}
        </AppText>
      </View>
      {dhikr && !isLargeText && (
        <ArabicText
          aria-hidden
          fontSize={22}
          numberOfLines={1}
          style={styles.arabic}>
          {dhikr.arabic}
        </ArabicText>
      )}
      <DisclosureIcon />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  arabic: {maxWidth: '46%'},
});

export default LastUsedCard;
