import type { TFunction } from 'i18next';

import { getLeagueCode } from '@domain/leagues';
import type { PlayerWithTeam, Team } from '@domain/types';

import { joinDetails } from '../i18n/joinDetails';

/** "WLF · LEC". */
export function getTeamSubtitle({ code, leagueId }: Team): string {
  return joinDetails(code, leagueId && getLeagueCode(leagueId));
}

/** "Mid · Sample Wolves". */
export function getPlayerSubtitle(t: TFunction, { role, team }: PlayerWithTeam): string {
  return joinDetails(role && t(`common.role.${role}`), team?.name ?? t('common.freeAgent'));
}
