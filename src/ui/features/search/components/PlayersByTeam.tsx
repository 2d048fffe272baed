import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedFavourites } from '@data/queries/favourites';
import { useLeaguePlayers } from '@data/queries/players';
import type { FavouriteTarget } from '@domain/followChanges';
import { REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import type { PlayerWithTeam } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { LeagueChips } from '@ui/shared/directory/LeagueChips';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';

import { DirectorySkeleton } from './DirectorySkeleton';
import { StarredPlayerRow } from './StarredPlayerRow';

const DEFAULT_LEAGUE_ID = 'lec';

function getLeagueId(favourite: FavouriteTarget): string | null | undefined {
  if (favourite.kind === 'league') return favourite.league.id;
  return favourite.kind === 'team' ? favourite.team.leagueId : favourite.player.team?.leagueId;
}

function getInitialLeagueId(favourites: FavouriteTarget[]): string {
  const followedIds = favourites.map(getLeagueId);
  return REGIONAL_LEAGUE_IDS.find(id => followedIds.includes(id)) ?? DEFAULT_LEAGUE_ID;
}

function TeamSections({ players }: { players: PlayerWithTeam[] }): ReactElement[] {
  const teamNames = new Set(players.flatMap(player => player.team?.name ?? []));
  return [...teamNames].map(teamName => (
    <Section key={teamName} title={teamName} variant="overline">
      <CardList>
        {players
          .filter(player => player.team?.name === teamName)
          .map(player => (
            <StarredPlayerRow key={player.id} player={player} query="" isUnderTeamHeading />
          ))}
      </CardList>
    </Section>
  ));
}

/** One league's players at a time, since all leagues together have several hundred. */
export function PlayersByTeam(): ReactElement {
  const { t } = useTranslation();
  const favourites = useCachedFavourites();
  const [leagueId, setLeagueId] = useState(() => getInitialLeagueId(favourites));
  const resource = useLeaguePlayers(leagueId);
  return (
    <>
      <LeagueChips selectedId={leagueId} onSelect={setLeagueId} />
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
