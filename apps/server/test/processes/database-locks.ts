import { Client } from 'pg';
import { vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 50_000, interval: 25 };
const BLOCKED_SESSIONS_SQL = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Runs `statement` in a transaction that stays open, to stop a server at a known point. */
export async function holdLock(database, statement) {
  const client = await new Client(database.url).connect();
  await client.query(`begin; ${statement}`);
  return {
    waitForBlocked: (sessionCount = 1) =>
      vi.waitUntil(
        async () => (await database.query(BLOCKED_SESSIONS_SQL)).length >= sessionCount,
        WAIT_OPTIONS,
      ),
    release: () => client.end(),
  };
}
