import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAddEntry} from '../../hooks/history/useDayEntries';
import {useInputField} from '../../hooks/common/useInputField';
import {useLabelField} from '../../hooks/counter/useLabelField';
import {useTitles} from '../../hooks/library/useTitles';
import {FREE_DHIKR_KEY, type CounterKey} from '../../model/counter/counter';
import {parseAmount} from '../../model/userInput';
import type {LocalDate} from '../../utils/dates';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import {SIX_WEEK_HEIGHT} from '../common/MonthCalendar';
import NumberField from '../common/NumberField';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';
import CalendarCard from './CalendarCard';
import CounterChoice from './CounterChoice';
import DayChoice from './DayChoice';

const COUNT_PRESETS = [33, 100, 500, 1000];
const EARLIEST_ENTRY_DATE = '2000-01-01';
const PAGE_TITLE_KEYS = {
  form: 'history.entry.title',
  day: 'history.entry.chooseDay',
  counter: 'history.entry.chooseCounter',
} as const;

interface AddEntrySheetProps {
  initialDate: LocalDate;
  /** Hides the choice of day. */
  isDateFixed?: boolean;
  onClose: () => void;
}

/** Records a count that was made without the app. */
const AddEntrySheet: React.FC<AddEntrySheetProps> = ({
  initialDate,
  isDateFixed = false,
  onClose,
}) => {
  const {t} = useTranslation();
  const {getCounterTitle} = useTitles();
  const {mutate, isPending, isError} = useAddEntry(onClose);
  const countField = useInputField(parseAmount);
  const labelField = useLabelField();
  const [page, setPage] = useState<keyof typeof PAGE_TITLE_KEYS>('form');
  const [date, setDate] = useState(initialDate);
  // Null selects a new label, which `labelField` holds.
  const [counterKey, setCounterKey] = useState<CounterKey | null>(
    FREE_DHIKR_KEY,
  );

  const validateNewLabel = (): CounterKey | null => {
    const label = labelField.validate();
    return label.isValid ? {dhikrId: null, label: label.value} : null;
  };
  const submitEntry = (): void => {
    const key = counterKey ?? validateNewLabel();
    const count = countField.validate();
    if (key && count.isValid) {
      mutate({...key, date, count: count.value});
    }
  };
  const showForm = (): void => setPage('form');

  return (
    <Sheet
      title={t(PAGE_TITLE_KEYS[page])}
      isDirty={countField.isDirty || labelField.isDirty}
      hasList={page === 'counter'}
      onClose={page === 'form' ? onClose : showForm}>
      {page === 'day' && (
        <View style={styles.calendar}>
          <CalendarCard
            earliestDate={EARLIEST_ENTRY_DATE}
            initialDate={date}
            onSelectDate={selectedDate => {
              setDate(selectedDate);
              showForm();
            }}
          />
        </View>
      )}
      {page === 'counter' && (
        <CounterChoice
          selectedKey={counterKey}
          onSelect={selectedKey => {
            setCounterKey(selectedKey);
            showForm();
          }}
          onRequestNewLabel={query => {
            if (query !== '') {
              labelField.fieldProps.onChangeText(query);
            }
            setCounterKey(null);
            showForm();
          }}
        />
      )}
      {page === 'form' && (
        <>
          {!isDateFixed && (
            <DayChoice
              date={date}
              onSelectDate={setDate}
              onOpenCalendar={() => setPage('day')}
            />
          )}
          <ListGroup>
            <ListRow
              icon="book-open-variant"
              title={
                counterKey
                  ? getCounterTitle(counterKey)
                  : t('history.entry.newLabel')
              }
              caption={t('history.entry.chooseCounter')}
              onPress={() => setPage('counter')}
            />
          </ListGroup>
          {!counterKey && (
            <TextField
              autoFocus
              label={t('counter.named.label')}
              placeholder={t('counter.named.placeholder')}
              onSubmitEditing={submitEntry}
              {...labelField.fieldProps}
            />
          )}
          <NumberField
            label={t('history.entry.count')}
            presets={COUNT_PRESETS}
            onSubmitEditing={submitEntry}
            {...countField.fieldProps}
          />
          {isError && (
            <Banner tone="error" message={t('common.errors.saveFailed')} />
          )}
          <Button
            title={t('history.entry.save')}
            isBusy={isPending}
            onPress={submitEntry}
          />
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  calendar: {minHeight: SIX_WEEK_HEIGHT},
});

export default AddEntrySheet;
