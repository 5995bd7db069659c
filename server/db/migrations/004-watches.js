import { ownedByUser, required } from '../columns.js';

export async function up({ schema }) {
  // A pairing hangs from a row of sessions, so whatever ends all of a user's sessions also forgets the watch.
  await schema
    .createTable('watches')
    .addColumn('device_hash', 'text', (column) =>
      column.notNull().primaryKey().references('sessions.token_hash').onDelete('cascade'),
    )
    .addColumn('user_id', 'text', (column) => ownedByUser(column).unique())
    .addColumn('status', 'text', required)
    .addColumn('changed_at', 'bigint', required)
    .execute();
  await schema
    .createTable('watch_codes')
    .addColumn('device_hash', 'text', (column) => column.notNull().primaryKey())
    .addColumn('code_hash', 'text', (column) => column.notNull().unique())
    .addColumn('expires_at', 'bigint', required)
    .execute();
}
