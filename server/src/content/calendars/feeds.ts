import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { findLeague } from '../leagues/queries.js';
import type { MatchScope } from '../matches/queries.js';
import { findTeam } from '../teams/queries.js';
import { addRevision, createEvent, createSpoilerFreeEvent, renderCalendar } from './calendar.js';
import { listCalendarMatches, listRevisionTimes, upsertRevisions } from './queries.js';

const HISTORY_MS = 30 * DAY_MS;
const MAX_EVENT_COUNT = 500;

async function loadCalendar(
  db: Queryable,
  name: string,
  scope: MatchScope,
  hidesSpoilers: boolean,
  now: Date,
): Promise<string> {
  const from = addMilliseconds(now, -HISTORY_MS);
  const matches = await listCalendarMatches(db, scope, from, MAX_EVENT_COUNT);
  // In a team's feed, the event's presence would reveal that the team advanced.
  const omitsSpoilers = hidesSpoilers && scope.teamIds.length > 0;
  // Both variants share one revision, so that requests for one do not revise the other.
  const variantsByMatchId = new Map(
    matches
      .filter(entry => !(omitsSpoilers && entry.areTeamsSpoilers))
      .map(entry => [
        entry.match.id,
        {
          completeEvent: createEvent(entry.match, entry.endTime),
          spoilerFreeEvent: createSpoilerFreeEvent(entry),
        },
      ]),
  );

  await upsertRevisions(db, Object.fromEntries(variantsByMatchId), now);
  const revisionTimes = await listRevisionTimes(db, [...variantsByMatchId.keys()]);
  return renderCalendar(
    name,
    [...variantsByMatchId].map(([matchId, { completeEvent, spoilerFreeEvent }]) =>
      addRevision(hidesSpoilers ? spoilerFreeEvent : completeEvent, revisionTimes.get(matchId) ?? now),
    ),
  );
}

export async function loadTeamCalendar(
  db: Queryable,
  id: string,
  hidesSpoilers: boolean,
  now: Date,
): Promise<string> {
  const team = await findTeam(db, id);
  if (!team) throw createNotFoundError('team', id);
  return loadCalendar(db, team.name, { teamIds: [id], leagueIds: [] }, hidesSpoilers, now);
}

export async function loadLeagueCalendar(
  db: Queryable,
  id: string,
  hidesSpoilers: boolean,
  now: Date,
): Promise<string> {
  const league = await findLeague(db, id);
  if (!league) throw createNotFoundError('league', id);
  return loadCalendar(db, league.name, { teamIds: [], leagueIds: [id] }, hidesSpoilers, now);
}
