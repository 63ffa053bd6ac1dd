import type {
  CounterGroup,
  DayEntries,
  RunEntry,
  SessionEntry,
} from './dayEntries';

/** The total of `group`, or with `session`, one of its several sessions. */
export interface CounterRow {
  group: CounterGroup;
  session?: SessionEntry;
}

export type DayListRow = {key: string} & (
  | {kind: 'heading'; section: 'counters' | 'runs'}
  | ({kind: 'counter'} & CounterRow)
  | {kind: 'run'; entry: RunEntry}
);

function listGroupRows(group: CounterGroup): DayListRow[] {
  const sessions = group.entries.length > 1 ? group.entries : [];
  return [
    {kind: 'counter', key: `group/${group.entries[0].parentId}`, group},
    ...sessions.map(
      (session): DayListRow => ({
        kind: 'counter',
        key: session.parentId,
        group,
        session,
      }),
    ),
  ];
}

function addHeading(
  section: 'counters' | 'runs',
  rows: DayListRow[],
): DayListRow[] {
  return rows.length > 0
    ? [{kind: 'heading', key: section, section}, ...rows]
    : [];
}

/** Flattens a day for a virtualized list; one counter can have many sessions. */
export function listDayRows({
  counterGroups,
  runEntries,
}: DayEntries): DayListRow[] {
  return [
    ...addHeading('counters', counterGroups.flatMap(listGroupRows)),
    ...addHeading(
      'runs',
      runEntries.map(entry => ({kind: 'run', key: entry.parentId, entry})),
    ),
  ];
}
