import React from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {Category} from '../../model/collection/groups';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/spacing';
import Chip from '../common/Chip';
import Column from '../common/Column';

interface CategoryChipsProps {
  categories: readonly Category[];
  /** Null selects "All". */
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

const CategoryChips: React.FC<CategoryChipsProps> = ({
  categories,
  selectedCategory,
  onSelect,
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const {width} = useWindowDimensions();
  const chips = [null, ...categories].map(category => (
    <Chip
      key={category?.id ?? 'all'}
      title={category?.titles[language] ?? t('collection.filters.all')}
      isSelected={category === selectedCategory}
      onPress={() => onSelect(category)}
    />
  ));
  // A scrolling row would be clipped at the column's edge on a tablet.
  if (width > MAX_CONTENT_WIDTH) {
    return (
      <Column role="radiogroup" style={[styles.margins, styles.wrapped]}>
        {chips}
      </Column>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={[styles.margins, styles.scrollView]}
      contentContainerStyle={styles.chips}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  margins: {marginBottom: spacing.xs},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scrollView: {flexGrow: 0, flexShrink: 0},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});

export default CategoryChips;
