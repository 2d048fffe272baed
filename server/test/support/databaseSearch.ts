import type { Queryable } from '../../src/db/pool.js';

/** Searches the text form of every row of every table. A `bytea` value has a hexadecimal text form. */
export async function listTablesContaining(db: Queryable, text: string) {
  const { rows: tables } = await db.query<{ name: string }>(
    `select table_name as name
       from information_schema.tables
      where table_type = 'BASE TABLE' and table_schema = 'public'
      order by name`,
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const { rowCount } = await db.query(
      `select from ${name} entry where strpos(entry::text, $1) > 0 or strpos(entry::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount) matchingNames.push(name);
  }
  return matchingNames;
}

export async function countRows(db: Queryable, table: string) {
  const { rowCount } = await db.query(`select from ${table}`);
  return rowCount ?? 0;
}
