import type { Match, PushMessage, ScheduledAlert } from '@domain/types';

import { buildMatch, getTimeFromNow } from './builders';

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    type: 'match-start',
    eventKey: 'match-start:match-1',
    match: buildMatch(),
    isPlayoff: false,
    isCorrection: false,
    createdAt: getTimeFromNow(0),
    expiresAt: getTimeFromNow(60),
    ...overrides,
  };
}

/** The alert of `match` at the default lead time. */
export function buildScheduledAlert(match: Match = buildMatch()): ScheduledAlert {
  const fireAt = new Date(Date.parse(match.startTime) - 15 * 60_000).toISOString();
  return { eventKey: `match-start:${match.id}`, fireAt, match, isPlayoff: false };
}
