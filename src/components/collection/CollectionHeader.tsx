import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  COLLECTION_FILTERS,
  type CollectionFilter,
} from '../../model/collection/collection';
import {spacing} from '../../theme/spacing';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import LibraryActions from '../library/LibraryActions';
import GroupGrid from './GroupGrid';
import NamesBanner from './NamesBanner';

interface CollectionHeaderProps {
  selectedFilter: CollectionFilter;
  onSelectFilter: (filter: CollectionFilter) => void;
}

/** The list's header while the query is empty. */
const CollectionHeader: React.FC<CollectionHeaderProps> = ({
  selectedFilter,
  onSelectFilter,
}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <GroupGrid />
      <NamesBanner />
      <ChipGroup>
        {COLLECTION_FILTERS.map(filter => (
          <Chip
            key={filter}
            title={t(`collection.filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => onSelectFilter(filter)}
          />
        ))}
      </ChipGroup>
      {selectedFilter === 'mine' && <LibraryActions />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.md, marginBottom: spacing.md},
});

export default CollectionHeader;
