import React from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useTitles} from '../../hooks/library/useTitles';
import {formatNumber} from '../../i18n/formatNumber';
import type {GeneralCounterSummary} from '../../model/counter/counter';
import {spacing} from '../../theme/spacing';
import CardSegment from '../common/CardSegment';
import {LIST_WINDOW_SIZE} from '../common/listWindow';
import OptionRow from '../common/OptionRow';

interface NamedCounterListProps {
  counters: GeneralCounterSummary[];
  currentLabel: string | null;
  onSelect: (label: string | null) => void;
}

/** The unnamed counter comes first, also before it has a session. */
const NamedCounterList: React.FC<NamedCounterListProps> = ({
  counters,
  currentLabel,
  onSelect,
}) => {
  const {getCounterTitle} = useTitles();
  const {locale} = useTheme();
  const rows = [
    counters.find(({label}) => label === null) ?? {label: null, count: 0},
    ...counters.filter(({label}) => label !== null),
  ];
  return (
    <FlatList
      data={rows}
      keyExtractor={({label}) => label ?? ''}
      renderItem={({item: {label, count}, index}) => (
        <CardSegment index={index} rowCount={rows.length}>
          <OptionRow
            title={getCounterTitle({dhikrId: null, label})}
            value={formatNumber(count, locale)}
            hasDivider={false}
            isSelected={label === currentLabel}
            onPress={() => onSelect(label)}
          />
        </CardSegment>
      )}
      windowSize={LIST_WINDOW_SIZE}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});

export default NamedCounterList;
