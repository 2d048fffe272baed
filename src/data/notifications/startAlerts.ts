import { isAlertFollowed, type Follows } from '@domain/alertRules';
import type { FollowChange } from '@domain/followChanges';
import { involvesTarget } from '@domain/matchScope';
import type { Match } from '@domain/types';

import type { StartAlert } from '../queries/notifications';
import { isNewerThan } from '../stream/refreshPolicy';

/** An alert keeps its reference when `matches` holds no newer version of its match. */
export function applyNewerMatches(alerts: StartAlert[], matches: Match[]): StartAlert[] {
  return alerts.map(alert => {
    const match = matches.find(copy => copy.id === alert.match.id && isNewerThan(copy, alert.match));
    return match ? { ...alert, match } : alert;
  });
}

/** A cancelled version that is newer than `match`, so that a list from before its deletion does not replace it. */
export function buildDeletedVersion(match: Match): Match {
  return {
    ...match,
    status: 'cancelled',
    updatedAt: new Date(Date.parse(match.updatedAt) + 1).toISOString(),
  };
}

/**
 * The alerts that a change on this device has removed. A list from the server can predate the change even after it
 * is sent, so a key in `previousKeys` remains until its match is followed again.
 */
export function listUnfollowedKeys(
  alerts: StartAlert[],
  previousKeys: string[],
  changes: FollowChange[],
  follows: Follows,
): string[] {
  return alerts
    .filter(
      ({ eventKey, match }) =>
        previousKeys.includes(eventKey) || changes.some(({ target }) => involvesTarget(match, target)),
    )
    .filter(alert => !isAlertFollowed({ ...alert, type: 'match-start' }, follows))
    .map(({ eventKey }) => eventKey);
}
