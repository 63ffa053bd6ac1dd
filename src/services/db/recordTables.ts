import {
  getRecordKey,
  listDataFields,
  type LiveRecord,
  type RecordType,
  type SyncedRecord,
} from '../../model/sync/records';
import type {SqlValue} from '../../platform/database';

type Row = Record<string, SqlValue>;

export interface RecordTable {
  name: string;
  /** The columns that hold a record's `data`; NULL in a tombstone. */
  columnNames: string[];
  /** SQL that is true when the version `rowName` wins whatever its `updated_at`. */
  buildFinalSql(rowName: string): string;
  getRowId(record: Pick<SyncedRecord, 'type' | 'id'>): string;
  parseRowId(rowId: string): {type: string; id: string};
  /** In the order of `columnNames`. */
  listValues(data: LiveRecord['data']): SqlValue[];
  parseData(row: Row): unknown;
}

function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** A table with one column for each field. Fields named `is…` are booleans. */
function createColumnTable(
  type: RecordType,
  name: string,
  buildFinalSql: RecordTable['buildFinalSql'] = () => '0',
): RecordTable {
  const fields = listDataFields(type).map(fieldName => ({
    fieldName,
    columnName: getColumnName(fieldName),
    isBoolean: /^is[A-Z]/.test(fieldName),
  }));
  return {
    name,
    columnNames: fields.map(field => field.columnName),
    buildFinalSql,
    getRowId: ({id}) => id,
    parseRowId: id => ({type, id}),
    listValues: data =>
      fields.map(({fieldName, isBoolean}) => {
        const value = (data as Row)[fieldName];
        return isBoolean ? Number(value) : value;
      }),
    parseData: row => {
      const data: Record<string, SqlValue | boolean> = {};
      for (const {fieldName, columnName, isBoolean} of fields) {
        data[fieldName] = isBoolean ? row[columnName] === 1 : row[columnName];
      }
      return data;
    },
  };
}

/** The types that SQL joins and sums. Parents precede their tallies. */
const COLUMN_TABLES = {
  dayGoal: createColumnTable('dayGoal', 'day_goals'),
  counterSession: createColumnTable(
    'counterSession',
    'counter_sessions',
    rowName => `${rowName}.status IS 'closed'`,
  ),
  sequenceRun: createColumnTable('sequenceRun', 'sequence_runs'),
  tally: createColumnTable('tally', 'tallies', rowName => `${rowName}.deleted`),
};

/** Holds every other type, so that a new one needs no migration. */
export const JSON_TABLE: RecordTable = {
  name: 'json_records',
  columnNames: ['data'],
  buildFinalSql: () => '0',
  getRowId: getRecordKey,
  parseRowId: rowId => {
    const [type, id] = rowId.split('/');
    return {type, id};
  },
  listValues: data => [JSON.stringify(data)],
  parseData: row => JSON.parse(String(row.data)),
};

export const RECORD_TABLES = [JSON_TABLE, ...Object.values(COLUMN_TABLES)];

export function getRecordTable(type: RecordType): RecordTable {
  const tables: Partial<Record<RecordType, RecordTable>> = COLUMN_TABLES;
  return tables[type] ?? JSON_TABLE;
}

/** Returns a SELECT list that names the columns of `type` as its data fields. */
function listDataColumns(type: 'sequenceRun' | 'tally'): string {
  return listDataFields(type)
    .map(fieldName => `${getColumnName(fieldName)} AS ${fieldName}`)
    .join(', ');
}

export const RUN_COLUMNS_SQL = listDataColumns('sequenceRun');
export const TALLY_COLUMNS_SQL = listDataColumns('tally');
