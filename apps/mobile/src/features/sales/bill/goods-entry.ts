import { normalizeDigits } from '@books/ledger';

/** A digit after the asterisk makes the text a spec, such as `20*500ml`. */
const PACK_COUNT_PATTERN = /^(?<packs>[1-9]\d{0,3})\*(?!\d)(?<search>.*)$/;

/** Parses the till's search field. As on a cash register, `12*fhf` means 12 packs of `fhf`. */
export function parseGoodsEntry(text: string): { search: string; packCount: number } {
  const { packs = '1', search = text } =
    PACK_COUNT_PATTERN.exec(normalizeDigits(text))?.groups ?? {};
  return { search: search.trim(), packCount: Number(packs) };
}
