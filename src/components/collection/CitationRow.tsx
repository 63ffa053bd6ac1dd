import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {localizeDigits} from '../../i18n/formatNumber';
import type {Citation} from '../../model/collection/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tag from '../common/Tag';

interface CitationRowProps {
  citation: Citation;
}

const CitationRow: React.FC<CitationRowProps> = ({citation}) => {
  const {t} = useTranslation();
  const {locale, direction} = useTheme();
  const {collection, number, grade, gradedBy} = citation;
  // Without the space, "2:285-286" is reordered in right-to-left text.
  const numberText = localizeDigits(
    direction === 'rtl' ? number.replace(':', ': ') : number,
    locale,
  );
  return (
    <View accessible style={styles.row}>
      <Icon name="book-open-variant" size={18} color="primary" />
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {`${t(`sources.collections.${collection}`)} ${numberText}`}
        </AppText>
        {gradedBy !== null && (
          <AppText variant="small" color="textSecondary">
            {t('sources.gradedBy')}
          </AppText>
        )}
      </View>
      {grade !== 'quran' && <Tag title={t(`sources.grades.${grade}`)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
});

export default CitationRow;
