import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Match } from '../matches/schemas.js';
import type { CalendarMatch } from './queries.js';

const REFRESH_INTERVAL_SECONDS = 60 * 60;
/** SEQUENCE is a 32-bit integer that grows with each revision: here, seconds from this time to the revision. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

/** The states in which a match is not played at its start time. Some calendar apps ignore STATUS, hence the prefix. */
const UNPLAYED_STATES: Partial<
  Record<Match['status'] | 'forfeit', { status: ICalEventStatus; prefix: string }>
> = {
  postponed: { status: ICalEventStatus.TENTATIVE, prefix: 'Postponed: ' },
  cancelled: { status: ICalEventStatus.CANCELLED, prefix: 'Cancelled: ' },
  forfeit: { status: ICalEventStatus.CANCELLED, prefix: 'Forfeit: ' },
};

function formatTeams({ teamA, teamB }: Match): string {
  return `${teamA?.name ?? 'TBD'} vs ${teamB?.name ?? 'TBD'}`;
}

/** Neither the text nor the duration depends on the score. */
export function createEvent(match: Match, endTime: Date, title = formatTeams(match)): ICalEventData {
  const unplayed = UNPLAYED_STATES[match.isForfeit ? 'forfeit' : match.status];
  const context = [
    `${match.league.code} ${match.splitName}`,
    match.stage,
    match.round,
    `Best of ${match.bestOf}`,
  ];
  return {
    id: `laneside-match-${match.id}`,
    start: new Date(match.startTime),
    end: endTime,
    status: unplayed?.status ?? ICalEventStatus.CONFIRMED,
    summary: `${unplayed?.prefix ?? ''}${title} (${match.league.code})`,
    description: context.filter(Boolean).join(' · '),
    url: match.twitchChannel && !unplayed ? `https://www.twitch.tv/${match.twitchChannel}` : null,
  };
}

/** Omits a forfeit, and names the round in place of teams that follow from earlier results. */
export function createSpoilerFreeEvent({
  match,
  spoilerFreeEndTime,
  areTeamsSpoilers,
}: CalendarMatch): ICalEventData {
  const title = areTeamsSpoilers ? (match.round ?? match.stage) : formatTeams(match);
  return createEvent({ ...match, isForfeit: false }, spoilerFreeEndTime, title);
}

export function addRevision(event: ICalEventData, revisedAt: Date): ICalEventData {
  const sequence = Math.floor((revisedAt.getTime() - SEQUENCE_EPOCH_MS) / 1000);
  return { ...event, sequence, stamp: revisedAt };
}

export function renderCalendar(name: string, events: ICalEventData[]): string {
  return ical({
    // ical-generator escapes the text of events, but writes the calendar's name as it is.
    name: `${name.replace(/[\p{Cc}\\]/gu, ' ')} · Laneside`,
    prodId: { company: 'Laneside', product: 'Schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events,
  }).toString();
}
