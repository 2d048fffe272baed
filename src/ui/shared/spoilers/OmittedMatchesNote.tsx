import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { listTeamRevealKeys } from '@domain/reveals';
import type { Match } from '@domain/types';

import { Footnote } from '../components/Footnote';
import { showToast } from '../components/toast';
import { spacing } from '../theme/tokens';
import { RevealButton } from './RevealButton';
import { useReveal } from './useReveal';
import { useIsTeamHistoryProtected } from './useSpoilers';

type Props = {
  /** The leagues of the teams that select the list; empty for any league. */
  homeLeagueIds: (string | null)[];
  /** Show reveals the teams of these, and none of their scores. */
  omittedMatches: Match[];
  style?: StyleProp<ViewStyle>;
};

/** It looks the same whether or not a match is omitted, since that would be a spoiler too. */
export function OmittedMatchesNote({ homeLeagueIds, omittedMatches, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reveal = useReveal();
  if (!useIsTeamHistoryProtected(homeLeagueIds)) return null;

  function revealTeams(): void {
    if (omittedMatches.length === 0) showToast({ message: t('spoilers.noneOmitted') });
    else reveal(omittedMatches.flatMap(listTeamRevealKeys));
  }

  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <Footnote icon="eye-off-outline" text={t('spoilers.omitted')} />
      </View>
      <RevealButton subject={t('spoilers.omittedSubject')} onPress={revealTeams} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
