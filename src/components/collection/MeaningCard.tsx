import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {OccasionEntry} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';
import Card from '../common/Card';
import OccasionEvidence from './OccasionEvidence';
import VerseText from './VerseText';

/** The dhikr's meaning, with the virtue and the sources of `occasion`. */
const MeaningCard: React.FC<OccasionEntry> = ({dhikr, occasion}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  return (
    <Card style={styles.card}>
      {dhikr.placeholder !== undefined && (
        <View style={styles.placeholder}>
          <AppText role="heading" variant="label" color="primary">
            {t('collection.placeholder')}
          </AppText>
          <ArabicText fontSize={24} align="start">
            {dhikr.placeholder}
          </ArabicText>
        </View>
      )}
      <View style={styles.meaning}>
        <AppText role="heading" variant="label" color="primary">
          {t(dhikr.isSummary ? 'sources.summary' : 'sources.meaning')}
        </AppText>
        <VerseText>{dhikr.translations[language]}</VerseText>
      </View>
      <OccasionEvidence occasion={occasion} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  placeholder: {alignItems: 'flex-start'},
  meaning: {gap: spacing.xs},
});

export default MeaningCard;
