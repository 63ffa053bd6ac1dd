import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_AMOUNT,
  MAX_LABEL_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../model/limits';
import type {InputError, ParsedInput} from '../../model/userInput';

export interface InputField<Value> {
  /** Spread these on a `TextField` or a `NumberField`. */
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    errorMessage: string | undefined;
  };
  isDirty: boolean;
  /** Parses the text, and shows the violated rule when it is invalid. */
  validate: () => ParsedInput<Value>;
}

export function useInputField<Value>(
  parseText: (text: string) => ParsedInput<Value>,
  initialText = '',
): InputField<Value> {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<InputError>();

  return {
    fieldProps: {
      value: text,
      onChangeText: newText => {
        setText(newText);
        setError(undefined);
      },
      errorMessage:
        error &&
        t(`common.inputErrors.${error.errorCode}`, {
          maxAmount: error.maxAmount ?? MAX_AMOUNT,
          maxLabelLength: MAX_LABEL_LENGTH,
          maxTextLength: MAX_TEXT_LENGTH,
          name: error.conflictingName ?? '',
        }),
    },
    isDirty: text !== initialText,
    validate: () => {
      const parsed = parseText(text);
      setError(parsed.isValid ? undefined : parsed);
      return parsed;
    },
  };
}
