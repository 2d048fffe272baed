import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRoundName } from '@domain/matchGroups';
import type { ShownMatch } from '@domain/spoilers';
import type { Match, Team } from '@domain/types';
import { getAccentColors } from '@ui/shared/artwork/accentColors';
import { AccentGlow } from '@ui/shared/artwork/AccentGlow';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Card } from '@ui/shared/components/Card';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { getLiveGameName } from '@ui/shared/match/matchText';
import { SeriesScore } from '@ui/shared/match/SeriesScore';
import { StatusPill } from '@ui/shared/match/StatusPill';
import { TeamLabel } from '@ui/shared/match/TeamLabel';
import { useMatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { HiddenScore } from '@ui/shared/spoilers/HiddenScore';
import { RevealIconButton } from '@ui/shared/spoilers/RevealIconButton';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

const SCORE_WIDTH = 84;
const MIN_WIDTH_FOR_STRONG_NAME = 96;

type Props = { match: Match; width: number };

// React Compiler caches a mapped list as a whole, so one changed score would render every card.
export const LiveSeriesCard = memo(function LiveSeriesCard({ match: fullMatch, width }: Props): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { match, title, description, reveal } = useMatchView(fullMatch);
  // On a narrow phone, the reveal button takes this text's space.
  const hasBestOf = !useIsCompact() || !match.isScoreHidden;
  const bestOf = hasBestOf && t('common.match.bestOfShort', { bestOf: match.bestOf });
  const teamWidth = (width - SCORE_WIDTH * useFontScale(maxFontScales.dense)) / 2 - spacing.sm;
  return (
    <Card style={{ width }}>
      <AccentGlow accentColors={getAccentColors(match)} shape="card" />
      <Touchable
        label={description}
        onPress={() => openScreen('Match', { matchId: match.id })}
        style={styles.body}
      >
        <View style={[styles.header, match.isScoreHidden && styles.headerBesideReveal]}>
          <Text
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.dense}
            style={styles.stage}
          >
            <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense}>
              {match.league.code}
            </Text>
            {` · ${joinDetails(translateStageName(t, getRoundName(match) ?? match.stage), bestOf)}`}
          </Text>
          <StatusPill status="live" />
        </View>
        <View style={styles.teams}>
          <LiveTeam match={match} team={match.teamA} width={teamWidth} />
          <View style={styles.score}>
            {match.isScoreHidden ? (
              <View style={styles.hiddenScore}>
                <HiddenScore />
              </View>
            ) : (
              <>
                <SeriesScore match={match} variant="scoreLarge" />
                <Text
                  variant="caption"
                  color="textMuted"
                  align="center"
                  maxFontSizeMultiplier={maxFontScales.dense}
                  style={styles.game}
                >
                  {getLiveGameName(t, match)}
                </Text>
              </>
            )}
          </View>
          <LiveTeam match={match} team={match.teamB} width={teamWidth} />
        </View>
      </Touchable>
      {match.isScoreHidden && (
        <View style={styles.reveal}>
          <RevealIconButton subject={title} onPress={reveal} />
        </View>
      )}
    </Card>
  );
});

function LiveTeam({
  match,
  team,
  width,
}: {
  match: ShownMatch;
  team: Team | null;
  width: number;
}): ReactElement {
  const variant = width < MIN_WIDTH_FOR_STRONG_NAME ? 'caption' : 'smallStrong';
  return (
    <View style={styles.team}>
      <LogoTile owner={team} size={52} isHidden={match.areTeamsHidden} />
      <TeamLabel match={match} team={team} width={width} variant={variant} maxLineCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerBesideReveal: { paddingRight: spacing.xl + spacing.sm },
  stage: { flex: 1 },
  // Long names may use part of the card's padding.
  teams: { flexDirection: 'row', marginHorizontal: spacing.sm - spacing.md },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs + 2 },
  game: { maxWidth: SCORE_WIDTH },
  score: { minWidth: SCORE_WIDTH, alignItems: 'center', paddingTop: spacing.xs + 2 },
  hiddenScore: { paddingTop: spacing.sm },
  // The button overlays the card, because a screen reader cannot reach nested controls.
  reveal: { position: 'absolute', top: 0, right: 0 },
});
