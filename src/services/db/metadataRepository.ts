import type {Database, SqlStatement} from '../../platform/database';

export async function loadMetadata(
  database: Database,
  key: string,
): Promise<string | null> {
  const rows = await database.query<{value: string}>(
    'SELECT value FROM metadata WHERE key = ?',
    [key],
  );
  return rows[0]?.value ?? null;
}

/** A null `value` removes the entry. */
export function buildMetadataWrite(
  key: string,
  value: string | null,
): SqlStatement {
  return value === null
    ? {sql: 'DELETE FROM metadata WHERE key = ?', params: [key]}
    : {
        sql: 'INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)',
        params: [key, value],
      };
}
