import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {listOccasionLabels} from '../../i18n/descriptions';
import {listOccasions, type Dhikr} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import OccasionEvidence from './OccasionEvidence';
import Tag from '../common/Tag';
import VerseText from './VerseText';

interface MeaningCardProps {
  dhikr: Dhikr;
}

/** The meaning, with the virtue and the sources of the dhikr's own occasion. */
const MeaningCard: React.FC<MeaningCardProps> = ({dhikr}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const [ownOccasion] = listOccasions(dhikr);
  return (
    <Card style={styles.card}>
      <View style={styles.tags}>
        {listOccasionLabels(ownOccasion, t, language).map(label => (
          <Tag key={label} title={label} />
        ))}
      </View>
      <View style={styles.meaning}>
        <AppText role="heading" variant="label" color="primary">
          {t(dhikr.isSummary ? 'sources.summary' : 'sources.meaning')}
        </AppText>
        <VerseText>{dhikr.translations[language]}</VerseText>
      </View>
      <OccasionEvidence occasion={ownOccasion} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  meaning: {gap: spacing.xs},
});

export default MeaningCard;
