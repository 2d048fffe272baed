import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { findLeague } from '../leagues/queries.js';
import type { MatchScope } from '../matches/queries.js';
import { findTeam } from '../teams/queries.js';
import { addRevision, createEvent, renderCalendar } from './calendar.js';
import { listCalendarMatches, listRevisionTimes, upsertRevisions } from './queries.js';

const HISTORY_MS = 30 * DAY_MS;
const MAX_EVENT_COUNT = 500;

async function loadCalendar(db: Queryable, name: string, scope: MatchScope, now: Date): Promise<string> {
  const from = addMilliseconds(now, -HISTORY_MS);
  const matches = await listCalendarMatches(db, scope, from, MAX_EVENT_COUNT);
  const eventByMatchId = new Map(matches.map(entry => [entry.match.id, createEvent(entry)]));

  await upsertRevisions(db, Object.fromEntries(eventByMatchId), now);
  const revisionTimes = await listRevisionTimes(db, [...eventByMatchId.keys()]);
  return renderCalendar(
    name,
    [...eventByMatchId].map(([matchId, event]) => addRevision(event, revisionTimes.get(matchId) ?? now)),
  );
}

export async function loadTeamCalendar(db: Queryable, id: string, now: Date): Promise<string> {
  const team = await findTeam(db, id);
  if (!team) throw createNotFoundError('team', id);
  return loadCalendar(db, team.name, { teamIds: [id], leagueIds: [] }, now);
}

export async function loadLeagueCalendar(db: Queryable, id: string, now: Date): Promise<string> {
  const league = await findLeague(db, id);
  if (!league) throw createNotFoundError('league', id);
  return loadCalendar(db, league.name, { teamIds: [], leagueIds: [id] }, now);
}
