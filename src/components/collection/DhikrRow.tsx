import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {getArabicPreview} from '../../model/collection/arabicText';
import type {CollectionItem} from '../../model/collection/collection';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const DhikrRow: React.FC<CollectionItem> = ({
  dhikr,
  repeatCount,
  isFavourite,
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const title = dhikr.titles[language];
  const labelParts = [
    title,
    repeatCount !== null && t('collection.repeatCount', {count: repeatCount}),
    isFavourite && t('collection.favourite'),
  ];
  return (
    <Card
      testID={`dhikr-row-${dhikr.id}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DhikrDetail', {dhikrId: dhikr.id})}
      style={styles.card}>
      <ArabicText fontSize={25} align="start">
        {getArabicPreview(dhikr)}
      </ArabicText>
      <View style={styles.details}>
        <AppText
          variant="bodyStrong"
          style={isLargeText ? styles.fullWidthTitle : styles.title}>
          {title}
        </AppText>
        {repeatCount !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('common.times', {value: repeatCount})}
          </AppText>
        )}
        {isFavourite && <Icon name="heart" size={18} color="primary" />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: spacing.sm, paddingBottom: spacing.md},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {flex: 1},
  fullWidthTitle: {width: '100%'},
});

export default React.memo(DhikrRow);
