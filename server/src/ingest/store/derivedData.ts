import { union } from 'es-toolkit';
import type { Queryable } from '../../db/pool.js';
import { listTeamIds } from '../derivation/matches.js';
import { deriveSplit } from '../derivation/split.js';
import {
  findSplitDescription,
  listOutdatedSplitIds,
  listSplitMatches,
  listSplitStages,
  updateDerivedMatches,
  updateDerivedSplit,
  updateDerivedStages,
  updatePriorRanks,
} from './derivationQueries.js';
import { replaceStandings } from './standingQueries.js';

/** Recomputes a split's formats, tables, bracket links and champion. Returns the ids of the changed matches. */
export async function refreshSplit(db: Queryable, splitId: string): Promise<string[]> {
  const description = await findSplitDescription(db, splitId);
  if (!description) return [];
  const split = deriveSplit({
    ...description,
    stages: await listSplitStages(db, splitId),
    matches: await listSplitMatches(db, splitId),
  });
  await updateDerivedSplit(db, splitId, split);
  const stageMatchIds = await updateDerivedStages(db, split.stages);
  await replaceStandings(db, splitId, split.tables);
  await updatePriorRanks(
    db,
    splitId,
    split.tables.flatMap(table => table.priorRanks),
  );
  return union(stageMatchIds, await updateDerivedMatches(db, split.matches));
}

/** A team's league is that of its latest match in a regular split, promotions and international events aside. */
export async function refreshHomeLeagues(db: Queryable, teamIds: string[]): Promise<void> {
  await db.query(
    `update teams
        set league_id = home.league_id, region = home.region
       from unnest($1::text[]) as affected (id)
       left join lateral (
              select leagues.id as league_id, leagues.region
                from matches
                join stages on stages.id = matches.stage_id
                join splits on splits.id = matches.split_id
                join leagues on leagues.id = matches.league_id
               where (team_a_id = affected.id or team_b_id = affected.id)
                 and stages.kind <> 'other'
                 and splits.is_regular and not splits.is_post_season
                 and leagues.kind = 'regional'
               order by splits.starts_at desc nulls last, splits.id desc
               limit 1) as home on true
      where teams.id = affected.id and teams.league_id is distinct from home.league_id`,
    [teamIds],
  );
}

/**
 * The split under way; else the next one, once it has a match within 14 days; else the last.
 * A split is under way until its end date, or until its last match if that is later.
 */
export async function refreshCurrentSplits(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `update leagues
        set current_split_id = selected.split_id
       from (select id as league_id,
                    (select splits.id
                       from splits,
                            lateral (select min(start_time) as first_match_at, max(start_time) as last_match_at
                                       from matches
                                      where split_id = splits.id) as schedule
                      where splits.league_id = leagues.id
                        and is_regular and (leagues.kind = 'international' or not is_post_season)
                        and (starts_at <= $1 or first_match_at <= $1 + interval '14 days')
                      order by (least(starts_at, first_match_at) <= $1
                                and greatest(ends_at, last_match_at + get_overdue_interval()) >= $1) is true desc,
                               coalesce(starts_at, first_match_at) desc, splits.id desc
                      limit 1) as split_id
               from leagues) as selected
      where leagues.id = selected.league_id and current_split_id is distinct from selected.split_id`,
    [now],
  );
}

/** Derives the splits that a migration or a change of dates has outdated, then selects the current ones. */
export async function refreshOutdatedSplits(db: Queryable, now: Date): Promise<void> {
  for (const splitId of await listOutdatedSplitIds(db)) {
    await refreshSplit(db, splitId);
    await refreshHomeLeagues(db, listTeamIds(await listSplitMatches(db, splitId)));
  }
  await refreshCurrentSplits(db, now);
}
