import { ownedByUser, required } from '../columns.js';

const zero = (column) => column.notNull().defaultTo(0);

export async function up({ schema }) {
  // A feed hangs from its key's row of sessions, so whatever ends all of a user's sessions ends the feed.
  await schema
    .createTable('feeds')
    .addColumn('key_hash', 'text', (column) =>
      column.notNull().primaryKey().references('sessions.token_hash').onDelete('cascade'),
    )
    .addColumn('user_id', 'text', (column) => ownedByUser(column).unique())
    .addColumn('time_zone', 'text', required)
    .addColumn('taken_at', 'bigint', zero)
    .addColumn('busy_until', 'bigint', zero)
    .addColumn('last_post', 'text')
    .execute();
  await schema
    .createTable('feed_days')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('kind', 'text', required)
    .addColumn('day', 'integer', required)
    .addColumn('waiting', 'integer', required)
    .addColumn('touched_at', 'bigint', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('feed_days_key', ['user_id', 'kind', 'day'])
    .execute();
  await schema.createIndex('feed_days_by_age').on('feed_days').column('touched_at').execute();
}
