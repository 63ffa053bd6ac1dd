import {parseLabel, type ParsedInput} from '../userInput';

// Format characters, combining marks, tatweel, and the blank Hangul and Braille letters.
const NON_BASE_CHARACTERS =
  /[\p{Cf}\p{M}\u0640\u115f\u1160\u2800\u3164\uffa0]/gu;

interface NameContext {
  /** The labels of open counters and of History. */
  labels: readonly string[];
  /** What the app itself calls a counter, in every language. */
  reservedNames: readonly string[];
  /** The label that a rename replaces. */
  currentLabel?: string;
}

/** Equal for names that differ only in case, vowel marks, spaces or invisible characters. */
function getComparisonKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(NON_BASE_CHARACTERS, '')
    .replace(/\s/g, '');
}

/** Rejects a name that looks like another one, unless it is `currentLabel`. */
export function parseUniqueName(
  text: string,
  {labels, reservedNames, currentLabel}: NameContext,
): ParsedInput<string> {
  const label = parseLabel(text);
  if (!label.isValid || label.value === currentLabel) {
    return label;
  }
  const key = getComparisonKey(label.value);
  const isSameName = (name: string): boolean =>
    name !== currentLabel && getComparisonKey(name) === key;
  if (key === '') {
    return {isValid: false, errorCode: 'labelInvisible'};
  }
  const reservedName = reservedNames.find(isSameName);
  if (reservedName) {
    return {
      isValid: false,
      errorCode: 'labelReserved',
      conflictingName: reservedName,
    };
  }
  const conflictingName = labels.find(isSameName);
  return conflictingName
    ? {isValid: false, errorCode: 'labelDuplicate', conflictingName}
    : label;
}

/** Accepts an existing label's exact text, which resumes it, except in a rename. */
export function parseCounterName(
  text: string,
  context: NameContext,
): ParsedInput<string> {
  const label = parseLabel(text);
  return label.isValid &&
    !context.currentLabel &&
    context.labels.includes(label.value)
    ? label
    : parseUniqueName(text, context);
}
