import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useDhikrSearch} from '../../hooks/collection/useDhikrSearch';
import {useLabels} from '../../hooks/counter/useNamedCounters';
import {getOpeningWords} from '../../i18n/descriptions';
import {getCounterTitle} from '../../i18n/titles';
import {FREE_DHIKR_KEY, type CounterKey} from '../../model/counter/counter';
import {spacing} from '../../theme/spacing';
import {normalizeSearchText} from '../../utils/searchText';
import AppText from '../common/AppText';
import SearchField from '../collection/SearchField';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import OptionRow from '../common/OptionRow';
import QueryResult from '../common/QueryResult';

interface CounterChoiceProps {
  selectedKey: CounterKey | null;
  onSelect: (key: CounterKey) => void;
  /** Receives the search text, as a suggestion for the label. */
  onRequestNewLabel: (query: string) => void;
}

/** A searchable list of the user's labels and the catalogue. */
const CounterChoice: React.FC<CounterChoiceProps> = ({
  selectedKey,
  onSelect,
  onRequestNewLabel,
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  // A sheet that shrank with the results would move the search field.
  const minHeight = useWindowDimensions().height;
  const labelsQuery = useLabels();
  const [query, setQuery] = useState('');
  const dhikrs = useDhikrSearch(query);

  const matchesQuery = (key: CounterKey): boolean =>
    normalizeSearchText(getCounterTitle(key, t, language)).includes(
      normalizeSearchText(query),
    );
  const renderOption = (key: CounterKey, caption?: string): React.ReactNode => (
    <OptionRow
      key={key.dhikrId ?? key.label ?? ''}
      title={getCounterTitle(key, t, language)}
      caption={caption}
      isSelected={
        selectedKey?.dhikrId === key.dhikrId && selectedKey.label === key.label
      }
      onPress={() => onSelect(key)}
    />
  );
  return (
    <View style={[styles.choice, {minHeight}]}>
      <SearchField query={query} onChangeQuery={setQuery} />
      <QueryResult query={labelsQuery}>
        {labels => (
          <>
            <ListGroup title={t('counter.named.title')}>
              {[
                FREE_DHIKR_KEY,
                ...labels.map(label => ({dhikrId: null, label})),
              ]
                .filter(matchesQuery)
                .map(key => renderOption(key))}
              <ListRow
                icon="plus"
                title={t('history.entry.newLabel')}
                onPress={() => onRequestNewLabel(query)}
              />
            </ListGroup>
            {dhikrs.length > 0 ? (
              <ListGroup title={t('common.tabs.Collection')}>
                {dhikrs.map(dhikr =>
                  renderOption(
                    {dhikrId: dhikr.id, label: null},
                    getOpeningWords(dhikr, language),
                  ),
                )}
              </ListGroup>
            ) : (
              <AppText color="textSecondary" align="center">
                {t('history.entry.noResults')}
              </AppText>
            )}
          </>
        )}
      </QueryResult>
    </View>
  );
};

const styles = StyleSheet.create({
  choice: {gap: spacing.md},
});

export default CounterChoice;
