import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../contexts/ThemeContext';
import {useDhikrSearch} from '../../hooks/collection/useDhikrSearch';
import {useLabels} from '../../hooks/counter/useNamedCounters';
import {useTitles} from '../../hooks/library/useTitles';
import {FREE_DHIKR_KEY, type CounterKey} from '../../model/counter/counter';
import {
  listCounterChoiceRows,
  type CounterChoiceRow,
} from '../../model/history/counterChoiceRows';
import {spacing} from '../../theme/spacing';
import {normalizeSearchText} from '../../utils/searchText';
import DhikrRow from '../collection/DhikrRow';
import SearchField from '../collection/SearchField';
import AppText from '../common/AppText';
import Button from '../common/Button';
import CardSegment from '../common/CardSegment';
import {LIST_WINDOW_SIZE} from '../common/listWindow';
import ListRow from '../common/ListRow';
import OptionRow from '../common/OptionRow';
import QueryResult from '../common/QueryResult';
import SectionTitle from '../common/SectionTitle';
import SelectionIcon from '../common/SelectionIcon';

const HEADING_KEYS = {
  labels: 'counter.named.title',
  dhikrs: 'common.tabs.Collection',
} as const;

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

  const normalizedQuery = normalizeSearchText(query);
  const matchesQuery = (key: CounterKey): boolean =>
    normalizedQuery === '' ||
    normalizeSearchText(getCounterTitle(key)).includes(normalizedQuery);
  const labelKeys =
    onRequestNewLabel && labelsQuery.isSuccess
      ? [
          FREE_DHIKR_KEY,
          ...labelsQuery.data.map(label => ({dhikrId: null, label})),
        ].filter(matchesQuery)
      : undefined;
  const isSelected = ({dhikrId, label}: CounterKey): boolean =>
    selectedKey?.dhikrId === dhikrId && selectedKey.label === label;

  const renderRow = ({
    item: row,
  }: {
    item: CounterChoiceRow;
  }): React.ReactElement => {
    switch (row.kind) {
      case 'heading':
        return (
          <View
            style={
              row.section === 'labels' ? styles.heading : styles.laterHeading
            }>
            <SectionTitle title={t(HEADING_KEYS[row.section])} />
          </View>
        );
      case 'label':
        return (
          <CardSegment index={row.index} rowCount={row.rowCount}>
            <OptionRow
              title={getCounterTitle(row.counterKey)}
              hasDivider={false}
              isSelected={isSelected(row.counterKey)}
              onPress={() => onSelect(row.counterKey)}
            />
          </CardSegment>
        );
      case 'newLabel':
        return (
          <CardSegment index={row.index} rowCount={row.rowCount}>
            <ListRow
              icon="plus"
              title={t('history.entry.newLabel')}
              hasDivider={false}
              onPress={() => onRequestNewLabel?.(query)}
            />
          </CardSegment>
        );
      case 'dhikr':
        return (
          <CardSegment index={row.index} rowCount={row.rowCount}>
            <DhikrRow
              role="radio"
              aria-checked={isSelected(row.counterKey)}
              dhikr={row.dhikr}
              title={row.dhikr.titles[language]}
              trailingIcon={
                <SelectionIcon isSelected={isSelected(row.counterKey)} />
              }
              onPress={() => onSelect(row.counterKey)}
            />
          </CardSegment>
        );
    }
  };
  return (
    <View style={[styles.choice, {height}]}>
      <View style={styles.search}>
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <FlatList
        // Each query starts at the top.
        key={query}
        data={listCounterChoiceRows(labelKeys, entries)}
        renderItem={renderRow}
        windowSize={LIST_WINDOW_SIZE}
        ListHeaderComponent={
          onRequestNewLabel && <QueryResult query={labelsQuery} />
        }
        ListFooterComponent={
          <>
            {entries.length === 0 && (
              <AppText
                color="textSecondary"
                align="center"
                style={labelKeys && styles.message}>
                {t(
                  onRequestNewLabel
                    ? 'history.entry.noResults'
                    : 'history.entry.noDhikrs',
                )}
              </AppText>
            )}
            {onRequestNewDhikr && (
              <Button
                variant="secondary"
                icon="plus"
                title={t('library.dhikr.add')}
                onPress={() => onRequestNewDhikr(query.trim())}
                style={styles.footer}
              />
            )}
          </>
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
  heading: {paddingVertical: spacing.sm},
  laterHeading: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  message: {marginTop: spacing.sm},
});

export default CounterChoice;
