import {RESOURCES} from '../../i18n/resources';
import {parseCounterName} from '../../model/counter/counterName';
import {useInputField, type InputField} from '../common/useInputField';
import {useLabels} from './useNamedCounters';

const RESERVED_NAMES = Object.values(RESOURCES).map(
  ({counter}) => counter.freeDhikr,
);

/** The field for a new counter's name, or with `currentLabel` for a rename. */
export function useLabelField(currentLabel?: string): InputField<string> {
  const {data: labels = []} = useLabels();
  return useInputField(
    text =>
      parseCounterName(text, {
        labels,
        reservedNames: RESERVED_NAMES,
        currentLabel,
      }),
    currentLabel,
  );
}
