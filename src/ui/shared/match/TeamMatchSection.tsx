import type { ComponentProps, ReactElement } from 'react';

import { groupAdjacentMatches } from '@domain/matchGroups';
import type { Match, Team } from '@domain/types';

import { CardList } from '../components/Card';
import { Section } from '../components/Section';
import { EmptySection } from '../states/EmptySection';
import { MatchGroupHeader } from './MatchGroupHeader';
import { MatchRow } from './MatchRow';
import { useHasActionColumn } from './useHasActionColumn';

type Props = Pick<ComponentProps<typeof Section>, 'title' | 'action'> & {
  team: Team;
  matches: Match[];
  emptyMessage: string;
};

/** A profile's list of one team's matches. Those outside the team's league get a card headed by their event. */
export function TeamMatchSection({ title, action, team, matches, emptyMessage }: Props): ReactElement {
  const hasActionColumn = useHasActionColumn(matches);
  if (matches.length === 0)
    return <EmptySection title={title} icon="calendar-blank-outline" message={emptyMessage} />;

  const groups = groupAdjacentMatches(matches, match =>
    match.leagueId === team.leagueId ? match.leagueId : match.stageId,
  );
  return (
    <Section title={title} action={action}>
      {groups.map(({ matches: [firstMatch, ...otherMatches] }) => (
        <CardList key={firstMatch.id}>
          {/* The card spans several rounds, so its header names only the stage. */}
          {firstMatch.leagueId !== team.leagueId && (
            <MatchGroupHeader match={{ ...firstMatch, round: null }} />
          )}
          {[firstMatch, ...otherMatches].map(match => (
            <MatchRow key={match.id} match={match} detail="day" hasActionColumn={hasActionColumn} />
          ))}
        </CardList>
      ))}
    </Section>
  );
}
