import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useInputField} from '../../hooks/common/useInputField';
import {useGeneralCounters} from '../../hooks/counter/useNamedCounters';
import {useFormMutation} from '../../hooks/common/mutations';
import {formatNumber} from '../../i18n/formatNumber';
import {getCounterTitle} from '../../i18n/titles';
import {parseLabel} from '../../model/userInput';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import OptionRow from '../common/OptionRow';
import Sheet from '../common/Sheet';
import QueryResult from '../common/QueryResult';
import TextField from '../common/TextField';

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
  const {language, locale} = useTheme();
  const {openCounter, openNamedCounter} = useServices().counterStore.getState();
  const query = useGeneralCounters();
  const field = useInputField(parseLabel);
  const selection = useFormMutation(openCounter, onClose);
  const creation = useFormMutation(openNamedCounter, onClose);
  const [isAdding, setIsAdding] = useState(false);

  const startCounter = (): void => {
    const input = field.validate();
    if (input.isValid) {
      creation.mutate(input.value);
    }
  };
  return (
    <Sheet
      title={t(isAdding ? 'counter.named.add' : 'counter.named.title')}
      isDirty={field.isDirty}
      onClose={onClose}>
      {(selection.isError || creation.isError) && (
        <Banner tone="error" message={t('common.errors.loadMessage')} />
      )}
      {isAdding ? (
        <>
          <TextField
            autoFocus
            label={t('counter.named.label')}
            placeholder={t('counter.named.placeholder')}
            hint={t('counter.named.hint')}
            onSubmitEditing={startCounter}
            {...field.fieldProps}
          />
          <Button
            title={t('counter.named.start')}
            isBusy={creation.isPending}
            onPress={startCounter}
          />
        </>
      ) : (
        <>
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
                    title={getCounterTitle({dhikrId: null, label}, t, language)}
                    value={formatNumber(count, locale)}
                    isSelected={label === currentLabel}
                    onPress={() => selection.mutate({dhikrId: null, label})}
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
