import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {
  getEntryTitles,
  isDisputed,
  type OccasionEntry,
} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import DhikrRow from './DhikrRow';

interface OccasionRowProps {
  entry: OccasionEntry;
  isFavourite: boolean;
  /** The row represents one occasion of the dhikr. */
  opensOccasion: boolean;
}

const OccasionRow: React.FC<OccasionRowProps> = ({
  entry,
  isFavourite,
  opensOccasion,
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const navigation = useNavigation();
  const {dhikr, occasion} = entry;
  const {repeatCount} = occasion;
  const title = getEntryTitles(entry)[language];
  const labelParts = [
    title,
    dhikr.isCustom && t('library.mine'),
    isDisputed(occasion) && t('sources.disputed'),
    repeatCount !== null && t('collection.repeatCount', {count: repeatCount}),
    isFavourite && t('collection.favourite'),
  ];
  const openDetail = (): void =>
    navigation.navigate('DhikrDetail', {
      dhikrId: dhikr.id,
      occasionId: opensOccasion ? occasion.id : undefined,
    });
  return (
    <DhikrRow
      testID={`dhikr-row-${occasion.id}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      dhikr={dhikr}
      title={title}
      onPress={openDetail}
      accessory={
        <View style={styles.indicators}>
          {isDisputed(occasion) && (
            <AppText variant="caption" color="textSecondary">
              {t('sources.disputed')}
            </AppText>
          )}
          {repeatCount !== null && (
            <AppText variant="caption" color="textSecondary">
              {t('common.times', {value: repeatCount})}
            </AppText>
          )}
          {isFavourite && <Icon name="heart" size={18} color="primary" />}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  indicators: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});

export default React.memo(OccasionRow);
