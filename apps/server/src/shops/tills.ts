import type { Database } from '../database/tables.ts';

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
