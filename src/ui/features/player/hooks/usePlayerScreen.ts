import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayer } from '@data/queries/players';
import { joinRefresh, type Resource } from '@data/queries/resource';
import { getTeamScope } from '@domain/matchScope';
import type { Match, PlayerDetail, PlayerStatistics } from '@domain/types';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useLanguage } from '@ui/shared/i18n/useLanguage';
import { useMatchListing } from '@ui/shared/spoilers/useSpoilers';
import type { SplitChoice } from '@ui/shared/statistics/ProfileStatistics';

import { getCountryName } from '../countryName';

const MATCH_COUNT = 5;

type PlayerScreenState = {
  resource: Resource<PlayerDetail>;
  splitChoice: SplitChoice<PlayerStatistics>;
  subtitle: string;
  recentMatches: Match[];
  omittedMatches: Match[];
};

export function usePlayerScreen(playerId: string): PlayerScreenState {
  const { t } = useTranslation();
  const language = useLanguage();
  const resource = usePlayer(playerId);
  const [splitId, selectSplit] = useState<string>();
  const splitResource = usePlayer(playerId, splitId);
  const player = resource.data;
  const { listedMatches, omittedMatches } = useMatchListing(
    player?.recentMatches ?? [],
    getTeamScope(player?.teamId),
  );
  return {
    resource: joinRefresh(resource, splitResource),
    splitChoice: { splitId, selectSplit, resource: splitResource },
    subtitle: joinDetails(
      player?.role && t(`common.role.${player.role}`),
      player?.nationality && getCountryName(player.nationality, language),
    ),
    recentMatches: listedMatches.slice(0, MATCH_COUNT),
    omittedMatches,
  };
}
