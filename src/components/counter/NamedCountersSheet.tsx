import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useLabelField} from '../../hooks/counter/useLabelField';
import {
  useChooseCounter,
  useGeneralCounters,
} from '../../hooks/counter/useNamedCounters';
import {useTitles} from '../../hooks/library/useTitles';
import {formatNumber} from '../../i18n/formatNumber';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import OptionRow from '../common/OptionRow';
import Sheet from '../common/Sheet';
import QueryResult from '../common/QueryResult';
import CounterNameForm from './CounterNameForm';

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
  const {getCounterTitle} = useTitles();
  const {locale} = useTheme();
  const query = useGeneralCounters();
  const field = useLabelField();
  const choice = useChooseCounter(onClose);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Sheet
      title={t(isAdding ? 'counter.named.add' : 'counter.named.title')}
      isDirty={field.isDirty}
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
            <Banner tone="error" message={t('common.errors.loadMessage')} />
          )}
          <QueryResult query={query}>
            {counters => (
              <ListGroup>
                {[
                  counters.find(({label}) => label === null) ?? {
                    label: null,
                    count: 0,
                  },
                  ...counters.filter(({label}) => label !== null),
                ].map(({label, count}) => (
                  <OptionRow
                    key={label ?? ''}
                    title={getCounterTitle({dhikrId: null, label})}
                    value={formatNumber(count, locale)}
                    isSelected={label === currentLabel}
                    onPress={() => choice.mutate(label)}
                  />
                ))}
              </ListGroup>
            )}
          </QueryResult>
          <Button
            title={t('counter.named.add')}
            icon="plus"
            variant="secondary"
            onPress={() => setIsAdding(true)}
          />
        </>
      )}
    </Sheet>
  );
};

export default NamedCountersSheet;
