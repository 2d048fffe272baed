import type { Queryable } from '../../db/pool.js';

/** Live matches of any date, and scheduled matches that start between `from` and `to`. */
export async function listActiveMatchIds(db: Queryable, from: Date, to: Date): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select id from matches where status = 'live'
     union all
     select id from matches where status = 'scheduled' and start_time between $1 and $2`,
    [from, to],
  );
  return rows.map(row => row.id);
}

export async function listSplitMatchIds(db: Queryable, splitId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('select id from matches where split_id = $1', [splitId]);
  return rows.map(row => row.id);
}

export async function listBracketStageIds(db: Queryable, splitId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select id from stages where split_id = $1 and (kind = 'knockout' or has_bracket) order by id`,
    [splitId],
  );
  return rows.map(row => row.id);
}

/** Current splits come first, then the newest. */
export async function listPendingSplitIds(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select splits.id
       from splits
       left join leagues on leagues.current_split_id = splits.id
      where not is_backfilled
      order by leagues.position nulls last, starts_at desc`,
  );
  return rows.map(row => row.id);
}

/** Each regional league's current split, and every split that has not ended or has unplayed matches. */
export async function listOpenSplitIds(db: Queryable, now: Date): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select splits.id
       from splits
       join leagues on leagues.id = splits.league_id
      where (splits.id = leagues.current_split_id and (leagues.kind = 'regional' or ends_at is null))
         or coalesce(ends_at, starts_at) > $1
         or splits.id in (select split_id from matches where status in ('scheduled', 'live'))
      order by leagues.position, starts_at`,
    [now],
  );
  return rows.map(row => row.id);
}

/** The matches of the backfilled splits that are not in `openSplitIds`. */
export async function listClosedMatchIds(db: Queryable, openSplitIds: string[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select matches.id
       from matches
       join splits on splits.id = matches.split_id
      where is_backfilled and splits.id <> all($1)
      order by matches.id`,
    [openSplitIds],
  );
  return rows.map(row => row.id);
}

/** A split's groups can follow from the previous split, and splits are backfilled newest first. */
export async function markLaterSplitsOutdated(db: Queryable, splitId: string): Promise<void> {
  await db.query(
    `update splits
        set is_outdated = true
       from splits earlier
      where earlier.id = $1 and splits.league_id = earlier.league_id and splits.starts_at > earlier.starts_at`,
    [splitId],
  );
}

export async function markSplitBackfilled(db: Queryable, splitId: string): Promise<void> {
  await db.query('update splits set is_backfilled = true where id = $1 and not is_backfilled', [splitId]);
}

/** Ordered by the start of each team's latest split, oldest first. */
export async function listTeamIdsByRecency(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select teams.id
       from teams
       left join standing_rows on standing_rows.team_id = teams.id
       left join splits on splits.id = standing_rows.split_id
      group by teams.id
      order by max(splits.starts_at) nulls first, teams.id`,
  );
  return rows.map(row => row.id);
}
