import {useNavigation, useScrollToTop} from '@react-navigation/native';
import React, {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import CollectionHeader from '../components/collection/CollectionHeader';
import OccasionRow from '../components/collection/OccasionRow';
import SearchField from '../components/collection/SearchField';
import Button from '../components/common/Button';
import CardSegment from '../components/common/CardSegment';
import Column, {columnStyle} from '../components/common/Column';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import ListGroup from '../components/common/ListGroup';
import ListRow from '../components/common/ListRow';
import {LIST_WINDOW_SIZE} from '../components/common/listWindow';
import QueryResult from '../components/common/QueryResult';
import TabScreen from '../components/common/TabScreen';
import {useDhikrSearch} from '../hooks/collection/useDhikrSearch';
import {useFavouriteIds} from '../hooks/collection/useFavouriteIds';
import {useLibrary} from '../hooks/library/useLibrary';
import {
  listCollectionEntries,
  type CollectionFilter,
} from '../model/collection/collection';
import type {OccasionEntry} from '../model/collection/dhikr';
import {spacing} from '../theme/spacing';

const CollectionScreen: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CollectionFilter>('all');
  // The list does not wait for the favourites, since the catalogue is bundled.
  const favourites = useFavouriteIds();
  const matches = useDhikrSearch(query);
  const filteredEntries = useMemo(
    () => listCollectionEntries(filter, favourites.data ?? [], library),
    [filter, favourites.data, library],
  );
  const isSearching = query.trim() !== '';
  const entries = isSearching ? matches : filteredEntries;

  const listRef = useRef<FlatList<OccasionEntry>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  const noMatchState = (
    <EmptyState
      icon="magnify"
      title={t('collection.noMatch.title')}
      message={t('collection.noMatch.message')}
      action={{
        title: t('collection.noMatch.action'),
        onPress: () => {
          setQuery('');
          setFilter('all');
        },
      }}>
      <Button
        variant="plain"
        icon="plus"
        title={t('library.dhikr.add')}
        onPress={() => navigation.navigate('DhikrForm', {name: query.trim()})}
      />
    </EmptyState>
  );
  // A row fits below the list's header, where an `EmptyState` needs scrolling.
  const noFavouritesState =
    filter === 'favourites' ? (
      <QueryResult query={favourites}>
        {() => (
          <ListGroup>
            <ListRow
              icon="heart-outline"
              title={t('collection.noFavourites.title')}
              caption={t('collection.noFavourites.message')}
            />
          </ListGroup>
        )}
      </QueryResult>
    ) : null;
  return (
    <TabScreen
      title={t('common.tabs.Collection')}
      headerAction={
        <IconButton
          icon="plus"
          color="primary"
          label={t('library.title')}
          onPress={() => navigation.navigate('CustomLibrary')}
        />
      }>
      <Column style={styles.search}>
        <SearchField query={query} onChangeQuery={setQuery} />
      </Column>
      <FlatList
        ref={listRef}
        testID="collection-list"
        data={entries}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={({occasion}) => occasion.id}
        renderItem={({item, index}) => (
          <CardSegment index={index} rowCount={entries.length}>
            <OccasionRow
              entry={item}
              isFavourite={favourites.data?.includes(item.dhikr.id) ?? false}
              opensOccasion={item.occasion.id !== item.dhikr.id}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          isSearching ? null : (
            <CollectionHeader
              selectedFilter={filter}
              onSelectFilter={setFilter}
            />
          )
        }
        ListEmptyComponent={isSearching ? noMatchState : noFavouritesState}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.content]}
      />
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  search: {marginBottom: spacing.sm},
  content: {gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.xl},
});

export default CollectionScreen;
