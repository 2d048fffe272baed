import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLeagueCode, REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import type { Team } from '@domain/types';

import { CardList } from '../components/Card';
import { Section } from '../components/Section';

type Props = { teams: Team[]; renderTeam: (team: Team) => ReactElement };

/** One section of teams per league, then the teams without one. `renderTeam` gives its row a key. */
export function TeamDirectory({ teams, renderTeam }: Props): ReactElement[] {
  const { t } = useTranslation();
  return [...REGIONAL_LEAGUE_IDS, null].flatMap(leagueId => {
    const leagueTeams = teams.filter(team => team.leagueId === leagueId);
    if (leagueTeams.length === 0) return [];
    return (
      <Section
        key={leagueId ?? 'other'}
        title={leagueId ? getLeagueCode(leagueId) : t('search.otherTeams')}
        variant="overline"
      >
        <CardList>{leagueTeams.map(renderTeam)}</CardList>
      </Section>
    );
  });
}
