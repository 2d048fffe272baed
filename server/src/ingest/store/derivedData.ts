import type { Queryable } from '../../db/pool.js';
import { derivePreviousMatchIds, type KnockoutMatch } from '../derivation/previousMatches.js';
import { computeStandings, type TableMatch } from '../derivation/standings.js';
import type { StageKind } from '../records.js';
import { replaceSplitStandings, replaceStageStandings } from './standingQueries.js';

interface Stage {
  id: string;
  kind: StageKind;
}

type SplitMatch = TableMatch & KnockoutMatch & { stageId: string; previousMatchIds: string[] };

async function listStages(db: Queryable, splitId: string): Promise<Stage[]> {
  const { rows } = await db.query<Stage>('select id, kind from stages where split_id = $1', [splitId]);
  return rows;
}

async function listSplitMatches(db: Queryable, splitId: string): Promise<SplitMatch[]> {
  const { rows } = await db.query<SplitMatch>(
    `select id, stage_id as "stageId", team_a_id as "teamAId", team_b_id as "teamBId", status,
            score_a as "scoreA", score_b as "scoreB", is_tiebreaker as "isTiebreaker",
            sources, previous_match_ids as "previousMatchIds"
       from matches
      where split_id = $1
      order by start_time, id`,
    [splitId],
  );
  return rows;
}

async function storeStandings(
  db: Queryable,
  splitId: string,
  stages: Stage[],
  matches: SplitMatch[],
): Promise<void> {
  const tableStageIds = stages
    .filter(({ kind }) => kind === 'table' || kind === 'swiss')
    .map(stage => stage.id);
  const tableMatches = matches.filter(match => tableStageIds.includes(match.stageId));
  await replaceSplitStandings(db, splitId, computeStandings(tableMatches));
  for (const stage of stages) {
    const stageMatches = tableMatches.filter(match => match.stageId === stage.id);
    await replaceStageStandings(db, stage.id, computeStandings(stageMatches));
  }
}

/** Returns the ids of the matches that changed. */
async function updatePreviousMatchIds(
  db: Queryable,
  matches: Pick<SplitMatch, 'id' | 'previousMatchIds'>[],
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `update matches
        set previous_match_ids = incoming."previousMatchIds"
       from jsonb_to_recordset($1) as incoming (id text, "previousMatchIds" text[])
      where matches.id = incoming.id and matches.previous_match_ids <> incoming."previousMatchIds"
     returning matches.id`,
    [JSON.stringify(matches)],
  );
  return rows.map(row => row.id);
}

async function storePreviousMatchIds(
  db: Queryable,
  stages: Stage[],
  matches: SplitMatch[],
): Promise<string[]> {
  const previousIdsByMatchId = new Map(
    stages
      .filter(stage => stage.kind === 'knockout')
      .flatMap(stage => [...derivePreviousMatchIds(matches.filter(match => match.stageId === stage.id))]),
  );
  const rows = matches
    .filter(match => previousIdsByMatchId.has(match.id) || match.previousMatchIds.length > 0)
    .map(({ id }) => ({ id, previousMatchIds: previousIdsByMatchId.get(id) ?? [] }));
  return updatePreviousMatchIds(db, rows);
}

/** Recomputes a split's standings and bracket links, and returns the ids of the matches that this changed. */
export async function refreshSplit(db: Queryable, splitId: string): Promise<string[]> {
  const stages = await listStages(db, splitId);
  const matches = await listSplitMatches(db, splitId);
  await storeStandings(db, splitId, stages, matches);
  return storePreviousMatchIds(db, stages, matches);
}

/** A team's league is that of the latest regular split in whose table it appears, international events aside. */
export async function refreshHomeLeagues(db: Queryable, teamIds: string[]): Promise<void> {
  // The inner limit keeps a primary key lookup, where a join would scan splits once per team.
  await db.query(
    `update teams
        set league_id = home.league_id, region = home.region
       from unnest($1::text[]) as affected (id)
       left join lateral (
              select leagues.id as league_id, leagues.region
                from standings
               cross join lateral (select * from splits where id = standings.split_id limit 1) as splits
                join leagues on leagues.id = splits.league_id
               where standings.team_id = affected.id and splits.is_regular and leagues.kind = 'regional'
               order by splits.starts_at desc nulls last, splits.id desc
               limit 1) as home on true
      where teams.id = affected.id and teams.league_id is distinct from home.league_id`,
    [teamIds],
  );
}

/** The last regular split stays current until the next one begins. */
export async function refreshCurrentSplits(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `update leagues
        set current_split_id = latest.split_id
       from (select id as league_id,
                    (select splits.id
                       from splits
                      where splits.league_id = leagues.id and is_regular and starts_at <= $1
                      order by starts_at desc, splits.id desc
                      limit 1) as split_id
               from leagues) as latest
      where leagues.id = latest.league_id and current_split_id is distinct from latest.split_id`,
    [now],
  );
}
