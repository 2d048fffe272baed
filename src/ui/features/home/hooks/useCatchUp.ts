import { useTranslation } from 'react-i18next';

import { useFavouriteScope } from '@data/queries/favourites';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { clearedSeriesChanged, selectClearedMatchIds } from '@data/store/preferences';
import type { CatchUpSeries, Home, Match } from '@domain/types';
import { showToast } from '@ui/shared/components/toast';
import { useMatchListing } from '@ui/shared/spoilers/useSpoilers';

export type CatchUp = { series: CatchUpSeries[]; omittedMatches: Match[]; clearSeries: () => void };

/** The last seven days' series that the user has not cleared, newest first. */
export function useCatchUp(home: Home | undefined): CatchUp {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const clearedMatchIds = useStoreSelector(selectClearedMatchIds);
  const scope = useFavouriteScope();
  const allSeries = home?.catchUp ?? [];
  const newSeries = allSeries.filter(({ match }) => !clearedMatchIds.includes(match.id));
  const { listedMatches, omittedMatches } = useMatchListing(
    newSeries.map(({ match }) => match),
    home?.isPersonalised ? scope : null,
  );

  // An omitted series is not cleared, since the user has not seen it.
  function clearSeries(): void {
    const matches = allSeries.map(({ match }) => match).filter(match => !omittedMatches.includes(match));
    dispatch(clearedSeriesChanged(matches.map(match => match.id)));
    showToast({
      message: t('home.catchUp.cleared'),
      action: { label: t('spoilers.undo'), onPress: () => dispatch(clearedSeriesChanged(clearedMatchIds)) },
    });
  }

  return {
    series: newSeries.filter(({ match }) => listedMatches.includes(match)),
    omittedMatches,
    clearSeries,
  };
}
