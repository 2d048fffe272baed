import type { FavouriteTarget } from './followChanges';
import { getFavouriteScope, isInScope, type MatchScope } from './matchScope';
import { isListingRevealing, isNewsHidden, type SpoilerSettings } from './spoilers';
import type { Match, PushMessage } from './types';

type MatchAlert = {
  type: 'match-start' | 'match-result' | 'match-cancelled';
  match: Match;
  isPlayoff: boolean;
};

export type Alert = MatchAlert | Exclude<PushMessage, { match: Match }>;

export interface Follows {
  listFavourites: () => FavouriteTarget[];
  hasReminder: (matchId: string) => boolean;
}

function includesAlert({ alertLevel = 'all' }: FavouriteTarget, { type, isPlayoff }: MatchAlert): boolean {
  return { all: true, results: type === 'match-result', playoffs: isPlayoff, muted: false }[alertLevel];
}

/** The scope of the favourites whose alert level includes `alert`. */
function getAlertScope(alert: MatchAlert, follows: Follows): MatchScope {
  return getFavouriteScope(follows.listFavourites().filter(favourite => includesAlert(favourite, alert)));
}

export function isAlertFollowed(alert: MatchAlert, follows: Follows): boolean {
  return follows.hasReminder(alert.match.id) || isInScope(alert.match, getAlertScope(alert, follows));
}

/** True when the alert's arrival, whatever its text, would reveal that a followed team is still playing. */
export function isAlertRevealing(settings: SpoilerSettings, alert: Alert, follows: Follows): boolean {
  if (alert.type === 'player-team') return false;
  if (alert.type === 'news') return isNewsHidden(settings, alert.news);
  // A reminder, which every cancellation comes from, is on the match whoever plays it.
  if (alert.type === 'match-cancelled' || follows.hasReminder(alert.match.id)) return false;
  return isListingRevealing(settings, alert.match, getAlertScope(alert, follows));
}
