import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSeriesGames } from '@domain/matchContext';
import type { MatchDetail } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';

import { GameRow } from './GameRow';

/** Renders nothing before the first game and for a forfeit. */
export function GamesSection({ match }: { match: MatchDetail }): ReactElement | null {
  const { t } = useTranslation();
  const games = listSeriesGames(match);
  if (games.length === 0) return null;
  return (
    <Section title={t('match.games')} caption={match.patch && t('games.patch', { patch: match.patch })}>
      <CardList>
        {games.map(game => (
          <GameRow
            key={game.number}
            {...game}
            matchId={match.id}
            teamA={match.teamA}
            teamB={match.teamB}
            summary={match.games.find(({ number }) => number === game.number)}
          />
        ))}
      </CardList>
    </Section>
  );
}
