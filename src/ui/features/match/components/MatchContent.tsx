import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTeamScope } from '@domain/matchScope';
import { listTeamRevealKeys } from '@domain/reveals';
import type { MatchDetail } from '@domain/types';
import { MatchListSection } from '@ui/shared/match/MatchListSection';
import { useMatchView } from '@ui/shared/match/useMatchView';
import { HideAgainButton } from '@ui/shared/spoilers/HideAgainButton';
import { InternationalNote } from '@ui/shared/spoilers/InternationalNote';
import { OmittedMatchesNote } from '@ui/shared/spoilers/OmittedMatchesNote';
import { useReveal } from '@ui/shared/spoilers/useReveal';
import {
  useMatchListing,
  useTableConcealment,
  useTeamHistoryConcealment,
} from '@ui/shared/spoilers/useSpoilers';

import { GamesSection } from './GamesSection';
import { HeadToHeadSection } from './HeadToHeadSection';
import { MatchHero } from './MatchHero';
import { MatchNotice } from './MatchNotice';
import { RostersSection } from './RostersSection';
import { StakesSection } from './StakesSection';
import { WatchButton } from './WatchButton';

type Props = { match: MatchDetail; isWatchDisabled: boolean };

export function MatchContent({ match: fullMatch, isWatchDisabled }: Props): ReactElement {
  const { t } = useTranslation();
  const view = useMatchView(fullMatch);
  const reveal = useReveal();
  const { match } = view;
  const { teamA, teamB, sideA, sideB } = match;
  const table = useTableConcealment(match.leagueId, [match.id, sideA?.standing, sideB?.standing]);
  const homeLeagueIds = [match.leagueId, teamA?.leagueId ?? null, teamB?.leagueId ?? null];
  const history = useTeamHistoryConcealment(homeLeagueIds, [match.id, sideA?.form, sideB?.form]);
  const meetings = useMatchListing(match.headToHead, getTeamScope());

  function revealHistory(): void {
    history.reveal();
    table.reveal();
  }

  return (
    <>
      {/* A record includes this match's result, so it stays hidden as long as the score. */}
      <MatchHero view={view} showsStandings={!table.isHidden && !view.isHidden} />
      <WatchButton match={match} isDisabled={isWatchDisabled} />
      <HideAgainButton match={match} />
      <MatchNotice view={view} onRevealTeams={() => reveal(listTeamRevealKeys(fullMatch))} />
      <StakesSection match={match} />
      {!match.isScoreHidden && <GamesSection match={match} />}
      {teamA && teamB && (
        <HeadToHeadSection
          sideA={{ team: teamA, form: sideA?.form ?? [] }}
          sideB={{ team: teamB, form: sideB?.form ?? [] }}
          meetings={match.headToHead}
          isHidden={history.isHidden}
          onReveal={revealHistory}
        />
      )}
      {teamA && teamB && history.isHidden && <InternationalNote homeLeagueIds={homeLeagueIds} />}
      {!match.areTeamsHidden && <RostersSection match={match} />}
      {!match.areTeamsHidden && !history.isHidden && (
        <>
          <MatchListSection
            title={t('match.previousMeetings')}
            matches={meetings.listedMatches}
            detail="league"
          />
          <OmittedMatchesNote homeLeagueIds={homeLeagueIds} omittedMatches={meetings.omittedMatches} />
        </>
      )}
    </>
  );
}
