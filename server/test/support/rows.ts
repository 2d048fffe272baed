import type { Queryable } from '../../src/db/pool.js';

type Row = Record<string, unknown>;

let lastId = 0;

function generateId(): string {
  lastId += 1;
  return String(900_000 + lastId);
}

/** Keys are column names. An existing row with the same key is kept. */
export async function insertRow(db: Queryable, table: string, row: Row): Promise<void> {
  const columns = Object.keys(row).join(', ');
  await db.query(
    `insert into ${table} (${columns})
     select ${columns} from jsonb_populate_record(null::${table}, $1)
     on conflict do nothing`,
    [JSON.stringify(row)],
  );
}

async function insertRecord(db: Queryable, table: string, defaults: Row, overrides: Row): Promise<string> {
  const row = { id: generateId(), ...defaults, ...overrides };
  await insertRow(db, table, row);
  return row.id;
}

export function insertTeam(db: Queryable, overrides: Row = {}) {
  return insertRecord(db, 'teams', { name: 'Sample Wolves', code: 'WLF', league_id: 'lec' }, overrides);
}

export function insertPlayer(db: Queryable, overrides: Row = {}) {
  return insertRecord(db, 'players', { handle: 'Fenrir', role: 'mid' }, overrides);
}

export function insertSplit(db: Queryable, overrides: Row = {}) {
  const defaults = { league_id: 'lec', name: 'Winter 2027', starts_at: '2027-01-01T00:00:00Z' };
  return insertRecord(db, 'splits', defaults, overrides);
}

export async function insertCurrentSplit(db: Queryable, overrides: Row = {}) {
  const id = await insertSplit(db, overrides);
  await db.query('update leagues set current_split_id = $1 where id = $2', [
    id,
    overrides.league_id ?? 'lec',
  ]);
  return id;
}

export function insertStage(db: Queryable, overrides: Row & { split_id: unknown }) {
  return insertRecord(db, 'stages', { name: 'Regular Season', kind: 'table' }, overrides);
}

/** Also creates the match's split and stage when they are missing. The teams default to TBD. */
export async function insertMatch(db: Queryable, overrides: Row = {}) {
  const { league_id = 'lec', split_id = `${league_id}-split`, stage_id = `${split_id}-stage` } = overrides;
  await insertSplit(db, { id: split_id, league_id });
  await insertStage(db, { id: stage_id, split_id });
  const defaults = {
    league_id,
    split_id,
    stage_id,
    start_time: '2027-01-21T17:00:00Z',
    best_of: 3,
    status: 'scheduled',
    updated_at: '2027-01-20T00:00:00Z',
  };
  return insertRecord(db, 'matches', defaults, overrides);
}

export function insertStandingTable(
  db: Queryable,
  overrides: Row & { split_id: unknown; stage_id: unknown },
) {
  const flags = { is_default: true, is_group: false, is_ranked: true };
  const defaults = { name: 'Regular Season', position: 0, phase_number: 1, ...flags };
  return insertRecord(db, 'standing_tables', defaults, overrides);
}

/** With `split_id` instead of `table_id`, inserts a row of that split's only table, creating it when missing. */
export async function insertStanding(db: Queryable, { split_id, ...row }: Row) {
  const stage_id = `${split_id}-stage`;
  if (split_id) {
    await insertStage(db, { id: stage_id, split_id });
    await insertStandingTable(db, { id: stage_id, split_id, stage_id });
  }
  await insertRow(db, 'standings', { table_id: stage_id, rank: 1, wins: 0, losses: 0, game_diff: 0, ...row });
}

export async function insertNews(
  db: Queryable,
  { teamIds = [], playerIds = [], ...overrides }: Row & { teamIds?: string[]; playerIds?: string[] } = {},
) {
  const published_at = overrides.published_at ?? '2027-01-20T09:00:00Z';
  const defaults = { title: 'Wolves sign a new mid laner', category: 'roster', published_at };
  const news_id = await insertRecord(db, 'news', defaults, overrides);
  for (const team_id of teamIds) await insertRow(db, 'news_teams', { news_id, team_id, published_at });
  for (const player_id of playerIds)
    await insertRow(db, 'news_players', { news_id, player_id, published_at });
  return news_id;
}

/** Inserts one team per id, named after it. */
export async function insertTeams(db: Queryable, ids: string[], overrides: Row = {}) {
  for (const id of ids) await insertTeam(db, { id, name: id, ...overrides });
}

/** A completed best-of-3 that `winnerId`, as team A, won 2–1. */
export function insertResult(db: Queryable, winnerId: string, loserId: string, overrides: Row = {}) {
  const result = { status: 'completed', score_a: 2, score_b: 1, start_time: '2027-01-15T17:00:00Z' };
  return insertMatch(db, { team_a_id: winnerId, team_b_id: loserId, ...result, ...overrides });
}

/** Calls `insert` for each index from 0, one at a time, and returns the ids. */
export async function insertMany(rowCount: number, insert: (index: number) => Promise<string>) {
  const ids: string[] = [];
  for (let index = 0; index < rowCount; index += 1) ids.push(await insert(index));
  return ids;
}
