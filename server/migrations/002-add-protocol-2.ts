import type {Knex} from 'knex';

// A millennium below the largest accepted timestamp, so that a clamped record
// can still be superseded.
const MAX_STORED_TIMESTAMP = Date.UTC(8000, 0, 1);
const TIMESTAMP_FIELDS = ['startedAt', 'completedAt', 'lastTapAt', 'createdAt'];

// What a row occupies besides its id and data: other columns and index entries.
const ROW_OVERHEAD_BYTES = 300;

async function clampTimestamps(database: Knex): Promise<void> {
  await database('records')
    .where('updated_at', '>', MAX_STORED_TIMESTAMP)
    .update({updated_at: MAX_STORED_TIMESTAMP});
  for (const field of TIMESTAMP_FIELDS) {
    await database.raw(
      `UPDATE records SET data = CAST(CAST(data AS jsonb) || :patch AS json)
       WHERE CAST(data ->> :field AS bigint) > :maximum`,
      {
        field,
        patch: JSON.stringify({[field]: MAX_STORED_TIMESTAMP}),
        maximum: MAX_STORED_TIMESTAMP,
      },
    );
  }
}

async function addByteCounts(database: Knex): Promise<void> {
  await database.raw(`
    ALTER TABLE records
      ADD previous_byte_count integer NOT NULL DEFAULT 0,
      ADD byte_count integer NOT NULL GENERATED ALWAYS AS (
        ${ROW_OVERHEAD_BYTES} + octet_length(id)
          + coalesce(octet_length(CAST(data AS text)), 0)
      ) STORED`);
  await database.schema.alterTable('users', table => {
    table.bigint('byte_count').notNullable().defaultTo(0);
    // Each push sets it, from the configured quota.
    table.bigint('byte_limit');
    table.check('byte_count <= byte_limit', [], 'users_quota');
  });
  await database.raw(`
    UPDATE users SET byte_count = (
      SELECT coalesce(sum(byte_count), 0) FROM records WHERE user_id = users.id
    )`);
}

async function createDeletionsTable(database: Knex): Promise<void> {
  await database.schema.createTable('deletions', table => {
    table
      .uuid('user_id')
      .notNullable()
      .references('users.id')
      .onDelete('CASCADE');
    // A deletionId, or the requestedAt of protocol version 1.
    table.text('id').notNullable();
    table.bigint('deleted_before').notNullable();
    table.bigIncrements('sequence_number', {primaryKey: false});
    table.primary(['user_id', 'id']);
  });
  await database.raw(`
    INSERT INTO deletions (user_id, id, deleted_before)
    SELECT id, deletion_requested_at, deleted_before FROM users
    WHERE deleted_before > 0`);
  await database.schema.alterTable('users', table => {
    table.dropColumn('deletion_requested_at');
  });
}

export async function up(database: Knex): Promise<void> {
  await database.schema.alterTable('users', table => {
    table.integer('protocol_version').notNullable().defaultTo(1);
  });
  await database.raw('ALTER TABLE records ALTER data DROP NOT NULL');
  await clampTimestamps(database);
  await addByteCounts(database);
  await createDeletionsTable(database);
}

export function down(): Promise<void> {
  return Promise.reject(
    new Error('The first schema cannot hold records of protocol version 2.'),
  );
}
