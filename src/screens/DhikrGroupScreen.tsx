import React, {useMemo, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import CategoryChips from '../components/collection/CategoryChips';
import OccasionRow from '../components/collection/OccasionRow';
import CardSegment from '../components/common/CardSegment';
import {columnStyle} from '../components/common/Column';
import SectionTitle from '../components/common/SectionTitle';
import StackScreen from '../components/common/StackScreen';
import {useTheme} from '../contexts/ThemeContext';
import {useFavouriteIds} from '../hooks/collection/useFavouriteIds';
import {listCategorySections} from '../model/collection/collection';
import {getGroup, type Category} from '../model/collection/groups';
import type {RootScreenProps} from '../navigation/routes';
import {spacing} from '../theme/spacing';

const DhikrGroupScreen: React.FC<RootScreenProps<'DhikrGroup'>> = ({route}) => {
  const {language} = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const favourites = useFavouriteIds();
  const {titles, categories} = getGroup(route.params.groupId);
  const [category, setCategory] = useState<Category | null>(null);
  const sections = useMemo(
    () => listCategorySections(category ? [category] : categories),
    [category, categories],
  );
  return (
    <StackScreen title={titles[language]}>
      <CategoryChips
        categories={categories}
        selectedCategory={category}
        onSelect={setCategory}
      />
      <SectionList
        // Each choice of category starts at the top.
        key={category?.id}
        sections={sections}
        keyExtractor={({occasion}) => occasion.id}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({section}) => (
          <View style={styles.sectionTitle}>
            <SectionTitle title={section.category.titles[language]} />
          </View>
        )}
        renderItem={({item, index, section}) => (
          <CardSegment index={index} rowCount={section.data.length}>
            <OccasionRow
              entry={item}
              isFavourite={favourites.data?.includes(item.dhikr.id) ?? false}
              opensOccasion
            />
          </CardSegment>
        )}
        contentContainerStyle={[columnStyle, styles.content, {paddingBottom}]}
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  content: {gap: 0},
  sectionTitle: {paddingVertical: spacing.sm},
});

export default DhikrGroupScreen;
