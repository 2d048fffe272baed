import type { ReactElement, ReactNode } from 'react';

import { getLeagueCode } from '@domain/leagues';
import type { Team } from '@domain/types';

import { LogoTile } from '../artwork/LogoTile';
import { ListRow } from '../components/ListRow';
import { joinDetails } from '../i18n/joinDetails';
import { HighlightedText } from './HighlightedText';

type Props = { team: Team; query?: string; onPress: () => void; accessory?: ReactNode };

export function TeamRow({ team, query = '', onPress, accessory }: Props): ReactElement {
  return (
    <ListRow
      leading={<LogoTile owner={team} size={40} />}
      title={team.name}
      styledTitle={<HighlightedText text={team.name} query={query} />}
      subtitle={joinDetails(team.code, team.leagueId && getLeagueCode(team.leagueId))}
      onPress={onPress}
      accessory={accessory}
    />
  );
}
