import { existsSync } from 'node:fs';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/wellnear';
const ENV_FILE_URL = new URL('../.env', import.meta.url);

if (existsSync(ENV_FILE_URL)) {
  process.loadEnvFile(ENV_FILE_URL);
}

export const devDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** Returns the URL of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no connection';
    console.error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL in server/.env.`,
    );
    process.exit(1);
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns whether it created the database. */
export async function createDatabaseIfAbsent(
  name: string,
  template = 'template0',
): Promise<boolean> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
    );
  }
  return rowCount === 0;
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
