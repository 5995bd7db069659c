import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(TEST_DATABASE_URL);

export async function administerPostgres(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for a server's data, as `env`: a temporary folder, and a new database with TEST_DATABASE_URL. */
export async function createStorage() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'health-score-coach-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!onPostgres) return { env: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name });
  const remove = () => Promise.all([removeFolder(), administerPostgres(`drop database ${name} with (force)`)]);
  return { env: { DATA_DIR, DATABASE_URL: url.href }, remove };
}
