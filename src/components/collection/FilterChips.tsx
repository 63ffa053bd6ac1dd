import React from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  COLLECTION_FILTERS,
  type CollectionFilter,
} from '../../model/collection';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/spacing';
import Chip from '../Chip';

interface FilterChipsProps {
  selectedFilter: CollectionFilter;
  onSelect: (filter: CollectionFilter) => void;
}

const FilterChips: React.FC<FilterChipsProps> = ({
  selectedFilter,
  onSelect,
}) => {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {COLLECTION_FILTERS.map(filter => (
        <Chip
          key={filter}
          title={t(`collection.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});

export default FilterChips;
