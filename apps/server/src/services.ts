import type { Pool } from 'pg';
import type { RateLimiter } from './auth/rate-limits.ts';
import type { Config } from './config.ts';
import type { Database } from './database/tables.ts';
import type { CodeSender } from './senders/code-sender.ts';
import type { ShopStore } from './sync/shop-store.ts';

/** What an entry point hands to the routes. */
export interface Services {
  config: Config;
  database: Database;
  /** The pool behind `database`, for prepared statements, which Kysely does not support. */
  pool: Pool;
  shopStore: ShopStore;
  codeSender: CodeSender;
  rateLimiter: RateLimiter;
  getTime: () => number;
}
