import type { ReactElement, ReactNode } from 'react';

import type { Team } from '@domain/types';

import { LogoTile } from '../artwork/LogoTile';
import { ListRow } from '../components/ListRow';
import { HighlightedText } from './HighlightedText';
import { getTeamSubtitle } from './subtitles';

type Props = { team: Team; query?: string; onPress: () => void; accessory?: ReactNode };

export function TeamRow({ team, query = '', onPress, accessory }: Props): ReactElement {
  return (
    <ListRow
      leading={<LogoTile owner={team} size={40} />}
      title={team.name}
      styledTitle={<HighlightedText text={team.name} query={query} />}
      subtitle={getTeamSubtitle(team)}
      onPress={onPress}
      accessory={accessory}
    />
  );
}
