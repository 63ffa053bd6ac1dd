import React from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {DailyTotal} from '../../model/goal/progress';
import type {DayEntries} from '../../model/history/dayEntries';
import {listDayRows, type DayListRow} from '../../model/history/dayRows';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import {columnStyle} from '../common/Column';
import {LIST_WINDOW_SIZE} from '../common/listWindow';
import SectionTitle from '../common/SectionTitle';
import CounterEntryRow from './CounterEntryRow';
import DayPracticeCard from './DayPracticeCard';
import DaySummaryCard from './DaySummaryCard';
import type {TitledEntry} from './EntryRow';
import RunCard from './RunCard';

interface DayEntryListProps extends DayEntries {
  day: DailyTotal;
  onRequestDeletion: (entry: TitledEntry) => void;
}

/** A day's counters and runs, with its summary as the header. */
const DayEntryList: React.FC<DayEntryListProps> = ({
  day,
  onRequestDeletion,
  ...entries
}) => {
  const {t} = useTranslation();
  const renderRow = ({item: row}: {item: DayListRow}): React.ReactElement => {
    switch (row.kind) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionTitle title={t(`history.day.${row.section}`)} />
          </View>
        );
      case 'counter':
        return (
          <CounterEntryRow
            group={row.group}
            session={row.session}
            onRequestDeletion={onRequestDeletion}
          />
        );
      case 'run':
        return (
          <RunCard entry={row.entry} onRequestDeletion={onRequestDeletion} />
        );
    }
  };
  return (
    <FlatList
      data={listDayRows(entries)}
      renderItem={renderRow}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={[columnStyle, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <DaySummaryCard day={day} />
          <DayPracticeCard date={day.date} />
          {day.total === 0 && (
            <Card isTinted>
              <AppText role="heading" variant="bodyStrong">
                {t('history.day.emptyTitle')}
              </AppText>
              <AppText color="textSecondary">
                {t('history.day.emptyMessage')}
              </AppText>
            </Card>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.xl},
  header: {gap: spacing.md},
  heading: {marginTop: spacing.md},
});

export default DayEntryList;
