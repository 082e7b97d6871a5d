import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { StartupError } from '../startup-error.ts';
import type { Database } from './tables.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

export async function connectDatabase(url: string): Promise<{ pool: Pool; database: Database }> {
  const typeParsers = new TypeOverrides();
  // The input limits keep every bigint within Number.MAX_SAFE_INTEGER.
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // Without listeners, a dropped connection would end the process. Its query rejects by itself.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or correct DATABASE_URL.`,
    );
  });
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, database };
}
