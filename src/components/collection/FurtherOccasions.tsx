import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {listOccasionLabels} from '../../i18n/descriptions';
import {joinPhrases} from '../../i18n/joinPhrases';
import type {Occasion} from '../../model/collection/dhikr';
import AppText from '../common/AppText';
import {spacing} from '../../theme/spacing';
import Card from '../common/Card';
import OccasionEvidence from './OccasionEvidence';
import SectionTitle from '../common/SectionTitle';

interface FurtherOccasionsProps {
  occasions: Occasion[];
}

const FurtherOccasions: React.FC<FurtherOccasionsProps> = ({occasions}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  if (occasions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('collection.furtherOccasions')} />
      {occasions.map(occasion => (
        <Card key={occasion.id} style={styles.card}>
          <AppText role="heading" variant="bodyStrong">
            {joinPhrases(listOccasionLabels(occasion, t, language), language)}
          </AppText>
          <OccasionEvidence occasion={occasion} />
        </Card>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});

export default FurtherOccasions;
