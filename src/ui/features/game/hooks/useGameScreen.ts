import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMatchGames } from '@data/queries/games';
import type { Resource } from '@data/queries/resource';
import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { concealMatch, type ShownMatch } from '@domain/spoilers';
import type { Game, MatchGames } from '@domain/types';
import { getMatchTitle } from '@ui/shared/match/matchText';
import type { StackRoutes } from '@ui/shared/navigation/routes';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

type GameScreenState = {
  resource: Resource<MatchGames>;
  title: string | undefined;
  /** The games that have a tab. */
  gameNumbers: number[];
  selectGame: (gameNumber: number) => void;
};

/** While the score is hidden, every game of the format has a tab, so that the tabs do not reveal the length. */
function listGameNumbers(match: ShownMatch, games: Game[], openGameNumber: number): number[] {
  return Array.from({ length: match.bestOf }, (_, index) => index + 1).filter(
    number => match.isScoreHidden || number === openGameNumber || games.some(game => game.number === number),
  );
}

export function useGameScreen({ matchId, gameNumber }: StackRoutes['Game']): GameScreenState {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<StackRoutes, 'Game'>>();
  const spoilerSettings = useStoreSelector(selectSpoilerSettings);
  const isCompact = useIsCompact();
  const resource = useMatchGames(matchId);
  const data = resource.failure?.kind === 'not-found' ? undefined : resource.data;
  const match = data && concealMatch(spoilerSettings, data.match);
  return {
    resource,
    title: match && getMatchTitle(t, match, isCompact ? 'code' : 'name'),
    gameNumbers: data && match ? listGameNumbers(match, data.games, gameNumber) : [],
    selectGame: number => navigation.setParams({ gameNumber: number }),
  };
}
