// Signing in and deleting need room on the disk too. So new records stop short of its end, and in case another
// program fills it, a file beside the database holds room that can be given back.
import { randomBytes } from 'node:crypto';
import { rmSync, statSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';

// Room for the write-ahead log and one batch.
const MARGIN_BYTES = 8 * 1024 * 1024;

function measure(folder) {
  const file = join(folder, 'disk-reserve');
  const { bavail, blocks, bsize } = statfsSync(folder);
  const margin = Math.min(MARGIN_BYTES, Math.floor((blocks * bsize) / 8));
  const held = statSync(file, { throwIfNoEntry: false })?.size ?? 0;
  return { file, free: bavail * bsize, margin, held, wanted: 2 * margin };
}

/** Gives the reserve back when the disk is nearly full, and makes it when there is room. */
export function adjustReserve(folder) {
  const { file, free, margin, held, wanted } = measure(folder);
  if (free < margin / 2) return rmSync(file, { force: true });
  if (held >= wanted || free < wanted + 2 * margin) return;
  try {
    // Random, since some file systems store zeros in no room at all.
    writeFileSync(file, randomBytes(wanted), { mode: 0o600 });
  } catch {
    rmSync(file, { force: true });
  }
}

/** `isFull()` says whether new records must wait. `makeRoom()` is for when a write has failed for want of it. */
export const sqliteDisk = (db, folder) => ({
  async isFull() {
    const { free, margin, held, wanted } = measure(folder);
    const lacking = margin + wanted - held - free;
    if (lacking <= 0) return false;
    // The file does not shrink when rows go, but their pages are used again.
    const unused = sql`select freelist_count * page_size as bytes from pragma_freelist_count, pragma_page_size`;
    return (await unused.execute(db)).rows[0].bytes < lacking;
  },
  makeRoom: async () => adjustReserve(folder),
});
