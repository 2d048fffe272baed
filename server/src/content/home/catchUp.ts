import type { Queryable } from '../../db/pool.js';
import type { MatchScope } from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';
import type { RecordLoader } from '../recordCache.js';
import type { CatchUpSeries } from './schemas.js';

type SeriesContext = Omit<CatchUpSeries, 'match'> & { matchId: string };

// The window and the order use the start time, because the end time tells the length of a series.
async function listSeriesContexts(db: Queryable, now: Date, scope?: MatchScope): Promise<SeriesContext[]> {
  const { rows } = await db.query<SeriesContext>({
    name: 'list-series-contexts',
    text: `select id as "matchId", prior_rank_a as "rankA", prior_rank_b as "rankB",
                  stakes -> 'loser' ->> 'kind' is not distinct from 'elimination' as "isElimination"
             from matches
            where status = 'completed'
              and start_time > $1::timestamptz - interval '7 days'
              and is_in_scope(matches, $2, $3)
            order by start_time desc, id desc`,
    values: [now, scope?.teamIds, scope?.leagueIds],
  });
  return rows;
}

/** The completed series of the last seven days, newest first. */
export async function listCatchUpSeries(
  db: Queryable,
  loadMatches: RecordLoader<Match>,
  now: Date,
  scope?: MatchScope,
): Promise<CatchUpSeries[]> {
  const contexts = await listSeriesContexts(db, now, scope);
  const matches = await loadMatches(contexts.map(context => context.matchId));
  const matchesById = new Map(matches.map(match => [match.id, match]));
  return contexts.flatMap(({ matchId, ...context }) => {
    const match = matchesById.get(matchId);
    return match ? [{ match, ...context }] : [];
  });
}
