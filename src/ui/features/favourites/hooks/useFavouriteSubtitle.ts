import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import type { FavouriteTarget } from '@domain/followChanges';
import { getMatchPhase } from '@domain/matchPhase';
import { getTeamScope } from '@domain/matchScope';
import { concealMatch, isListingRevealing, type ShownMatch } from '@domain/spoilers';
import { getPlayerSubtitle, getTeamSubtitle } from '@ui/shared/directory/subtitles';
import { capitalizeFirstLetter } from '@ui/shared/i18n/capitalizeFirstLetter';
import { getTeamText } from '@ui/shared/match/matchText';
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

/** A match whose listing would reveal a result is replaced by the team's next table match. */
function useNextMatch(favourite: FavouriteTarget): ShownMatch | undefined {
  const settings = useStoreSelector(selectSpoilerSettings);
  if (favourite.kind !== 'team') return undefined;
  const scope = getTeamScope(favourite.team.id);
  const match = [favourite.nextMatch, favourite.nextTableMatch].find(
    candidate => candidate && !isListingRevealing(settings, candidate, scope),
  );
  return match ? concealMatch(settings, match) : undefined;
}

/** A team's next match, or the favourite's description. */
export function useFavouriteSubtitle(favourite: FavouriteTarget): { text: string; isLive: boolean } {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const match = useNextMatch(favourite);
  const phase = useClock(now => (match ? getMatchPhase(match, now) : null));

  const isOver = match?.status === 'completed' || phase === 'cancelled' || phase === 'awaitingUpdate';
  if (favourite.kind !== 'team' || !match || !phase || isOver) {
    return { text: describeFavourite(t, favourite), isLive: false };
  }

  const opponent = match.teamAId === favourite.team.id ? match.teamB : match.teamA;
  const when =
    phase === 'scheduled'
      ? capitalizeFirstLetter(formatDayAndTime(match.startTime))
      : t(`common.phase.${phase}`);
  return {
    text: t('favourites.nextMatch', { when, opponent: getTeamText(t, match, opponent, 'name') }),
    isLive: phase === 'live',
  };
}
