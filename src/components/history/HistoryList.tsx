import {useNavigation, useScrollToTop} from '@react-navigation/native';
import React, {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useDaySummaries} from '../../hooks/history/useHistory';
import {useToday} from '../../hooks/goal/useProgress';
import type {DaySummary, HistoryOverview} from '../../model/history/history';
import {spacing} from '../../theme/spacing';
import type {LocalDate} from '../../utils/dates';
import Banner from '../common/Banner';
import {columnStyle} from '../common/Column';
import {LIST_WINDOW_SIZE} from '../common/listWindow';
import SectionTitle from '../common/SectionTitle';
import DayRow from './DayRow';
import HistorySummary from './HistorySummary';

/** The header fills a phone's screen, so the rows start out of view. */
const INITIAL_ROW_COUNT = 4;

interface HistoryListProps {
  overview: HistoryOverview;
}

/** The list of days, with the calendar, insights and chart as its header. */
const HistoryList: React.FC<HistoryListProps> = ({overview}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {
    data: days = [],
    isError,
    isRefetchError,
    fetchNextPage,
    refetch,
  } = useDaySummaries();
  const loadNextPage = (): unknown =>
    isRefetchError ? refetch() : fetchNextPage({cancelRefetch: false});
  const listRef = useRef<FlatList<DaySummary>>(null);
  useScrollToTop(listRef);
  const openDay = useCallback(
    (date: LocalDate) => navigation.navigate('DayDetail', {date}),
    [navigation],
  );
  return (
    <FlatList
      ref={listRef}
      testID="history-list"
      data={days}
      keyExtractor={day => day.date}
      renderItem={({item, index}) => (
        <DayRow
          day={item}
          today={today}
          isFirst={index === 0}
          isLast={index === days.length - 1}
          onSelectDate={openDay}
        />
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={[columnStyle, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <HistorySummary overview={overview} onSelectDate={openDay} />
          {days.length > 0 && <SectionTitle title={t('history.days.title')} />}
        </View>
      }
      ListFooterComponent={
        isError ? (
          <View style={styles.footer}>
            <Banner
              tone="error"
              message={t('common.errors.loadTitle')}
              action={{title: t('common.tryAgain'), onPress: loadNextPage}}
            />
          </View>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.xl},
  header: {gap: spacing.md, marginBottom: spacing.sm},
  footer: {marginTop: spacing.md},
});

export default HistoryList;
