import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startTestServer } from '../../test/support/server.js';
import { onPostgres } from '../../test/support/storage.js';
import { backUp } from './backup.js';

test('a backup is private, overwrites nothing and needs a database', { skip: onPostgres }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const folder = join(server.env.DATA_DIR, 'backup');
  assert.equal(statSync(backUp(server.env, folder)).mode & 0o777, 0o600);
  assert.throws(() => backUp(server.env, folder), /already holds a database/);
  assert.throws(() => backUp({ DATA_DIR: join(folder, 'none') }, folder), /no database/);
  assert.throws(() => backUp({ DATABASE_URL: 'postgres://' }, folder), /pg_dump/);
});
