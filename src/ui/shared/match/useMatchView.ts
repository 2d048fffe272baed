import { useTranslation } from 'react-i18next';

import { getMatchPhase, type MatchPhase } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';
import type { Match } from '@domain/types';

import { useShownMatch } from '../spoilers/useSpoilers';
import { useClock } from '../time/useClock';
import { useTimeFormatter } from '../time/useTimeFormatter';
import { describeMatch, getMatchTitle } from './matchText';

export type MatchView<T extends Match = Match> = {
  match: ShownMatch<T>;
  phase: MatchPhase;
  title: string;
  description: string;
  isHidden: boolean;
  reveal: () => void;
};

/** Everything that a component shows of a match goes through here, so that spoiler protection applies. */
export function useMatchView<T extends Match>(fullMatch: T): MatchView<T> {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const { match, reveal } = useShownMatch(fullMatch);
  const phase = useClock(now => getMatchPhase(match, now));
  return {
    match,
    phase,
    title: getMatchTitle(t, match),
    description: describeMatch(t, formatter, match, phase),
    isHidden: match.isScoreHidden || match.areTeamsHidden,
    reveal,
  };
}
