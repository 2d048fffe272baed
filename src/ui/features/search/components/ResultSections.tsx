import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchResults } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MessageState } from '@ui/shared/states/MessageState';

import { StarredLeagueRow } from './StarredLeagueRow';
import { StarredPlayerRow } from './StarredPlayerRow';
import { StarredTeamRow } from './StarredTeamRow';

type Props = { results: SearchResults; query: string; onClear: () => void };

export function ResultSections({
  results: { leagues, teams, players },
  query,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      {leagues.length > 0 && (
        <Section title={t('search.leagues')} variant="overline">
          <CardList>
            {leagues.map(league => (
              <StarredLeagueRow key={league.id} league={league} query={query} />
            ))}
          </CardList>
        </Section>
      )}
      {teams.length > 0 && (
        <Section title={t('search.teams')} variant="overline">
          <CardList>
            {teams.map(team => (
              <StarredTeamRow key={team.id} team={team} query={query} />
            ))}
          </CardList>
        </Section>
      )}
      {players.length > 0 && (
        <Section title={t('search.players')} variant="overline">
          <CardList>
            {players.map(player => (
              <StarredPlayerRow key={player.id} player={player} query={query} />
            ))}
          </CardList>
        </Section>
      )}
      {leagues.length + teams.length + players.length === 0 && (
        <MessageState
          icon="magnify"
          title={t('search.noResults', { text: query.trim() })}
          hint={t('search.noResultsHint')}
          action={{ label: t('search.browse'), onPress: onClear }}
        />
      )}
    </ScreenScroll>
  );
}
