import pg from 'pg';
import type { Queryable } from '../../db/pool.js';

// Each function writes many rows in one statement and leaves equal rows untouched: it takes no row lock and
// creates no row version for them. All rows of a call have the same keys, which name columns in camel case.

function toColumnName(key: string): string {
  return key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function listColumns(keys: string[], tableAlias?: string): string {
  const prefix = tableAlias ? `${tableAlias}.` : '';
  return keys.map(key => prefix + pg.escapeIdentifier(toColumnName(key))).join(', ');
}

function serializeRows(rows: object[]): string {
  return JSON.stringify(
    rows.map(row =>
      Object.fromEntries(Object.entries(row).map(([key, value]) => [toColumnName(key), value])),
    ),
  );
}

/** The rows in $1 that are new or differ. The correlated subquery costs one index lookup a row. */
function buildChangedRowsQuery(table: string, keys: string[], primaryKey: string[]): string {
  return `select ${listColumns(keys)}
            from jsonb_populate_recordset(null::${table}, $1) as incoming
           where (select (${listColumns(keys, 'stored')}) is not distinct from (${listColumns(keys, 'incoming')})
                    from ${table} as stored
                   where (${listColumns(primaryKey, 'stored')}) = (${listColumns(primaryKey, 'incoming')})) is not true`;
}

/** Returns the first primary key value of each row that was inserted or updated. */
export async function upsertRows(
  db: Queryable,
  table: string,
  rows: object[],
  primaryKey = ['id'],
): Promise<string[]> {
  if (!rows[0]) return [];
  const keys = Object.keys(rows[0]);
  const result = await db.query<{ id: string }>(
    `insert into ${table} (${listColumns(keys)})
     ${buildChangedRowsQuery(table, keys, primaryKey)}
     on conflict (${listColumns(primaryKey)}) do update set (${listColumns(keys)}) = row(${listColumns(keys, 'excluded')})
     returning ${listColumns(primaryKey.slice(0, 1))} as id`,
    [serializeRows(rows)],
  );
  return result.rows.map(row => row.id);
}

/** Ignores unknown ids, and returns the ids of the rows that changed. */
export async function updateRows<Row extends { id: string }>(
  db: Queryable,
  table: string,
  rows: Row[],
): Promise<string[]> {
  if (!rows[0]) return [];
  const keys = Object.keys(rows[0]);
  const result = await db.query<{ id: string }>(
    `update ${table}
        set (${listColumns(keys)}) = row(${listColumns(keys, 'changed')})
       from (${buildChangedRowsQuery(table, keys, ['id'])}) as changed
      where ${table}.id = changed.id and ${table}.id = any($2)
     returning ${table}.id`,
    [serializeRows(rows), rows.map(row => row.id)],
  );
  return result.rows.map(row => row.id);
}

export async function insertMissingRows(db: Queryable, table: string, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = listColumns(Object.keys(rows[0]));
  await db.query(
    `insert into ${table} (${columns})
     select ${columns}
       from jsonb_populate_recordset(null::${table}, $1)
     on conflict do nothing`,
    [serializeRows(rows)],
  );
}

/** Makes `rows` the only rows of the parents in `parentIds`. The primary key is the parent's id and the child's. */
export async function replaceChildRows(
  db: Queryable,
  table: string,
  primaryKey: [parentKey: string, childKey: string],
  parentIds: string[],
  rows: object[],
): Promise<void> {
  await db.query(
    `delete from ${table}
      where ${listColumns([primaryKey[0]])} = any($2)
        and (${listColumns(primaryKey)}) not in (
              select ${listColumns(primaryKey)} from jsonb_populate_recordset(null::${table}, $1))`,
    [serializeRows(rows), parentIds],
  );
  await upsertRows(db, table, rows, primaryKey);
}
