import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../contexts/ThemeContext';
import {useDhikrSearch} from '../../hooks/collection/useDhikrSearch';
import {useLabels} from '../../hooks/counter/useNamedCounters';
import {useTitles} from '../../hooks/library/useTitles';
import {FREE_DHIKR_KEY, type CounterKey} from '../../model/counter/counter';
import {spacing} from '../../theme/spacing';
import {normalizeSearchText} from '../../utils/searchText';
import DhikrRow from '../collection/DhikrRow';
import SearchField from '../collection/SearchField';
import AppText from '../common/AppText';
import Button from '../common/Button';
import CardSegment from '../common/CardSegment';
import {LIST_WINDOW_SIZE} from '../common/listWindow';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import OptionRow from '../common/OptionRow';
import QueryResult from '../common/QueryResult';
import SectionTitle from '../common/SectionTitle';
import SelectionIcon from '../common/SelectionIcon';

interface CounterChoiceProps {
  selectedKey: CounterKey | null;
  onSelect: (key: CounterKey) => void;
  /** Receives the search text. Without it, the list has no labels. */
  onRequestNewLabel?: (query: string) => void;
  /** Receives the search text; adds the offer to write a dhikr. */
  onRequestNewDhikr?: (query: string) => void;
}

/** A searchable list of the user's labels and the catalogue. */
const CounterChoice: React.FC<CounterChoiceProps> = ({
  selectedKey,
  onSelect,
  onRequestNewLabel,
  onRequestNewDhikr,
}) => {
  const {t} = useTranslation();
  const {getCounterTitle} = useTitles();
  const {language} = useTheme();
  // A sheet that shrank with the results would move the search field.
  const {height} = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const labelsQuery = useLabels();
  const [query, setQuery] = useState('');
  const entries = useDhikrSearch(query);

  const matchesQuery = (key: CounterKey): boolean =>
    normalizeSearchText(getCounterTitle(key)).includes(
      normalizeSearchText(query),
    );
  const isSelected = ({dhikrId, label}: CounterKey): boolean =>
    selectedKey?.dhikrId === dhikrId && selectedKey.label === label;
  const header = onRequestNewLabel && (
    <View style={styles.header}>
      <QueryResult query={labelsQuery}>
        {labels => (
          <ListGroup title={t('counter.named.title')}>
            {[FREE_DHIKR_KEY, ...labels.map(label => ({dhikrId: null, label}))]
              .filter(matchesQuery)
              .map(key => (
                <OptionRow
                  key={key.label ?? ''}
                  title={getCounterTitle(key)}
                  isSelected={isSelected(key)}
                  onPress={() => onSelect(key)}
                />
              ))}
            <ListRow
              icon="plus"
              title={t('history.entry.newLabel')}
              onPress={() => onRequestNewLabel(query)}
            />
          </ListGroup>
        )}
      </QueryResult>
      {entries.length > 0 && (
        <SectionTitle title={t('common.tabs.Collection')} />
      )}
    </View>
  );
  return (
    <View style={[styles.choice, {height}]}>
      <View style={styles.search}>
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <FlatList
        // Each query starts at the top.
        key={query}
        data={entries}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={({dhikr}) => dhikr.id}
        renderItem={({item: {dhikr}, index}) => {
          const key = {dhikrId: dhikr.id, label: null};
          return (
            <CardSegment index={index} rowCount={entries.length}>
              <DhikrRow
                role="radio"
                aria-checked={isSelected(key)}
                dhikr={dhikr}
                title={dhikr.titles[language]}
                accessory={<SelectionIcon isSelected={isSelected(key)} />}
                onPress={() => onSelect(key)}
              />
            </CardSegment>
          );
        }}
        ListHeaderComponent={header}
        ListFooterComponent={
          onRequestNewDhikr && (
            <Button
              variant="secondary"
              icon="plus"
              title={t('library.dhikr.add')}
              onPress={() => onRequestNewDhikr(query.trim())}
              style={styles.footer}
            />
          )
        }
        ListEmptyComponent={
          <AppText color="textSecondary" align="center">
            {t(
              onRequestNewLabel
                ? 'history.entry.noResults'
                : 'history.entry.noDhikrs',
            )}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, {paddingBottom}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  choice: {flexShrink: 1},
  search: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  list: {paddingHorizontal: spacing.lg},
  footer: {marginTop: spacing.md},
  header: {gap: spacing.md, paddingVertical: spacing.sm},
});

export default CounterChoice;
