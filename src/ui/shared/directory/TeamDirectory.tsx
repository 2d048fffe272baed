import type { ReactElement } from 'react';

import { getLeagueCode, REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import type { Team } from '@domain/types';

import { CardList } from '../components/Card';
import { Section } from '../components/Section';

type Props = { teams: Team[]; renderTeam: (team: Team) => ReactElement };

/** One section of teams per league. `renderTeam` gives its row a key. */
export function TeamDirectory({ teams, renderTeam }: Props): ReactElement[] {
  return REGIONAL_LEAGUE_IDS.flatMap(leagueId => {
    const leagueTeams = teams.filter(team => team.leagueId === leagueId);
    if (leagueTeams.length === 0) return [];
    return (
      <Section key={leagueId} title={getLeagueCode(leagueId)} variant="overline">
        <CardList>{leagueTeams.map(renderTeam)}</CardList>
      </Section>
    );
  });
}
