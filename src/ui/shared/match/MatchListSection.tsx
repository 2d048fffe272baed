import type { ComponentProps, ReactElement } from 'react';

import type { Match } from '@domain/types';

import { CardList } from '../components/Card';
import { Section } from '../components/Section';
import { MatchGroupHeader } from './MatchGroupHeader';
import { MatchRow } from './MatchRow';
import type { MatchRowDetail } from './MatchRowCentre';
import { useHasActionColumn } from './useHasActionColumn';

type Props = Pick<ComponentProps<typeof Section>, 'title' | 'action'> & {
  matches: Match[];
  detail: MatchRowDetail;
};

/** A titled card of matches. It renders nothing for an empty list. */
export function MatchListSection({ title, action, matches, detail }: Props): ReactElement | null {
  const hasActionColumn = useHasActionColumn(matches);
  const [firstMatch] = matches;
  if (firstMatch === undefined) return null;

  // During an international event every row would repeat its name, so a header names it once.
  const hasEventHeader =
    detail === 'league' &&
    firstMatch.league.kind === 'international' &&
    matches.every(match => match.splitId === firstMatch.splitId);
  return (
    <Section title={title} action={action}>
      <CardList>
        {hasEventHeader && <MatchGroupHeader match={firstMatch} detail={firstMatch.splitName} />}
        {matches.map(match => (
          <MatchRow
            key={match.id}
            match={match}
            detail={hasEventHeader ? 'day' : detail}
            hasActionColumn={hasActionColumn}
          />
        ))}
      </CardList>
    </Section>
  );
}
