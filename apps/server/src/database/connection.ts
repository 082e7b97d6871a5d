import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { StartupError } from '../startup-error.ts';
import type { Database } from './tables.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases a shop's row lock when the machine of the process that holds it has gone silent. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

export async function connectDatabase(url: string): Promise<{ pool: Pool; database: Database }> {
  const typeParsers = new TypeOverrides();
  // The input limits keep every bigint within Number.MAX_SAFE_INTEGER.
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    types: typeParsers,
  });
  // Without listeners, a dropped connection would end the process. Its query rejects by itself.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));

  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or correct DATABASE_URL.`,
    );
  }
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, database };
}
