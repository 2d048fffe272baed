import { useTranslation } from 'react-i18next';

import { usePlayer } from '@data/queries/players';
import type { Resource } from '@data/queries/resource';
import { getTeamScope } from '@domain/matchScope';
import type { Match, PlayerDetail } from '@domain/types';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useLanguage } from '@ui/shared/i18n/useLanguage';
import { useMatchListing } from '@ui/shared/spoilers/useSpoilers';

import { getCountryName } from '../countryName';

const MATCH_COUNT = 5;

type PlayerScreenState = {
  resource: Resource<PlayerDetail>;
  subtitle: string;
  recentMatches: Match[];
  omittedMatches: Match[];
};

export function usePlayerScreen(playerId: string): PlayerScreenState {
  const { t } = useTranslation();
  const language = useLanguage();
  const resource = usePlayer(playerId);
  const player = resource.data;
  const { listedMatches, omittedMatches } = useMatchListing(
    player?.recentMatches ?? [],
    getTeamScope(player?.teamId),
  );
  return {
    resource,
    subtitle: joinDetails(
      player?.role && t(`common.role.${player.role}`),
      player?.nationality && getCountryName(player.nationality, language),
    ),
    recentMatches: listedMatches.slice(0, MATCH_COUNT),
    omittedMatches,
  };
}
