import { useState } from 'react';

import { useLeague } from '@data/queries/leagues';
import type { Resource } from '@data/queries/resource';
import type { LeagueDetail, Split } from '@domain/types';
import type { StackRoutes } from '@ui/shared/navigation/routes';

const LEAGUE_TABS = ['standings', 'results', 'upcoming', 'playoffs', 'statistics'] as const;
export type LeagueTab = (typeof LEAGUE_TABS)[number];

type LeagueScreenState = {
  resource: Resource<LeagueDetail>;
  /** Stays defined while another split loads or fails, so that the header and its picker remain. */
  league: LeagueDetail | undefined;
  split: Split | undefined;
  selectSplit: (splitId: string) => void;
  tabs: LeagueTab[];
  tab: LeagueTab;
  selectTab: (tab: LeagueTab) => void;
};

export function useLeagueScreen({
  leagueId,
  splitId: linkedSplitId,
  tab: linkedTab,
}: StackRoutes['League']): LeagueScreenState {
  const [selection, setSelection] = useState<{ splitId: string; league: LeagueDetail | undefined }>();
  const [selectedTab, selectTab] = useState<LeagueTab>();
  const resource = useLeague(leagueId, selection?.splitId ?? linkedSplitId);

  const league = resource.data ?? selection?.league;
  const splitId = resource.data?.split?.id ?? selection?.splitId;
  const isKnockoutOnly = league?.standings.length === 0 && league.brackets.length > 0;
  const tabs = LEAGUE_TABS.filter(tab => tab !== 'statistics' || league?.statistics);
  return {
    resource,
    league,
    split: league?.splits.find(split => split.id === splitId),
    selectSplit: selectedId => setSelection({ splitId: selectedId, league }),
    tabs,
    tab: tabs.find(tab => tab === (selectedTab ?? linkedTab)) ?? (isKnockoutOnly ? 'playoffs' : 'standings'),
    selectTab,
  };
}
