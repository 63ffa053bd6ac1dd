import React from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import OccasionRow from '../components/collection/OccasionRow';
import CardSegment from '../components/common/CardSegment';
import {columnStyle} from '../components/common/Column';
import StackScreen from '../components/common/StackScreen';
import LibraryActions from '../components/library/LibraryActions';
import {useFavouriteIds} from '../hooks/collection/useFavouriteIds';
import {useLibrary} from '../hooks/library/useLibrary';
import {listOccasionEntries} from '../model/collection/dhikr';
import {convertCustomDhikr} from '../model/library/customDhikrs';
import {spacing} from '../theme/spacing';

/** Lists the user's own routines and dhikrs. */
const CustomLibraryScreen: React.FC = () => {
  const {t} = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const favouriteIds = useFavouriteIds().data ?? [];
  const entries = useLibrary()
    .customDhikrs.map(convertCustomDhikr)
    .flatMap(listOccasionEntries);
  return (
    <StackScreen title={t('library.title')}>
      <FlatList
        data={entries}
        keyExtractor={({dhikr}) => dhikr.id}
        renderItem={({item, index}) => (
          <CardSegment index={index} rowCount={entries.length}>
            <OccasionRow
              entry={item}
              isFavourite={favouriteIds.includes(item.dhikr.id)}
              opensOccasion={false}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <LibraryActions />
          </View>
        }
        contentContainerStyle={[columnStyle, styles.content, {paddingBottom}]}
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  content: {gap: 0},
  header: {gap: spacing.md, marginBottom: spacing.md},
});

export default CustomLibraryScreen;
