import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MISSING_DATABASE_CODE = '3D000';
const EXAMPLE_URL = 'postgres://postgres@127.0.0.1:5432/laneside';

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() ?? '';
  if (/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(databaseUrl) && URL.canParse(databaseUrl)) return databaseUrl;
  const problem = databaseUrl ? 'is not a PostgreSQL URL with a database name' : 'is not set';
  throw new Error(`DATABASE_URL ${problem}. Set it like this: export DATABASE_URL=${EXAMPLE_URL}`);
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const name = pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)));
  await runStatement(databaseUrl, 'select')
    .catch((error: pg.DatabaseError) => {
      if (error.code !== MISSING_DATABASE_CODE) throw error;
      return runStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `create database ${name} template template0 encoding 'UTF8'`,
      );
    })
    .catch((error: pg.DatabaseError) => {
      const reason = error.message || error.code;
      throw new Error(
        `Cannot use database ${name} on ${host} (${reason}). Start PostgreSQL or correct DATABASE_URL.`,
      );
    });
}
