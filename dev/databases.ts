import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { connectDatabase } from '@books/server/database/connection';
import { StartupError } from '@books/server/startup-error';
import { DatabaseError, escapeIdentifier } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE = '42P04';

/** Returns DATABASE_URL, or else the local server as `psql` would reach it. */
function getPostgresUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL(`postgresql://${encodeURIComponent(userInfo().username)}@localhost/postgres`);
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

/** Creates the database `name` on that server unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  await runAdminStatement(
    `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
  ).catch((error: unknown) => {
    if (!(error instanceof DatabaseError)) throw error;
    if (error.code === DUPLICATE_DATABASE) return;
    throw new StartupError(
      `Cannot create database ${name} (${error.message}). Set DATABASE_URL to a user with CREATEDB.`,
    );
  });
  const url = new URL(getPostgresUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return runAdminStatement(`drop database if exists ${escapeIdentifier(name)}`);
}

async function runAdminStatement(statement: string): Promise<void> {
  const { pool } = await connectDatabase(getPostgresUrl());
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}
