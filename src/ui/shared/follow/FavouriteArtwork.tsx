import type { ReactElement } from 'react';

import type { FavouriteTarget } from '@domain/followChanges';

import { LogoTile } from '../artwork/LogoTile';
import { PlayerPortrait } from '../artwork/PlayerPortrait';

export function FavouriteArtwork({ target, size }: { target: FavouriteTarget; size: number }): ReactElement {
  if (target.kind === 'player') {
    const { photoUrl, team } = target.player;
    return <PlayerPortrait photoUrl={photoUrl} accentColor={team?.accentColor} size={size} />;
  }
  return <LogoTile owner={target.kind === 'team' ? target.team : target.league} size={size} />;
}
