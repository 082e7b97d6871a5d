import { sql } from 'kysely';
import type { Database } from '../database/tables.ts';

const SKIPPED_TILL_COUNT = 10;

/** Each device takes a till number once. It makes the device's receipt numbers unique offline. */
export async function allocateTillNumber(database: Database, shopId: string): Promise<number> {
  const { lastNumber } = await database
    .insertInto('tillCounters')
    .values({ shopId, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .column('shopId')
        .doUpdateSet((builder) => ({ lastNumber: builder('tillCounters.lastNumber', '+', 1) })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

/**
 * Keeps `tillNumber` from being allocated again after a restore. Devices that are still offline
 * may hold the numbers that follow it, so those are skipped too.
 */
export async function reserveTillNumber(
  database: Database,
  shopId: string,
  tillNumber: number,
): Promise<void> {
  await database
    .insertInto('tillCounters')
    .values({ shopId, lastNumber: tillNumber + SKIPPED_TILL_COUNT })
    .onConflict((conflict) =>
      conflict.column('shopId').doUpdateSet({
        lastNumber: sql`greatest(till_counters.last_number + ${SKIPPED_TILL_COUNT}, excluded.last_number)`,
      }),
    )
    .execute();
}
