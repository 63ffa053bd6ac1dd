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

interface CitationRowProps {
  reference: Reference;
  gradings?: Grading[];
  caption?: string;
}

const CitationRow: React.FC<CitationRowProps> = ({
  reference,
  gradings = [],
  caption,
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  return (
    <View accessible style={styles.row}>
      <Icon name="book-open-variant" size={18} color="primary" />
      <View style={styles.texts}>
        <AppText variant="label">
          {formatReference(reference, t, locale)}
        </AppText>
        {caption !== undefined && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
        {gradings.map(
          ({grade, gradedBy}) =>
            grade !== 'quran' && (
              <View key={grade} style={styles.grading}>
                <Tag
                  title={t(`sources.grades.${grade}`)}
                  isNeutral={grade === 'daif' || grade === 'mawdu'}
                />
                {gradedBy !== null && (
                  <AppText
                    variant="small"
                    color="textSecondary"
                    style={styles.grader}>
                    {t('sources.gradedBy', {
                      grader: t(`sources.graders.${gradedBy}`),
                    })}
                  </AppText>
                )}
              </View>
            ),
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  texts: {flex: 1, gap: spacing.xs},
  grading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  grader: {flexShrink: 1},
});

export default CitationRow;
