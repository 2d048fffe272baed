import { isEqual, uniqBy } from 'es-toolkit';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../time.js';
import { ProviderStatusError } from '../provider/client.js';
import { ReservedQuotaError } from '../provider/quota.js';
import { championSchema } from '../provider/schemas.js';
import type { JobResult } from '../../jobs/runner.js';
import { withContentTransaction } from '../store/transaction.js';
import { parseRecords, type SyncContext } from '../sync/context.js';
import { listUnknownVersionIds } from './championQueries.js';
import {
  mapChampionVersion,
  mapStatistics,
  type ChampionVersionRecord,
  type StatisticsBundle,
} from './mapping.js';
import { listDueMatches, recordRead, type DueMatch } from './readQueries.js';
import { gameStatisticsSchema, type ProviderGameStatistics } from './schemas.js';
import { storeStatistics } from './store.js';

const BATCH_SIZE = 10;
const CORRECTION_PERIOD_MS = 7 * DAY_MS;
const MIN_CHECK_DELAY_MS = HOUR_MS;
const FAILURE_DELAY_MS = 10 * MINUTE_MS;

function hasStatus(error: unknown, status: number): boolean {
  return (
    error instanceof Error && error.cause instanceof ProviderStatusError && error.cause.status === status
  );
}

/** A correction need not change the match, so a recent match is read again each time that its age doubles. */
function getNextReadTime(match: DueMatch, now: Date): Date | null {
  const ageMs = now.getTime() - match.startTime.getTime();
  return ageMs < CORRECTION_PERIOD_MS ? addMilliseconds(now, Math.max(ageMs, MIN_CHECK_DELAY_MS)) : null;
}

async function fetchCompleteGames(context: SyncContext, match: DueMatch): Promise<ProviderGameStatistics[]> {
  const records = await context.client
    .listRecords(`/lol/matches/${match.id}/games`)
    .catch((error: unknown) => {
      if (hasStatus(error, 404)) return [];
      throw error;
    });
  const games = parseRecords(context, 'game', gameStatisticsSchema, records).filter(
    game => game.complete && game.teams.length > 0,
  );
  return uniqBy(games, game => game.position).filter(game => {
    const teamIds = game.teams.map(totals => totals.team.id);
    if (isEqual(teamIds.toSorted(), match.teamIds.toSorted())) return true;
    context.reportSkippedRecord(
      `game ${game.position} of match ${match.id}`,
      `teams ${teamIds.join(', ')}: expected ${match.teamIds.join(', ')}`,
    );
    return false;
  });
}

/** A pick comes with its champion, but a ban is only an id. */
async function fetchBannedChampions(
  context: SyncContext,
  bundle: StatisticsBundle,
): Promise<ChampionVersionRecord[]> {
  const pickedIds = new Set(bundle.championVersions.map(version => version.id));
  const bannedIds = bundle.gameTeams.flatMap(team => team.banVersionIds).filter(id => !pickedIds.has(id));
  const unknownIds = await listUnknownVersionIds(context.pool, bannedIds);
  if (unknownIds.length === 0) return [];

  const records = await context.client.listRecords('/lol/champions', {
    'filter[videogame_version]': 'all',
    'filter[id]': unknownIds.join(','),
  });
  return parseRecords(context, 'champion', championSchema, records).map(mapChampionVersion);
}

async function syncMatchStatistics(context: SyncContext, match: DueMatch): Promise<void> {
  const bundle = mapStatistics(await fetchCompleteGames(context, match));
  const championVersions = [...bundle.championVersions, ...(await fetchBannedChampions(context, bundle))];
  await withContentTransaction(context.pool, db =>
    storeStatistics(db, match.id, { ...bundle, championVersions }),
  );
  await recordRead(context.pool, match, getNextReadTime(match, context.clock.now()));
}

/** Each run of the returned function reads one batch of matches, and asks for the next at once while more are due. */
export function createStatisticsSync(): (context: SyncContext) => Promise<JobResult> {
  let nextPlanCheckAt = new Date(0);

  return async context => {
    const { pool, clock, intervals, logger } = context;
    const idleResult = { nextDelayMs: intervals.statisticsMs };
    if (clock.now() < nextPlanCheckAt) return idleResult;

    const matches = await listDueMatches(pool, clock.now(), BATCH_SIZE);
    for (const match of matches) {
      try {
        await syncMatchStatistics(context, match);
      } catch (error) {
        // The free plan's quota is often too low for this job, which is not a failure.
        if (error instanceof Error && error.cause instanceof ReservedQuotaError) return idleResult;
        if (hasStatus(error, 403)) {
          nextPlanCheckAt = addMilliseconds(clock.now(), intervals.planCheckMs);
          logger.info({ nextPlanCheckAt }, 'The plan of FEED_TOKEN does not include game statistics');
          return idleResult;
        }
        // A match that always fails must not block the older ones.
        if (!context.signal.aborted)
          await recordRead(pool, match, addMilliseconds(clock.now(), FAILURE_DELAY_MS));
        throw error;
      }
    }
    return matches.length === BATCH_SIZE ? { nextDelayMs: 0 } : idleResult;
  };
}
