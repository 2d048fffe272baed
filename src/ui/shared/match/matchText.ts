import type { TFunction } from 'i18next';

import {
  getCurrentGameNumber,
  getStartTime,
  isBetweenGames,
  PHASE_TRAITS,
  type MatchPhase,
} from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';
import type { Match, Team } from '@domain/types';

import { joinDetails } from '../i18n/joinDetails';
import { translateStageName } from '../i18n/stageName';
import type { TimeFormatter } from '../time/timeFormatter';

/** Returns the team's name or code, or the word for a team that is undecided or hidden. */
export function getTeamText(
  t: TFunction,
  match: ShownMatch,
  team: Team | null,
  field: 'name' | 'code',
): string {
  return team?.[field] ?? t(match.areTeamsHidden ? 'common.spoilers.hiddenTeam' : 'common.match.tbd');
}

export function getMatchTitle(t: TFunction, match: ShownMatch, field: 'name' | 'code' = 'name'): string {
  return t('common.match.versus', {
    teamA: getTeamText(t, match, match.teamA, field),
    teamB: getTeamText(t, match, match.teamB, field),
  });
}

/** "Regular Season · Week 3". `round` is null where the text covers several rounds. */
export function describeStage(t: TFunction, stage: string, round: string | null): string {
  return joinDetails(translateStageName(t, stage), round !== stage && round && translateStageName(t, round));
}

/** "Game 2" or "Between games", for a live series whose score is shown. */
export function getLiveGameName(t: TFunction, match: Match): string {
  if (isBetweenGames(match)) return t('games.betweenGames');
  return t('common.match.game', { number: getCurrentGameNumber(match) });
}

/** The start time, with a tilde when it is an estimate. */
export function formatStartTime(formatter: TimeFormatter, match: Match, phase: MatchPhase): string {
  return `${phase === 'upNext' ? '~' : ''}${formatter.formatTime(getStartTime(match))}`;
}

function describeProgress(
  t: TFunction,
  formatter: TimeFormatter,
  match: ShownMatch,
  phase: MatchPhase,
): string | null {
  if (match.isScoreHidden) return t('common.spoilers.hiddenScore');
  if (PHASE_TRAITS[phase].hasScore) {
    return t('common.match.spokenScore', { scoreA: match.scoreA, scoreB: match.scoreB });
  }
  if (!PHASE_TRAITS[phase].hasStartTime) return null;
  if (phase !== 'upNext') return formatter.formatDayAndTime(match.startTime);
  return t('common.match.estimatedTime', { time: formatter.formatTime(match.startTime) });
}

/** The one sentence that a screen reader says for a match. */
export function describeMatch(
  t: TFunction,
  formatter: TimeFormatter,
  match: ShownMatch,
  phase: MatchPhase,
): string {
  return [
    getMatchTitle(t, match),
    match.league.code,
    t(`common.phase.${phase}`),
    describeProgress(t, formatter, match, phase),
    match.isScoreDelayed && t('match.scoreDelayed'),
  ]
    .filter(Boolean)
    .join(', ');
}
