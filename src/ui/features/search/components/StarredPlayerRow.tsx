import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { splitAtMatch } from '@domain/textMatch';
import type { PlayerWithTeam } from '@domain/types';
import { PlayerPortrait } from '@ui/shared/artwork/PlayerPortrait';
import { ListRow } from '@ui/shared/components/ListRow';
import { HighlightedText } from '@ui/shared/directory/HighlightedText';
import { getPlayerSubtitle } from '@ui/shared/directory/subtitles';
import { FavouriteStar } from '@ui/shared/follow/FavouriteStar';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';

type Props = {
  player: PlayerWithTeam;
  query: string;
  /** Shows the full name instead of repeating the team's. */
  isUnderTeamHeading?: boolean;
};

export function StarredPlayerRow({ player, query, isUnderTeamHeading = false }: Props): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isFoundByFullName = query.trim() !== '' && splitAtMatch(player.handle, query).match === '';
  const subtitle = isUnderTeamHeading
    ? joinDetails(player.role && t(`common.role.${player.role}`), player.fullName)
    : joinDetails(isFoundByFullName && player.fullName, getPlayerSubtitle(t, player));
  return (
    <ListRow
      leading={<PlayerPortrait photoUrl={player.photoUrl} accentColor={player.team?.accentColor} size={40} />}
      title={player.handle}
      styledTitle={<HighlightedText text={player.handle} query={query} />}
      subtitle={subtitle}
      styledSubtitle={
        isFoundByFullName ? (
          <HighlightedText text={subtitle} query={query} variant="smallStrong" />
        ) : undefined
      }
      onPress={() => openScreen('Player', { playerId: player.id })}
      accessory={<FavouriteStar target={{ kind: 'player', player }} />}
    />
  );
}
