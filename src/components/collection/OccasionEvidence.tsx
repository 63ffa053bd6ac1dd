import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {Occasion} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import CitationRow from './CitationRow';

interface OccasionEvidenceProps {
  heading: string;
  occasion: Occasion;
}

/** An occasion's virtue, and the narrations that state it. */
const OccasionEvidence: React.FC<OccasionEvidenceProps> = ({
  heading,
  occasion,
}) => {
  const {colors, language} = useTheme();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="primary">
        {heading}
      </AppText>
      <AppText>{occasion.virtues[language]}</AppText>
      <View style={[styles.citations, {borderTopColor: colors.divider}]}>
        {[occasion.source, ...occasion.supportingSources].map(citation => (
          <CitationRow
            key={`${citation.collection} ${citation.number}`}
            citation={citation}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  citations: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});

export default OccasionEvidence;
