import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { FavouriteTarget } from '@domain/followChanges';
import { getLeagueCode } from '@domain/leagues';
import { getMatchPhase } from '@domain/matchPhase';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useSpoilerFreeMatches } from '@ui/shared/spoilers/useSpoilers';
import { useClock } from '@ui/shared/time/useClock';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

function describeFavourite(t: TFunction, favourite: FavouriteTarget): string {
  switch (favourite.kind) {
    case 'team': {
      const { code, leagueId } = favourite.team;
      return joinDetails(code, leagueId && getLeagueCode(leagueId));
    }
    case 'league':
      return favourite.league.kind === 'regional' ? favourite.league.name : t('common.international');
    case 'player': {
      const { role, team } = favourite.player;
      return joinDetails(role && t(`common.role.${role}`), team?.name ?? t('common.freeAgent'));
    }
  }
}

/** A team's next match, or the favourite's description. A match that would reveal a result counts as none. */
export function useFavouriteSubtitle(favourite: FavouriteTarget): { text: string; isLive: boolean } {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormatter();
  const [match] = useSpoilerFreeMatches(
    favourite.kind === 'team' && favourite.nextMatch ? [favourite.nextMatch] : [],
  );
  const phase = useClock(now => (match ? getMatchPhase(match, now) : null));

  const isOver = phase === 'completed' || phase === 'cancelled' || phase === 'awaitingUpdate';
  if (favourite.kind !== 'team' || !match || !phase || isOver) {
    return { text: describeFavourite(t, favourite), isLive: false };
  }

  const opponent = match.teamAId === favourite.team.id ? match.teamB : match.teamA;
  const when =
    phase === 'scheduled'
      ? `${formatDay(match.startTime)} ${formatTime(match.startTime)}`
      : t(`common.phase.${phase}`);
  return {
    text: t('favourites.nextMatch', { when, opponent: opponent?.code ?? t('common.match.tbd') }),
    isLive: phase === 'live',
  };
}
