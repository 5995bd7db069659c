import { ownedByUser, required } from '../columns.js';

const key = (column) => column.notNull().primaryKey();

export async function up({ schema }) {
  await schema
    .alterTable('users')
    .addColumn('recovery_confirmed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema
    .createTable('ended_sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', ownedByUser)
    .execute();
  await schema.createIndex('ended_sessions_by_user').on('ended_sessions').column('user_id').execute();
  await schema.createTable('deleted_accounts').addColumn('id_hash', 'text', key).execute();
  // One row, which tells the database that a server last ran on from a copy of it.
  await schema.createTable('origin').addColumn('stamp', 'text', required).execute();
}
