import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { selectValues, type Queryable } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';

function discardMessage(): void {}

/** Applies pending migrations, the job queue's included, and returns the names of the project's own. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardMessage) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: discardMessage,
  });
  return migrations.map(migration => migration.name);
}

export async function assertMigrated(db: Queryable): Promise<void> {
  const [hasTable] = await selectValues<boolean>(db, 'select to_regclass($1) is not null', [
    MIGRATIONS_TABLE,
  ]);
  const appliedNames = hasTable ? await selectValues<string>(db, `select name from ${MIGRATIONS_TABLE}`) : [];
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`The database lacks the migrations ${pendingNames.join(', ')}: run "npm run migrate"`);
  }
}
