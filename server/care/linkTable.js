// Care links as rows. The rules that they follow are in src/core/care/links.js.

const toRow = (link) => ({
  carer_id: link.carerId,
  member_id: link.memberId,
  alias: link.alias,
  asked: JSON.stringify(link.asked),
  shared: JSON.stringify(link.shared),
  utc_offset_min: link.utcOffsetMin,
  status: link.status,
  expires_at: link.expiresAt,
  accepted_at: link.acceptedAt,
});

/** Links whose columns have all of these values, oldest first, with both email addresses. */
export async function findLinks(db, columns) {
  let query = db
    .selectFrom('care_links as link')
    .innerJoin('users as carer', 'carer.id', 'link.carer_id')
    .leftJoin('users as member', 'member.id', 'link.member_id')
    .select(['link.id', 'carer_id as carerId', 'member_id as memberId', 'alias', 'asked', 'shared', 'status'])
    .select(['utc_offset_min as utcOffsetMin', 'expires_at as expiresAt', 'accepted_at as acceptedAt'])
    .select(['carer.email as carerEmail', 'member.email as memberEmail'])
    .orderBy('expires_at')
    .orderBy('link.id');
  for (const [name, value] of Object.entries(columns)) query = query.where(`link.${name}`, '=', value);
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, asked: JSON.parse(row.asked), shared: JSON.parse(row.shared) }));
}

export const findLink = async (db, columns) => (await findLinks(db, columns))[0];

/** The link as it stands once nobody else can change it, so that of two answers to one invite the second sees the first. */
export async function lockLink(trx, id) {
  await trx
    .updateTable('care_links')
    .set(({ ref }) => ({ status: ref('status') }))
    .where('id', '=', id)
    .execute();
  return findLink(trx, { id });
}

export const insertLink = (db, link, codeHash) =>
  db
    .insertInto('care_links')
    .values({ id: link.id, code_hash: codeHash, ...toRow(link) })
    .execute();

export const saveLink = (trx, link) =>
  trx.updateTable('care_links').set(toRow(link)).where('id', '=', link.id).execute();

export const deleteLink = (db, { id }) => db.deleteFrom('care_links').where('id', '=', id).execute();

export const setMemberClock = (db, memberId, utcOffsetMin) =>
  db
    .updateTable('care_links')
    .set({ utc_offset_min: utcOffsetMin })
    .where('member_id', '=', memberId)
    .where('status', '=', 'active')
    .where('utc_offset_min', '!=', utcOffsetMin)
    .execute();
