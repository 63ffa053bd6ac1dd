import {useScrollToTop} from '@react-navigation/native';
import React, {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import CollectionEmptyState from '../components/collection/CollectionEmptyState';
import DhikrRow from '../components/collection/DhikrRow';
import FilterChips from '../components/collection/FilterChips';
import SearchField from '../components/collection/SearchField';
import Column, {columnStyle} from '../components/common/Column';
import TabScreen from '../components/common/TabScreen';
import QueryResult from '../components/common/QueryResult';
import {useCollection} from '../hooks/collection/useCollection';
import {findDhikr} from '../model/collection/catalogue';
import type {
  CollectionFilter,
  CollectionItem,
} from '../model/collection/collection';
import {spacing} from '../theme/spacing';

const CollectionScreen: React.FC = () => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CollectionFilter>('all');
  // Remounts the chips, which scrolls them back to "All" in either direction.
  const [filterResetCount, setFilterResetCount] = useState(0);
  const {items, favourites} = useCollection(query, filter);
  const listRef = useRef<FlatList<CollectionItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, filter]);

  const clearFilter = (): void => {
    setFilter('all');
    setFilterResetCount(count => count + 1);
  };
  const emptyState =
    filter === 'favourites' && !favourites.isSuccess ? (
      <QueryResult query={favourites} />
    ) : (
      <CollectionEmptyState
        filter={filter}
        hasFavourites={favourites.isSuccess && favourites.data.some(findDhikr)}
        onClearQuery={() => setQuery('')}
        onClearFilter={clearFilter}
      />
    );
  return (
    <TabScreen title={t('common.tabs.Collection')}>
      <Column>
        <SearchField query={query} onChangeQuery={setQuery} />
      </Column>
      <FilterChips
        key={filterResetCount}
        selectedFilter={filter}
        onSelect={setFilter}
      />
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={item => item.dhikr.id}
        renderItem={({item}) => <DhikrRow {...item} />}
        ListEmptyComponent={emptyState}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.content]}
      />
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: spacing.xs, paddingBottom: spacing.xl},
});

export default CollectionScreen;
