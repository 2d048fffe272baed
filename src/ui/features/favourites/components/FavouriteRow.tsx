import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataLayer } from '@data/dataContext';
import { setFollowed } from '@data/sync/setFollowed';
import { getTargetName, type FavouriteTarget } from '@domain/followChanges';
import { showToast } from '@ui/shared/components/toast';
import { FavouriteArtwork } from '@ui/shared/follow/FavouriteArtwork';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';

import { useFavouriteSubtitle } from '../hooks/useFavouriteSubtitle';
import { RemovableRow } from './RemovableRow';

export function FavouriteRow({ favourite }: { favourite: FavouriteTarget }): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const openScreen = useOpenScreen();
  const subtitle = useFavouriteSubtitle(favourite);
  const name = getTargetName(favourite);

  function openProfile(): void {
    if (favourite.kind === 'team') openScreen('Team', { teamId: favourite.team.id });
    else if (favourite.kind === 'league') openScreen('League', { leagueId: favourite.league.id });
    else openScreen('Player', { playerId: favourite.player.id });
  }

  function removeFavourite(): void {
    setFollowed(dataLayer, favourite, false);
    showToast({
      message: t('favourites.removed', { name }),
      action: { label: t('favourites.undo'), onPress: () => setFollowed(dataLayer, favourite, true) },
    });
  }

  return (
    <RemovableRow
      leading={<FavouriteArtwork target={favourite} size={40} />}
      title={name}
      subtitle={subtitle.text}
      subtitleColor={subtitle.isLive ? 'live' : 'textMuted'}
      onPress={openProfile}
      onRemove={removeFavourite}
    />
  );
}
