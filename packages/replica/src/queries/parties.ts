import type { ShopDatabase } from '../storage/shop-database.ts';

/**
 * Selects the ids in the JSON array bound as `?1`, and the ids of all customers merged into them.
 * A merge leaves each document with its original customer's id.
 */
export const PARTY_IDS_SQL = `
  with recursive party(id) as (
    select value from json_each(?1)
    union select customers.id from customers join party on mergedIntoId = party.id
  ) select id from party`;

export async function listPartyIds(database: ShopDatabase, partyId: string): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(PARTY_IDS_SQL, [
    JSON.stringify([partyId]),
  ]);
  return rows.map((row) => row.id);
}

/** Indexes the customers and suppliers that `partyIds` name. */
export async function indexParties(database: ShopDatabase, partyIds: (string | undefined)[]) {
  return {
    ...(await database.indexByIds('customers', partyIds)),
    ...(await database.indexByIds('suppliers', partyIds)),
  };
}
