import { LIMITS } from '@books/ledger';
import type { TimeRange } from '@books/ledger';

/** SQLite reads a negative `limit` as none. */
export const NO_LIMIT = -1;

export const ALL_TIME: TimeRange = { from: 0, to: LIMITS.timestamp };
