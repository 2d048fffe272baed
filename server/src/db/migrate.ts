import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Queryable } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function discardMessage(): void {}

/** Applies pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: discardMessage,
  });
  return migrations.map(migration => migration.name);
}

async function listAppliedMigrations(db: Queryable): Promise<string[]> {
  const table = await db.query(`select where to_regclass('schema_migrations') is not null`);
  if (table.rowCount === 0) return [];
  const { rows } = await db.query<{ name: string }>('select name from schema_migrations');
  return rows.map(row => row.name);
}

export async function assertMigrated(db: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(db);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`The database lacks the migrations ${pendingNames.join(', ')}: run "npm run migrate"`);
  }
}
