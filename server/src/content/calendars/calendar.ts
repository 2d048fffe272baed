import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import { addMilliseconds, HOUR_MS } from '../../time.js';
import type { Match } from '../matches/schemas.js';

const GAME_DURATION_MS = HOUR_MS;
const REFRESH_INTERVAL_SECONDS = 60 * 60;
/** SEQUENCE is a 32-bit integer that grows with each revision: here, seconds from this time to `updatedAt`. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

const EVENT_STATUSES: Record<Match['status'], ICalEventStatus> = {
  scheduled: ICalEventStatus.CONFIRMED,
  live: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  postponed: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

/** Some calendar apps ignore STATUS, so the title carries it too. */
const TITLE_PREFIXES: Partial<Record<Match['status'], string>> = {
  postponed: 'Postponed: ',
  cancelled: 'Cancelled: ',
};

/** Neither the text nor the duration depends on the score. */
function createEvent(match: Match): ICalEventData {
  const start = new Date(match.startTime);
  const updatedAt = new Date(match.updatedAt);
  const teams = `${match.teamA?.name ?? 'TBD'} vs ${match.teamB?.name ?? 'TBD'}`;
  const context = [
    `${match.league.code} ${match.splitName}`,
    match.stage,
    match.round,
    `Best of ${match.bestOf}`,
  ];
  return {
    id: `laneside-match-${match.id}`,
    sequence: Math.max(0, Math.floor((updatedAt.getTime() - SEQUENCE_EPOCH_MS) / 1000)),
    stamp: updatedAt,
    start,
    end: addMilliseconds(start, match.bestOf * GAME_DURATION_MS),
    status: EVENT_STATUSES[match.status],
    summary: `${TITLE_PREFIXES[match.status] ?? ''}${teams} (${match.league.code})`,
    description: context.filter(Boolean).join(' · '),
    url: match.twitchChannel && `https://www.twitch.tv/${match.twitchChannel}`,
  };
}

export function renderCalendar(name: string, matches: Match[]): string {
  return ical({
    // ical-generator escapes the text of events, but writes the calendar's name as it is.
    name: `${name.replace(/[\p{Cc}\\]/gu, ' ')} · Laneside`,
    prodId: { company: 'Laneside', product: 'Schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: matches.map(createEvent),
  }).toString();
}
