import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useInputField} from '../../hooks/common/useInputField';
import {useCorrectableCount} from '../../hooks/counter/useCorrectableCount';
import {useSaveBeads} from '../../hooks/counter/useSaveBeads';
import type {CounterKey} from '../../model/counter/counter';
import {MAX_AMOUNT} from '../../model/limits';
import {parseAmount} from '../../model/userInput';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import NumberField from '../common/NumberField';

const COUNT_PRESETS = [33, 100, 500, 1000];
const MODES = ['add', 'remove'] as const;

interface BeadsFormProps {
  counterKey: CounterKey;
  onSaved: () => void;
}

/** A sheet's content that adds a count to a counter, or corrects today's. */
const BeadsForm: React.FC<BeadsFormProps> = ({counterKey, onSaved}) => {
  const {t} = useTranslation();
  const correctableCount = useCorrectableCount(counterKey);
  const [mode, setMode] = useState<(typeof MODES)[number]>('add');
  const maxCount = mode === 'add' ? MAX_AMOUNT : correctableCount;
  const field = useInputField(text => parseAmount(text, maxCount));
  const {mutate, isPending, isError} = useSaveBeads(counterKey, mode, onSaved);

  const submitCount = (): void => {
    const count = field.validate();
    if (count.isValid) {
      mutate(count.value);
    }
  };
  return (
    <>
      {correctableCount > 0 && (
        <ChipGroup>
          {MODES.map(name => (
            <Chip
              key={name}
              title={t(`beads.${name}.mode`)}
              isStretched
              isSelected={name === mode}
              onPress={() => setMode(name)}
            />
          ))}
        </ChipGroup>
      )}
      <NumberField
        label={t('history.entry.count')}
        hint={t(`beads.${mode}.hint`, {value: correctableCount})}
        presets={COUNT_PRESETS.filter(preset => preset <= maxCount)}
        onSubmitEditing={submitCount}
        {...field.fieldProps}
      />
      {isError && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button
        title={t(`beads.${mode}.submit`)}
        isBusy={isPending}
        onPress={submitCount}
      />
    </>
  );
};

export default BeadsForm;
