import React from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {
  COLLECTION_FILTERS,
  type CollectionFilter,
} from '../../model/collection/collection';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/spacing';
import Chip from '../common/Chip';
import Column from '../common/Column';

interface FilterChipsProps {
  selectedFilter: CollectionFilter;
  onSelect: (filter: CollectionFilter) => void;
}

const FilterChips: React.FC<FilterChipsProps> = ({
  selectedFilter,
  onSelect,
}) => {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const chips = COLLECTION_FILTERS.map(filter => (
    <Chip
      key={filter}
      title={t(`collection.filters.${filter}`)}
      isSelected={filter === selectedFilter}
      onPress={() => onSelect(filter)}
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
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.margins, styles.scrollView]}
      contentContainerStyle={styles.chips}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  margins: {marginTop: spacing.md, marginBottom: spacing.sm},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scrollView: {flexGrow: 0, flexShrink: 0},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});

export default FilterChips;
