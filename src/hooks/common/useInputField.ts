import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_AMOUNT, MAX_LABEL_LENGTH} from '../../model/limits';
import type {InputErrorCode, ParsedInput} from '../../model/userInput';

interface InputField<Value> {
  /** Spread these on a `TextField` or a `NumberField`. */
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    errorMessage: string | undefined;
  };
  isDirty: boolean;
  /** Parses the text, and shows the broken rule when it is invalid. */
  validate: () => ParsedInput<Value>;
}

export function useInputField<Value>(
  parseText: (text: string) => ParsedInput<Value>,
  initialText = '',
): InputField<Value> {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const [errorCode, setErrorCode] = useState<InputErrorCode>();
  const limits = {maxAmount: MAX_AMOUNT, maxLabelLength: MAX_LABEL_LENGTH};

  return {
    fieldProps: {
      value: text,
      onChangeText: newText => {
        setText(newText);
        setErrorCode(undefined);
      },
      errorMessage: errorCode && t(`common.inputErrors.${errorCode}`, limits),
    },
    isDirty: text !== initialText,
    validate: () => {
      const parsed = parseText(text);
      setErrorCode(parsed.isValid ? undefined : parsed.errorCode);
      return parsed;
    },
  };
}
