import type { Visible } from '@books/ledger';
import { normalizeSearchText } from '../storage/search-keys.ts';
import type { SearchableTable } from '../storage/search-keys.ts';
import type { ShopDatabase } from '../storage/shop-database.ts';
import type { SqlValue } from '../storage/sql-driver.ts';

const MAX_SEARCH_WORDS = 8;

export interface SearchOptions {
  search?: string;
  limit: number;
}

interface SearchScope {
  /** Trusted SQL. Values go in `parameters`. */
  conditions: string[];
  parameters?: SqlValue[];
  order?: string;
}

function splitWords(search: string): string[] {
  return normalizeSearchText(search).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
}

/** Lists records that contain every word of `search`. Matches at the start of a token come first. */
export async function searchRecords<Name extends SearchableTable>(
  database: ShopDatabase,
  table: Name,
  { search = '', limit }: SearchOptions,
  { conditions, parameters = [], order = 'searchKey' }: SearchScope,
): Promise<Visible<Name>[]> {
  const words = splitWords(search);
  const [firstWord] = words;

  function listMatches(rankConditions: string[], rankParameters: string[], rowCount: number) {
    const where = [...rankConditions, ...words.map(() => 'instr(searchKey, ?)'), ...conditions];
    const sql = `select * from ${table} where ${where.join(' and ')} order by ${order} limit ?`;
    const values = [...rankParameters, ...words, ...parameters, rowCount];
    return database.listBySql(table, sql, values) as Promise<Visible<Name>[]>;
  }

  if (!firstWord) return listMatches([], [], limit);
  // Each query stops after `limit` matches in index order. Sorting by rank would read every row.
  const leading = await listMatches(['instr(searchKey, ?)'], [` ${firstWord}`], limit);
  if (leading.length === limit) return leading;
  const others = await listMatches(
    ['not instr(searchKey, ?)'],
    [` ${firstWord}`],
    limit - leading.length,
  );
  return [...leading, ...others];
}

/** Lists the ids of the `limit` best matches of `search`, which has at least one word, in no order. */
export async function searchRecordIds(
  database: ShopDatabase,
  table: SearchableTable,
  { search, limit }: Required<SearchOptions>,
): Promise<string[]> {
  const words = splitWords(search);
  const rows = await database.selectRows<{ id: string }>(
    `select id from ${table} where rowid in (
       select rowid from ${table} where ${words.map(() => 'instr(searchKey, ?)').join(' and ')}
       order by instr(searchKey, ?) = 0, searchKey limit ?)`,
    [...words, ` ${words[0]}`, limit],
  );
  return rows.map(({ id }) => id);
}
