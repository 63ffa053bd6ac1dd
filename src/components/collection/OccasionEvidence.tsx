import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {listGradings} from '../../model/collection/citation';
import {isDisputed, type Occasion} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import CitationRow from './CitationRow';

interface OccasionEvidenceProps {
  occasion: Occasion;
}

/** An occasion's virtue and citations, or a notice that it has no source. */
const OccasionEvidence: React.FC<OccasionEvidenceProps> = ({occasion}) => {
  const {t} = useTranslation();
  const {colors, language} = useTheme();
  const {source, supportingSources, wordingSource, virtues, notes} = occasion;
  const narratedHeading = t(
    occasion.statesVirtue ? 'sources.virtue' : 'sources.narration',
  );
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="primary">
        {source ? narratedHeading : t('sources.customary.title')}
      </AppText>
      <AppText>{virtues?.[language] ?? t('sources.customary.text')}</AppText>
      {notes && (
        <AppText color="textSecondary" style={styles.note}>
          {notes[language]}
        </AppText>
      )}
      {isDisputed(occasion) && (
        <AppText color="textSecondary" style={styles.note}>
          {t('sources.disputedNote')}
        </AppText>
      )}
      {source && (
        <View style={[styles.citations, {borderTopColor: colors.divider}]}>
          {[source, ...supportingSources].map(citation => (
            <CitationRow
              key={`${citation.collection} ${citation.number}`}
              reference={citation}
              gradings={listGradings(citation)}
              caption={
                occasion.isMawquf && citation.grade !== 'quran'
                  ? t('sources.mawquf')
                  : undefined
              }
            />
          ))}
          {wordingSource && (
            <CitationRow
              reference={wordingSource}
              caption={t('sources.wording')}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  note: {marginTop: spacing.sm},
  citations: {
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});

export default OccasionEvidence;
