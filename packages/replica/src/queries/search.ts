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

/** Lists records that contain every word of `search`. Matches at the start of a token come first. */
export function searchRecords<Name extends SearchableTable>(
  database: ShopDatabase,
  table: Name,
  { search = '', limit }: SearchOptions,
  { conditions, parameters = [], order = 'searchKey' }: SearchScope,
): Promise<Visible<Name>[]> {
  const words = normalizeSearchText(search).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  const where = [...words.map(() => 'instr(searchKey, ?)'), ...conditions].join(' and ');
  const rankWords = words.slice(0, 1).map((word) => ` ${word}`);
  const orderBy = [...rankWords.map(() => 'instr(searchKey, ?) = 0'), order].join(', ');
  const sql = `select * from ${table} where ${where} order by ${orderBy} limit ?`;
  return database.listBySql(table, sql, [...words, ...parameters, ...rankWords, limit]) as Promise<
    Visible<Name>[]
  >;
}
