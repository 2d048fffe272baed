import { randomBytes } from 'node:crypto';
import pg from 'pg';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

async function runAdminStatement(statement: string): Promise<void> {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) {
    throw new Error(
      'Missing DATABASE_URL: expected a PostgreSQL server on which the role may create databases',
    );
  }
  // The database that DATABASE_URL names is never opened and need not exist.
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.pathname = `/${name}`;
  return url.href;
}

/** Creates a uniquely named database on the DATABASE_URL server. `options` are those of `create database`. */
export async function createTemporaryDatabase(
  options = `template template0 encoding 'UTF8'`,
): Promise<TemporaryDatabase> {
  const name = `laneside_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`create database ${name} ${options}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database if exists ${name} with (force)`),
  };
}
