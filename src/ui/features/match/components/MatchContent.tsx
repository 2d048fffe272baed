import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchDetail } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { MatchListSection } from '@ui/shared/match/MatchListSection';
import { useMatchView } from '@ui/shared/match/useMatchView';
import {
  useSpoilerFreeMatches,
  useTableConcealment,
  useTeamHistoryConcealment,
} from '@ui/shared/spoilers/useSpoilers';

import { GamesSection } from './GamesSection';
import { HeadToHeadSection } from './HeadToHeadSection';
import { MatchHero } from './MatchHero';
import { MatchNotice } from './MatchNotice';
import { RostersSection } from './RostersSection';
import { StakesSection } from './StakesSection';

type Props = { match: MatchDetail; isWatchDisabled: boolean; onWatch: () => void };

export function MatchContent({ match: fullMatch, isWatchDisabled, onWatch }: Props): ReactElement {
  const { t } = useTranslation();
  const view = useMatchView(fullMatch);
  const { match } = view;
  const { teamA, teamB } = match;
  const table = useTableConcealment(match.leagueId);
  const history = useTeamHistoryConcealment([
    match.leagueId,
    teamA?.leagueId ?? null,
    teamB?.leagueId ?? null,
  ]);
  const meetings = useSpoilerFreeMatches(match.headToHead);

  function revealHistory(): void {
    history.reveal();
    table.reveal();
  }

  return (
    <>
      {/* A record includes this match's result, so it stays hidden as long as the score. */}
      <MatchHero view={view} showsStandings={!table.isHidden && !view.isHidden} />
      {match.status === 'live' && match.twitchChannel !== null && (
        <Button icon="play" label={t('match.watch')} isDisabled={isWatchDisabled} onPress={onWatch} />
      )}
      <MatchNotice view={view} />
      <StakesSection match={match} />
      {!match.isScoreHidden && <GamesSection match={match} />}
      {teamA && teamB && (
        <HeadToHeadSection
          sideA={{ team: teamA, form: match.sideA?.form ?? [] }}
          sideB={{ team: teamB, form: match.sideB?.form ?? [] }}
          meetings={match.headToHead}
          isHidden={history.isHidden}
          onReveal={revealHistory}
        />
      )}
      {!match.areTeamsHidden && <RostersSection match={match} />}
      {!match.areTeamsHidden && !history.isHidden && (
        <MatchListSection title={t('match.previousMeetings')} matches={meetings} detail="league" />
      )}
    </>
  );
}
