import type { TFunction } from 'i18next';

import {
  includesLeagues,
  INTERNATIONAL_LEAGUE_IDS,
  REGIONAL_LEAGUE_IDS,
  toggleLeagues,
} from '@domain/leagues';
import { type LeagueGroup, listLeagueGroups } from '@ui/shared/directory/leagueGroups';

/** The protected leagues, or null for all of them. */
type Selection = string[] | null;

const ALL_LEAGUE_IDS = [...REGIONAL_LEAGUE_IDS, ...INTERNATIONAL_LEAGUE_IDS];

export function isGroupSelected(selection: Selection, group: LeagueGroup): boolean {
  return selection === null || includesLeagues(selection, group.leagueIds);
}

export function toggleGroup(selection: Selection, group: LeagueGroup): Selection {
  const leagueIds = toggleLeagues(selection ?? ALL_LEAGUE_IDS, group.leagueIds);
  return leagueIds.length === ALL_LEAGUE_IDS.length ? null : leagueIds;
}

export function describeSelection(t: TFunction, selection: Selection): string {
  if (selection === null) return t('account.spoilers.all');
  const groups = listLeagueGroups(t);
  const selected = groups.filter(group => isGroupSelected(selection, group));
  if (selected.length === 0) return t('account.spoilers.none');
  if (selected.length <= 2) return selected.map(group => group.label).join(', ');
  return t('account.spoilers.some', { selected: selected.length, total: groups.length });
}
