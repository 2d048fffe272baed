import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { FavouriteTarget } from '@domain/followChanges';
import { getMatchPhase } from '@domain/matchPhase';
import { getPlayerSubtitle, getTeamSubtitle } from '@ui/shared/directory/subtitles';
import { useSpoilerFreeMatches } from '@ui/shared/spoilers/useSpoilers';
import { useClock } from '@ui/shared/time/useClock';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

function describeFavourite(t: TFunction, favourite: FavouriteTarget): string {
  switch (favourite.kind) {
    case 'team':
      return getTeamSubtitle(favourite.team);
    case 'league':
      return favourite.league.kind === 'regional' ? favourite.league.name : t('common.international');
    case 'player':
      return getPlayerSubtitle(t, favourite.player);
  }
}

/** A team's next match, or the favourite's description. A match that would reveal a result counts as none. */
export function useFavouriteSubtitle(favourite: FavouriteTarget): { text: string; isLive: boolean } {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const [match] = useSpoilerFreeMatches(
    favourite.kind === 'team' && favourite.nextMatch ? [favourite.nextMatch] : [],
  );
  const phase = useClock(now => (match ? getMatchPhase(match, now) : null));

  const isOver = match?.status === 'completed' || phase === 'cancelled' || phase === 'awaitingUpdate';
  if (favourite.kind !== 'team' || !match || !phase || isOver) {
    return { text: describeFavourite(t, favourite), isLive: false };
  }

  const opponent = match.teamAId === favourite.team.id ? match.teamB : match.teamA;
  const when = phase === 'scheduled' ? formatDayAndTime(match.startTime) : t(`common.phase.${phase}`);
  return {
    text: t('favourites.nextMatch', { when, opponent: opponent?.name ?? t('common.match.tbd') }),
    isLive: phase === 'live',
  };
}
