import { selectValues, type Queryable } from '../../src/db/pool.js';

/** Searches the text form of every row of every table, the job queue's included. */
export async function listTablesContaining(db: Queryable, text: string) {
  const tables = await selectValues<string>(
    db,
    `select format('%I.%I', table_schema, table_name)
       from information_schema.tables
      where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
      order by 1`,
  );
  const matchingTables = [];
  for (const table of tables) {
    const { rowCount } = await db.query(`select from ${table} entry where strpos(entry::text, $1) > 0`, [
      text,
    ]);
    if (rowCount) matchingTables.push(table.replace('public.', ''));
  }
  return matchingTables;
}

export async function countRows(db: Queryable, table: string) {
  const [count] = await selectValues<number>(db, `select count(*)::integer from ${table}`);
  return count;
}
