import type { ReactElement } from 'react';

import type { Team } from '@domain/types';
import { TeamRow } from '@ui/shared/directory/TeamRow';
import { FavouriteStar } from '@ui/shared/follow/FavouriteStar';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';

export function StarredTeamRow({ team, query }: { team: Team; query?: string }): ReactElement {
  const openScreen = useOpenScreen();
  return (
    <TeamRow
      team={team}
      query={query}
      onPress={() => openScreen('Team', { teamId: team.id })}
      accessory={<FavouriteStar target={{ kind: 'team', team }} />}
    />
  );
}
