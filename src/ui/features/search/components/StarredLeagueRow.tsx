import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { League } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { ListRow } from '@ui/shared/components/ListRow';
import { HighlightedText } from '@ui/shared/directory/HighlightedText';
import { FavouriteStar } from '@ui/shared/follow/FavouriteStar';
import { getRegionName } from '@ui/shared/i18n/regionName';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';

export function StarredLeagueRow({ league, query }: { league: League; query: string }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      leading={<LogoTile owner={league} size={40} />}
      title={league.name}
      styledTitle={<HighlightedText text={league.name} query={query} />}
      subtitle={getRegionName(t, league.region)}
      onPress={() => openScreen('League', { leagueId: league.id })}
      accessory={<FavouriteStar target={{ kind: 'league', league }} />}
    />
  );
}
