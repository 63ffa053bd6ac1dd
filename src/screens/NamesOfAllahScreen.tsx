import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import NameCard from '../components/collection/NameCard';
import OccasionEvidence from '../components/collection/OccasionEvidence';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import {columnStyle} from '../components/common/Column';
import IconButton from '../components/common/IconButton';
import Sheet from '../components/common/Sheet';
import StackScreen from '../components/common/StackScreen';
import {useArabicScale} from '../hooks/common/useArabicScale';
import {useLargeText} from '../hooks/common/useLargeText';
import {listNamesOfAllah} from '../model/collection/catalogue';
import {listOccasions} from '../model/collection/dhikr';
import {spacing} from '../theme/spacing';

/** Two cards that each fit the longest word of a Name at the default size. */
const MIN_TWO_COLUMN_WIDTH = 300;

const NamesOfAllahScreen: React.FC = () => {
  const {t} = useTranslation();
  const isNarrow =
    useWindowDimensions().width < MIN_TWO_COLUMN_WIDTH * useArabicScale();
  const columnCount = useLargeText() || isNarrow ? 1 : 2;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const names = listNamesOfAllah();
  // Every Name has the same virtue and sources.
  const [occasion] = listOccasions(names[0]);
  return (
    <StackScreen
      title={t('collection.names.title')}
      headerAction={
        <IconButton
          icon="information-outline"
          label={t('collection.names.source')}
          onPress={() => setIsSourceOpen(true)}
        />
      }>
      <FlatList
        // A list cannot change its number of columns while it is mounted.
        key={columnCount}
        data={names}
        numColumns={columnCount}
        keyExtractor={({id}) => id}
        renderItem={({item, index}) => (
          <NameCard dhikr={item} position={index + 1} />
        )}
        ListHeaderComponent={
          <AppText variant="caption" color="textSecondary" align="center">
            {t('collection.names.grades')}
          </AppText>
        }
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={[columnStyle, {paddingBottom}]}
      />
      {isSourceOpen && (
        <Sheet
          title={t('collection.names.source')}
          onClose={() => setIsSourceOpen(false)}>
          <Card>
            <OccasionEvidence occasion={occasion} />
          </Card>
        </Sheet>
      )}
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.md},
});

export default NamesOfAllahScreen;
