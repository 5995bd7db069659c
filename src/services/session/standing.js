// What a device does once the server refuses its token. It erases only on the server's word: a token that is merely
// unknown may have been lost in a restore, and then this device may hold the only copy.

/** 'deleted', 'unknown', 'ended' or 'exists'. Rejects only when the server cannot be reached. */
export async function askStanding(backend, { accountId, token }) {
  try {
    return (await backend.accountStanding({ accountId, token })).standing;
  } catch (error) {
    if (error.code === 'unreachable') throw error;
    return 'exists';
  }
}

export async function closeRefusedStore(store, standing) {
  const erase = { deleted: 'all', ended: 'copy' }[standing];
  // A full device cannot note this. Its cursor and its receipt still give a restore away.
  if (!erase) await store.oweCopy().catch(() => {});
  await store.close({ erase });
}
