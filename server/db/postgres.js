import { PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString) {
  // Times in milliseconds and counts are bigints, which SQLite returns as numbers and pg as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and is replaced. Without listeners it would also end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
