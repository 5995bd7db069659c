import { ownedByUser, required } from '../columns.js';

export async function up({ schema }) {
  // `body` is the record as clients get it and `notes` what only the server knows of it. Both are JSON in plain
  // text, since PostgreSQL's jsonb refuses NUL and lone surrogates.
  await schema
    .createTable('records')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('type', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('date', 'text')
    .addColumn('deleted', 'integer', required)
    .addColumn('body', 'text', required)
    .addColumn('notes', 'text')
    .addPrimaryKeyConstraint('records_key', ['user_id', 'id', 'type'])
    .execute();
  await schema.createIndex('records_by_seq').on('records').columns(['user_id', 'seq']).unique().execute();
  await schema.createIndex('records_by_date').on('records').columns(['user_id', 'type', 'date']).execute();
  await schema
    .createTable('commits')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('seq', 'bigint', required)
    .addColumn('mark', 'integer', required)
    .addPrimaryKeyConstraint('commits_key', ['user_id', 'seq'])
    .execute();
}
