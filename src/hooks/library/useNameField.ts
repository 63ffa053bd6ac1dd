import {parseUniqueName} from '../../model/counter/counterName';
import {useInputField, type InputField} from '../common/useInputField';

/** A name that none of `otherItems` has. `savedName` always stays valid. */
export function useNameField(
  otherItems: readonly {name: string}[],
  savedName: string | undefined,
  suggestedName?: string,
): InputField<string> {
  return useInputField(
    text =>
      parseUniqueName(text, {
        labels: otherItems.map(item => item.name),
        reservedNames: [],
        currentLabel: savedName,
      }),
    savedName ?? suggestedName,
  );
}
