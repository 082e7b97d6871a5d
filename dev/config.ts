import { readConfig } from '@books/server/config';
import type { Config } from '@books/server/config';
import { createDatabase } from './databases.ts';

/** Creates the development database if needed, and returns settings that point to it. */
export async function prepareDevelopmentConfig(): Promise<Config> {
  return readConfig({
    AUTH_SECRET: 'development-only-secret',
    HOST: 'localhost',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await createDatabase('farm_books_dev'),
  });
}
