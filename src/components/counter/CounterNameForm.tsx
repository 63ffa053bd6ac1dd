import React from 'react';
import {useTranslation} from 'react-i18next';
import type {InputField} from '../../hooks/common/useInputField';
import Banner from '../common/Banner';
import Button from '../common/Button';
import TextField from '../common/TextField';

interface CounterNameFormProps {
  field: InputField<string>;
  hint: string;
  submitTitle: string;
  mutation: {
    mutate: (label: string) => void;
    isPending: boolean;
    isError: boolean;
  };
}

const CounterNameForm: React.FC<CounterNameFormProps> = ({
  field,
  hint,
  submitTitle,
  mutation,
}) => {
  const {t} = useTranslation();
  const submitName = (): void => {
    const input = field.validate();
    if (input.isValid) {
      mutation.mutate(input.value);
    }
  };
  return (
    <>
      <TextField
        autoFocus
        label={t('counter.named.label')}
        placeholder={t('counter.named.placeholder')}
        hint={hint}
        onSubmitEditing={submitName}
        {...field.fieldProps}
      />
      {mutation.isError && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button
        title={submitTitle}
        isBusy={mutation.isPending}
        onPress={submitName}
      />
    </>
  );
};

export default CounterNameForm;
