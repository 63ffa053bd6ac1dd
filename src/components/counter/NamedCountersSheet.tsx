import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLabelField} from '../../hooks/counter/useLabelField';
import {
  useChooseCounter,
  useGeneralCounters,
} from '../../hooks/counter/useNamedCounters';
import {spacing} from '../../theme/spacing';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Column from '../common/Column';
import Sheet from '../common/Sheet';
import QueryResult from '../common/QueryResult';
import CounterNameForm from './CounterNameForm';
import NamedCounterList from './NamedCounterList';

interface NamedCountersSheetProps {
  currentLabel: string | null;
  onClose: () => void;
}

/** Switches between the general counters, and starts a new one. */
const NamedCountersSheet: React.FC<NamedCountersSheetProps> = ({
  currentLabel,
  onClose,
}) => {
  const {t} = useTranslation();
  const query = useGeneralCounters();
  const field = useLabelField();
  const choice = useChooseCounter(onClose);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Sheet
      title={t(isAdding ? 'counter.named.add' : 'counter.named.title')}
      isDirty={field.isDirty}
      hasList={!isAdding}
      footer={
        !isAdding && (
          <Button
            title={t('counter.named.add')}
            icon="plus"
            variant="secondary"
            onPress={() => setIsAdding(true)}
          />
        )
      }
      onClose={onClose}>
      {isAdding ? (
        <CounterNameForm
          field={field}
          hint={t('counter.named.hint')}
          submitTitle={t('counter.named.start')}
          mutation={choice}
        />
      ) : (
        <>
          {choice.isError && (
            <Column style={styles.banner}>
              <Banner tone="error" message={t('common.errors.loadMessage')} />
            </Column>
          )}
          <QueryResult query={query}>
            {counters => (
              <NamedCounterList
                counters={counters}
                currentLabel={currentLabel}
                onSelect={choice.mutate}
              />
            )}
          </QueryResult>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  banner: {paddingBottom: spacing.md},
});

export default NamedCountersSheet;
