import { useTranslation } from 'react-i18next';

import { useMatch } from '@data/queries/matches';
import type { Resource } from '@data/queries/resource';
import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { getMatchPhase } from '@domain/matchPhase';
import { concealMatch } from '@domain/spoilers';
import type { MatchDetail } from '@domain/types';
import { getAccentColors } from '@ui/shared/artwork/accentColors';
import { getMatchTitle } from '@ui/shared/match/matchText';
import { useClock } from '@ui/shared/time/useClock';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { getShareMessage } from '../shareMessage';

type MatchScreenState = {
  resource: Resource<MatchDetail>;
  /** Undefined until the match has loaded. */
  header?: {
    title: string;
    fullTitle: string;
    accentColors: (string | null)[];
    /** Null while the teams are hidden, since the share sheet previews the text. */
    shareMessage: string | null;
    hasBell: boolean;
  };
  isWatchDisabled: boolean;
};

export function useMatchScreen(matchId: string): MatchScreenState {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const spoilerSettings = useStoreSelector(selectSpoilerSettings);
  const resource = useMatch(matchId);
  const { data, failure } = resource;
  const match = data && failure?.kind !== 'not-found' ? concealMatch(spoilerSettings, data) : undefined;
  const phase = useClock(now => (match ? getMatchPhase(match, now) : null));

  return {
    resource,
    header: match && {
      title: getMatchTitle(t, match, 'code'),
      fullTitle: getMatchTitle(t, match),
      accentColors: getAccentColors(match),
      shareMessage: match.areTeamsHidden || !phase ? null : getShareMessage(t, formatter, match, phase),
      hasBell: match.status !== 'completed' && match.status !== 'cancelled',
    },
    // The API serves the player's page, so an unreachable API counts as offline.
    isWatchDisabled: failure !== null,
  };
}
