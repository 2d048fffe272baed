import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFinal } from '@domain/brackets';
import { getLosingSide } from '@domain/matchPhase';
import type { LeagueDetail, Match, Team } from '@domain/types';
import { AccentGlow } from '@ui/shared/artwork/AccentGlow';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { HiddenCard } from '@ui/shared/spoilers/HiddenCard';
import { useTableConcealment } from '@ui/shared/spoilers/useSpoilers';
import { useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';

function describeFinal(t: TFunction, final: Match | undefined, champion: Team): string | null {
  const losingSide = final && getLosingSide(final);
  const runnerUp = losingSide && final[`team${losingSide}`];
  if (!final || !runnerUp || runnerUp.id === champion.id) return null;
  const scores = [final.scoreA, final.scoreB];
  const score = `${Math.max(...scores)}–${Math.min(...scores)}`;
  return t('leagues.champion.finalScore', { team: runnerUp.name, score });
}

/** It renders nothing until the split has a champion. */
export function ChampionCard({ league }: { league: LeagueDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openScreen = useOpenScreen();
  const { isHidden, reveal } = useTableConcealment(league.id, league.split);
  const champion = league.split?.champion;
  const title = t('leagues.champion.title');
  if (!champion) return null;
  if (isHidden) return <HiddenCard text={t('leagues.champion.hidden')} subject={title} onReveal={reveal} />;

  const result = describeFinal(t, findFinal(league.brackets), champion);
  return (
    <Card>
      <AccentGlow accentColors={[colors.goldAccent]} shape="card" />
      <Touchable
        label={[title, champion.name, result].filter(Boolean).join(', ')}
        onPress={() => openScreen('Team', { teamId: champion.id })}
        style={styles.content}
      >
        <LogoTile owner={champion} size={52} />
        <View style={styles.text}>
          <Text variant="overline" color="warning">
            {title}
          </Text>
          <Text variant="title">{champion.name}</Text>
          {result !== null && (
            <Text variant="small" color="textMuted">
              {result}
            </Text>
          )}
        </View>
        <Icon name="trophy" size={32} color="star" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md + 2 },
  text: { flex: 1 },
});
