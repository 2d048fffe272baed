import type { Queryable } from '../../db/pool.js';
import type { PriorRanks } from '../derivation/priorRanks.js';
import type { DerivedSplit, SplitSchedule } from '../derivation/split.js';
import type { SplitMatch } from '../derivation/types.js';

type SplitDescription = Omit<SplitSchedule, 'stages' | 'matches'>;

export async function findSplitDescription(db: Queryable, splitId: string): Promise<SplitDescription | null> {
  const { rows } = await db.query<SplitDescription>(
    `select league_id as "leagueId",
            (select kind = 'international' from leagues where id = league_id) as "isInternational",
            name,
            ends_at as "endsAt",
            (select team_id from split_winners where split_id = $1) as "providerWinnerTeamId",
            array(select team_id
                    from matches, unnest(array[team_a_id, team_b_id]) as team_id
                   where status = 'completed'
                     and split_id = (select previous.id
                                       from splits previous
                                      where previous.league_id = splits.league_id
                                        and previous.is_regular
                                        and previous.starts_at < splits.starts_at
                                      order by previous.starts_at desc
                                      limit 1)
                   group by team_id
                   order by max(start_time) desc, team_id) as "previousSplitTeamIds"
       from splits
      where id = $1`,
    [splitId],
  );
  return rows[0] ?? null;
}

export async function listSplitStages(db: Queryable, splitId: string): Promise<SplitSchedule['stages']> {
  const { rows } = await db.query<SplitSchedule['stages'][number]>(
    'select id, name, ends_at as "endsAt" from stages where split_id = $1',
    [splitId],
  );
  return rows;
}

export async function listSplitMatches(db: Queryable, splitId: string): Promise<SplitMatch[]> {
  const { rows } = await db.query<SplitMatch>(
    `select id, stage_id as "stageId", round, team_a_id as "teamAId", team_b_id as "teamBId", status,
            start_time as "startTime", score_a as "scoreA", score_b as "scoreB",
            is_tiebreaker as "isTiebreaker", sources
       from matches
      where split_id = $1
      order by start_time, id`,
    [splitId],
  );
  return rows;
}

export async function listOutdatedSplitIds(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('select id from splits where is_outdated');
  return rows.map(row => row.id);
}

export async function updateDerivedSplit(db: Queryable, splitId: string, split: DerivedSplit): Promise<void> {
  await db.query(
    `update splits
        set is_post_season = $2, final_winner_team_id = $3, is_outdated = false
      where id = $1 and (is_post_season, final_winner_team_id, is_outdated) is distinct from ($2, $3, false)`,
    [splitId, split.isPostSeason, split.finalWinnerTeamId],
  );
}

/** Returns the ids of the changed stages' matches, whose records include the stage's name. */
export async function updateDerivedStages(db: Queryable, stages: DerivedSplit['stages']): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `with changed as (
            update stages
               set kind = incoming.kind, display_name = incoming.name
              from jsonb_to_recordset($1) as incoming (id text, kind text, name text)
             where stages.id = incoming.id
               and (stages.kind, stages.display_name) is distinct from (incoming.kind, incoming.name)
            returning stages.id)
     select id from matches where stage_id in (select id from changed)`,
    [JSON.stringify(stages)],
  );
  return rows.map(row => row.id);
}

/** Clears the ranks of the split's other matches. */
export async function updatePriorRanks(db: Queryable, splitId: string, ranks: PriorRanks[]): Promise<void> {
  await db.query(
    `update matches
        set prior_rank_a = incoming."rankA", prior_rank_b = incoming."rankB"
       from matches stored
       left join jsonb_to_recordset($2) as incoming ("matchId" text, "rankA" smallint, "rankB" smallint)
              on incoming."matchId" = stored.id
      where stored.split_id = $1 and matches.id = stored.id
        and (stored.prior_rank_a, stored.prior_rank_b) is distinct from (incoming."rankA", incoming."rankB")`,
    [splitId, JSON.stringify(ranks)],
  );
}

/** Returns the ids of the matches that changed. */
export async function updateDerivedMatches(
  db: Queryable,
  matches: DerivedSplit['matches'],
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `update matches
        set previous_match_ids = incoming."previousMatchIds",
            has_seeded_team = incoming."hasSeededTeam",
            seeded_phase_id = incoming."seededPhaseId",
            stakes = incoming.stakes
       from jsonb_to_recordset($1) as incoming (
              id text, "previousMatchIds" text[], "hasSeededTeam" boolean, "seededPhaseId" text, stakes jsonb)
      where matches.id = incoming.id
        and (matches.previous_match_ids, matches.has_seeded_team, matches.seeded_phase_id, matches.stakes)
            is distinct from (incoming."previousMatchIds", incoming."hasSeededTeam", incoming."seededPhaseId", incoming.stakes)
     returning matches.id`,
    [JSON.stringify(matches)],
  );
  return rows.map(row => row.id);
}
