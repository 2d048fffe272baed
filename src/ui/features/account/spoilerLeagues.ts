import type { TFunction } from 'i18next';

import { getLeagueCode, INTERNATIONAL_LEAGUE_IDS, REGIONAL_LEAGUE_IDS } from '@domain/leagues';

/** The protected leagues, or null for all of them. */
type Selection = string[] | null;

export type LeagueGroup = { label: string; leagueIds: readonly string[] };

const ALL_LEAGUE_IDS = [...REGIONAL_LEAGUE_IDS, ...INTERNATIONAL_LEAGUE_IDS];

/** Each regional league is one choice, and the international events together are another. */
export function listLeagueGroups(t: TFunction): LeagueGroup[] {
  return [
    ...REGIONAL_LEAGUE_IDS.map(id => ({ label: getLeagueCode(id), leagueIds: [id] })),
    { label: t('common.international'), leagueIds: INTERNATIONAL_LEAGUE_IDS },
  ];
}

export function isGroupSelected(selection: Selection, group: LeagueGroup): boolean {
  return selection === null || group.leagueIds.every(id => selection.includes(id));
}

export function toggleGroup(selection: Selection, group: LeagueGroup): Selection {
  const others = (selection ?? ALL_LEAGUE_IDS).filter(id => !group.leagueIds.includes(id));
  const leagueIds = isGroupSelected(selection, group) ? others : [...others, ...group.leagueIds];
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
