import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useInputField} from '../../hooks/common/useInputField';
import {useFormMutation} from '../../hooks/common/mutations';
import {formatEditableNumber} from '../../i18n/formatNumber';
import type {ParsedInput} from '../../model/userInput';
import Banner from './Banner';
import Button from './Button';
import NumberField from './NumberField';
import Sheet from './Sheet';

interface NumberSheetProps<Value extends number | null> {
  title: string;
  label: string;
  hint: string;
  presets: number[];
  initialValue: Value;
  parseText: (text: string) => ParsedInput<Value>;
  onSave: (value: Value) => Promise<void> | void;
  onClose: () => void;
}

/** A sheet that edits one number. */
function NumberSheet<Value extends number | null>({
  title,
  initialValue,
  parseText,
  onSave,
  onClose,
  ...fieldProps
}: NumberSheetProps<Value>): React.ReactNode {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const field = useInputField(
    parseText,
    initialValue === null ? '' : formatEditableNumber(initialValue, locale),
  );
  const {mutate, isPending, isError} = useFormMutation(onSave, onClose);

  const saveValue = (): void => {
    const input = field.validate();
    if (input.isValid) {
      mutate(input.value);
    }
  };
  return (
    <Sheet title={title} isDirty={field.isDirty} onClose={onClose}>
      <NumberField
        {...fieldProps}
        {...field.fieldProps}
        onSubmitEditing={saveValue}
      />
      {isError && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button title={t('common.save')} isBusy={isPending} onPress={saveValue} />
    </Sheet>
  );
}

export default NumberSheet;
