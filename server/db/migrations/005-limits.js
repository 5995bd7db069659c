import { sql } from 'kysely';
import { required } from '../columns.js';

export async function up(db) {
  const users = db.schema.alterTable('users');
  await users.addColumn('deleted_at', 'bigint').execute();
  await users.addColumn('stored_bytes', 'bigint', (column) => column.notNull().defaultTo(0)).execute();
  await sql`update users set stored_bytes =
    (select coalesce(sum(octet_length(body) + coalesce(length(notes), 0) + 200), 0) from records where user_id = users.id) +
    (select count(*) * 100 from commits where user_id = users.id)`.execute(db);

  await db.schema
    .createTable('sign_up_codes')
    .addColumn('code_hash', 'text', (column) => column.notNull().primaryKey())
    .addColumn('expires_at', 'bigint', required)
    .addColumn('used', 'integer', required)
    .execute();

  // Only PostgreSQL fills it. SQLite's reserve is a file.
  // Unbounded text would bring an index for long values, and emptying the table would then itself need room.
  await db.schema.createTable('disk_reserve').addColumn('filler', 'varchar(400)', required).execute();
}
