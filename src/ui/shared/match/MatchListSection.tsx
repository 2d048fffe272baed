import type { ComponentProps, ReactElement } from 'react';

import type { Match } from '@domain/types';

import { CardList } from '../components/Card';
import { Section } from '../components/Section';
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
  if (matches.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <CardList>
        {matches.map(match => (
          <MatchRow key={match.id} match={match} detail={detail} hasActionColumn={hasActionColumn} />
        ))}
      </CardList>
    </Section>
  );
}
