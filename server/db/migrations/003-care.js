import { ownedByUser, required } from '../columns.js';

export async function up({ schema }) {
  // `asked` and `shared` are JSON. Deleting either account deletes the link.
  await schema
    .createTable('care_links')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('code_hash', 'text', (column) => column.notNull().unique())
    .addColumn('carer_id', 'text', ownedByUser)
    .addColumn('member_id', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('alias', 'text')
    .addColumn('asked', 'text', required)
    .addColumn('shared', 'text', required)
    .addColumn('utc_offset_min', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .addColumn('accepted_at', 'bigint')
    .execute();
  await schema.createIndex('care_links_by_carer').on('care_links').column('carer_id').execute();
  await schema.createIndex('care_links_by_member').on('care_links').column('member_id').execute();
}
