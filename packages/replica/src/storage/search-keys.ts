import { customPinyin, pinyin } from 'pinyin-pro';

// Trade words in which the library picks the wrong reading of a polyphonic character.
customPinyin({ 生长: 'sheng zhang', 调节: 'tiao jie', 重茬: 'chong cha', 长效: 'chang xiao' });

const SEARCHED_FIELDS = {
  products: ['spec', 'category', 'barcode'],
  customers: ['village', 'phone', 'note'],
  suppliers: ['phone', 'note'],
} as const;

export type SearchableTable = keyof typeof SEARCHED_FIELDS;

export function isSearchable(table: string): table is SearchableTable {
  return table in SEARCHED_FIELDS;
}

export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/**
 * Builds the stored text that a search matches: space-prefixed tokens. The name's full pinyin
 * comes first, so the key also sorts lists. Converting names at search time is too slow.
 */
export function createSearchKey(table: SearchableTable, record: Record<string, unknown>): string {
  const name = String(record.name);
  const tokens = [
    ...listPinyinTokens(name, table === 'customers'),
    name,
    ...SEARCHED_FIELDS[table].map((field) => String(record[field] ?? '')),
    ...listPinyinTokens(String(record.village ?? ''), false),
  ];
  return normalizeSearchText(
    tokens.map((token) => token && ` ${token.replace(/\s/g, '')}`).join(''),
  );
}

/** Returns the full pinyin and the initials of `text`. */
function listPinyinTokens(text: string, isPersonName: boolean): string[] {
  if (text === '') return [];
  const syllables = pinyin(text, {
    type: 'array',
    toneType: 'none',
    v: true,
    surname: isPersonName ? 'head' : 'off',
  });
  return [syllables.join(''), syllables.map(([initial]) => initial).join('')];
}
