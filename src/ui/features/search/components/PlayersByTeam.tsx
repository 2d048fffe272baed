import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaguePlayers } from '@data/queries/players';
import { getLeagueCode, REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import type { PlayerWithTeam } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Chip, ChipRow } from '@ui/shared/components/Chip';
import { Section } from '@ui/shared/components/Section';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';

import { DirectorySkeleton } from './DirectorySkeleton';
import { StarredPlayerRow } from './StarredPlayerRow';

function TeamSections({ players }: { players: PlayerWithTeam[] }): ReactElement[] {
  const teamNames = new Set(players.flatMap(player => player.team?.name ?? []));
  return [...teamNames].map(teamName => (
    <Section key={teamName} title={teamName} variant="overline">
      <CardList>
        {players
          .filter(player => player.team?.name === teamName)
          .map(player => (
            <StarredPlayerRow key={player.id} player={player} query="" />
          ))}
      </CardList>
    </Section>
  ));
}

/** One league's players at a time, since all leagues together have several hundred. */
export function PlayersByTeam(): ReactElement {
  const { t } = useTranslation();
  const [leagueId, setLeagueId] = useState('lec');
  const resource = useLeaguePlayers(leagueId);
  return (
    <>
      <ChipRow>
        {REGIONAL_LEAGUE_IDS.map(id => (
          <Chip
            key={id}
            role="radio"
            text={getLeagueCode(id)}
            isSelected={id === leagueId}
            onPress={() => setLeagueId(id)}
          />
        ))}
      </ChipRow>
      <QueryBoundary resource={resource} skeleton={<DirectorySkeleton />}>
        {players => (
          <ScreenScroll key={leagueId} onRefresh={resource.refresh}>
            {players.length === 0 && (
              <MessageState
                icon="account-outline"
                title={t('search.noPlayers')}
                hint={t('search.noPlayersHint')}
              />
            )}
            <TeamSections players={players} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </>
  );
}
