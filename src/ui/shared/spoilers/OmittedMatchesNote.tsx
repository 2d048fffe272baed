import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { listTeamRevealKeys } from '@domain/reveals';
import type { Match } from '@domain/types';

import { showToast } from '../components/toast';
import { OmissionNote } from './OmissionNote';
import { useReveal } from './useReveal';
import { useIsTeamHistoryProtected } from './useSpoilers';

type Props = {
  /** The leagues of the teams that select the list; empty for any league. */
  homeLeagueIds: (string | null)[];
  /** Show reveals the teams of these, and none of their scores. */
  omittedMatches: Match[];
  style?: StyleProp<ViewStyle>;
};

export function OmittedMatchesNote({ homeLeagueIds, omittedMatches, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reveal = useReveal();
  if (!useIsTeamHistoryProtected(homeLeagueIds)) return null;

  function revealTeams(): void {
    if (omittedMatches.length === 0) showToast({ message: t('spoilers.noneOmitted') });
    else reveal(omittedMatches.flatMap(listTeamRevealKeys));
  }

  return (
    <OmissionNote
      text={t('spoilers.omitted')}
      subject={t('spoilers.omittedSubject')}
      onReveal={revealTeams}
      style={style}
    />
  );
}
