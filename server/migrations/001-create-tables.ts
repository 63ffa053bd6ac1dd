import type {Knex} from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.schema.createTable('users', table => {
    table.uuid('id').primary().defaultTo(database.fn.uuid());
    table.text('apple_subject').notNullable().unique();
    table.text('encrypted_apple_token').notNullable();
    table.text('data_epoch').notNullable().defaultTo(database.fn.uuid());
    table.bigint('deleted_before').notNullable().defaultTo(0);
    table.bigint('deletion_requested_at').notNullable().defaultTo(0);
    table.bigint('revision').notNullable().defaultTo(0);
  });

  await database.schema.createTable('sessions', table => {
    table.uuid('id').primary().defaultTo(database.fn.uuid());
    table
      .uuid('user_id')
      .notNullable()
      .index()
      .references('users.id')
      .onDelete('CASCADE');
    table.bigint('expires_at').notNullable();
  });

  await database.schema.createTable('refresh_tokens', table => {
    table.text('token_hash').primary();
    table
      .uuid('session_id')
      .notNullable()
      .index()
      .references('sessions.id')
      .onDelete('CASCADE');
    table.text('predecessor_hash');
  });

  // user_id has no foreign key: every write to this table holds the user's
  // row lock, and the constraint would add one lookup per inserted record.
  await database.schema.createTable('records', table => {
    table.uuid('user_id').notNullable();
    table.specificType('type', 'text COLLATE "C"').notNullable();
    table.specificType('id', 'text COLLATE "C"').notNullable();
    table.bigint('updated_at').notNullable();
    table.boolean('deleted').notNullable();
    table.json('data').notNullable();
    table.bigint('revision').notNullable();
    table.bigint('received_at').notNullable();
    table.primary(['user_id', 'type', 'id']);
    table.index(['user_id', 'revision']);
  });
}

export async function down(database: Knex): Promise<void> {
  await database.schema
    .dropTable('records')
    .dropTable('refresh_tokens')
    .dropTable('sessions')
    .dropTable('users');
}
