import type {Dhikr, OccasionEntry} from '../collection/dhikr';
import type {CounterKey} from '../counter/counter';

/** A row's position in its section's card. */
interface CardPosition {
  index: number;
  rowCount: number;
}

export type CounterChoiceRow = {key: string} & (
  | {kind: 'heading'; section: 'labels' | 'dhikrs'}
  | ({kind: 'label'; counterKey: CounterKey} & CardPosition)
  | ({kind: 'newLabel'} & CardPosition)
  | ({kind: 'dhikr'; counterKey: CounterKey; dhikr: Dhikr} & CardPosition)
);

function listLabelRows(labelKeys: CounterKey[]): CounterChoiceRow[] {
  const rowCount = labelKeys.length + 1;
  return [
    {kind: 'heading', key: 'labels', section: 'labels'},
    ...labelKeys.map(
      (counterKey, index): CounterChoiceRow => ({
        kind: 'label',
        key: `label/${counterKey.label ?? ''}`,
        counterKey,
        index,
        rowCount,
      }),
    ),
    {kind: 'newLabel', key: 'newLabel', index: rowCount - 1, rowCount},
  ];
}

/**
 * Flattens the labels and the dhikrs for one virtualized list. Without
 * `labelKeys`, it has only the dhikrs, and no heading.
 */
export function listCounterChoiceRows(
  labelKeys: CounterKey[] | undefined,
  entries: readonly OccasionEntry[],
): CounterChoiceRow[] {
  const dhikrRows = entries.map(
    ({dhikr}, index): CounterChoiceRow => ({
      kind: 'dhikr',
      key: `dhikr/${dhikr.id}`,
      counterKey: {dhikrId: dhikr.id, label: null},
      dhikr,
      index,
      rowCount: entries.length,
    }),
  );
  if (!labelKeys) {
    return dhikrRows;
  }
  const heading: CounterChoiceRow = {
    kind: 'heading',
    key: 'dhikrs',
    section: 'dhikrs',
  };
  return [
    ...listLabelRows(labelKeys),
    ...(dhikrRows.length > 0 ? [heading, ...dhikrRows] : []),
  ];
}
