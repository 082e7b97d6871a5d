import { parseMoney, parseQuantity } from '@books/ledger';

export const toFen = (yuan) => parseMoney(String(yuan));

export const toQty = (looseUnits) => parseQuantity(String(looseUnits));
