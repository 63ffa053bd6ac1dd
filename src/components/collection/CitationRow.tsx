import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {formatReference} from '../../i18n/citations';
import type {Grading, Reference} from '../../model/collection/citation';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tag from '../common/Tag';

const ICON_SIZE = 18;

/** The Qur'an has no grade to show. */
const GradeTag: React.FC<Pick<Grading, 'grade'>> = ({grade}) => {
  const {t} = useTranslation();
  return grade === 'quran' ? null : (
    <Tag
      title={t(`sources.grades.${grade}`)}
      isNeutral={grade === 'daif' || grade === 'mawdu'}
    />
  );
};

interface CitationRowProps {
  reference: Reference;
  gradings?: Grading[];
  caption?: string;
}

/** A grade follows the reference, or has its own line with its grader. */
const CitationRow: React.FC<CitationRowProps> = ({
  reference,
  gradings = [],
  caption,
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  return (
    <View accessible style={styles.citation}>
      <View style={styles.heading}>
        <Icon name="book-open-variant" size={ICON_SIZE} color="primary" />
        <View style={[styles.line, styles.text]}>
          <AppText variant="label" style={styles.text}>
            {formatReference(reference, t, locale)}
          </AppText>
          {gradings.map(
            ({grade, gradedBy}) =>
              gradedBy === null && <GradeTag key={grade} grade={grade} />,
          )}
        </View>
      </View>
      {caption !== undefined && (
        <AppText variant="small" color="textSecondary" style={styles.detail}>
          {caption}
        </AppText>
      )}
      {gradings.map(
        ({grade, gradedBy}) =>
          gradedBy !== null && (
            <View key={grade} style={[styles.line, styles.detail]}>
              <GradeTag grade={grade} />
              <AppText
                variant="small"
                color="textSecondary"
                style={styles.text}>
                {t('sources.gradedBy', {
                  grader: t(`sources.graders.${gradedBy}`),
                })}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  citation: {gap: spacing.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: {flexShrink: 1},
  detail: {marginStart: ICON_SIZE + spacing.sm},
});

export default CitationRow;
