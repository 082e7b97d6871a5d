import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import { mapValues } from 'es-toolkit';
import { StartupError } from '../startup-error.ts';
import { ACCOUNTS_SQL } from './migrations/001-accounts.ts';
import { CATALOG_SQL } from './migrations/002-catalog.ts';
import { DOCUMENTS_SQL } from './migrations/003-documents.ts';
import { DERIVED_SQL } from './migrations/004-derived.ts';
import type { Database } from './tables.ts';

/** A released migration is never edited. Append a new one. */
const MIGRATIONS = {
  '001-accounts': ACCOUNTS_SQL,
  '002-catalog': CATALOG_SQL,
  '003-documents': DOCUMENTS_SQL,
  '004-derived': DERIVED_SQL,
};

/** Kysely runs all migrations in one transaction under an advisory lock, so processes may race. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = mapValues(MIGRATIONS, (statements) => ({
    async up(transaction: Database) {
      await sql.raw(statements).execute(transaction);
    },
  }));
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new StartupError(
      `Cannot migrate the database (${String(error)}). Use a DATABASE_URL whose user owns the database, and a release no older than the data.`,
    );
  }
}
