import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLosingSide } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';
import type { Match, MatchDetail } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { describeStage, getTeamText } from '@ui/shared/match/matchText';
import { describeSlot } from '@ui/shared/match/slotText';
import { describeStanding } from '@ui/shared/match/standingText';
import { useLiveGameText } from '@ui/shared/match/useLiveGameText';
import type { MatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

import { HeroStatus } from './HeroStatus';

type Props = { view: MatchView<MatchDetail>; showsStandings: boolean };

export function MatchHero({ view, showsStandings }: Props): ReactElement {
  return (
    <View style={styles.hero}>
      <LeagueLink match={view.match} />
      <View style={styles.teams}>
        <HeroTeam match={view.match} side="A" showsStanding={showsStandings} />
        <HeroStatus view={view} />
        <HeroTeam match={view.match} side="B" showsStanding={showsStandings} />
      </View>
      <LiveGameLine match={view.match} />
    </View>
  );
}

function LiveGameLine({ match }: { match: ShownMatch }): ReactElement | null {
  const text = useLiveGameText(match);
  if (text === null) return null;
  return (
    <Text variant="smallStrong" align="center">
      {text}
    </Text>
  );
}

function LeagueLink({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const bestOf = t('common.match.bestOf', { bestOf: match.bestOf });
  return (
    <Touchable
      role="link"
      label={`${match.league.code}, ${joinDetails(describeStage(t, match.stage, match.round), bestOf)}`}
      onPress={() => openScreen('League', { leagueId: match.leagueId, splitId: match.splitId })}
      style={styles.league}
    >
      <View style={styles.leagueName}>
        <LogoTile owner={match.league} size={22} />
        <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense} style={styles.leagueText}>
          {joinDetails(match.league.code, translateStageName(t, match.stage))}
        </Text>
      </View>
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={maxFontScales.dense}>
        {joinDetails(
          match.round !== match.stage && match.round && translateStageName(t, match.round),
          bestOf,
        )}
      </Text>
    </Touchable>
  );
}

type TeamProps = { match: ShownMatch<MatchDetail>; side: 'A' | 'B'; showsStanding: boolean };

function HeroTeam({ match, side, showsStanding }: TeamProps): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const team = match[`team${side}`];
  const name = describeSlot(t, match, side) ?? getTeamText(t, match, team, 'name');
  // At an international event, a group-stage rank would read as the team's final rank.
  const standing = showsStanding && match.league.kind === 'regional' && match[`side${side}`]?.standing;
  // The line above the teams already names the match's own group.
  const groupName = standing && standing.groupName !== match.stage ? standing.groupName : null;
  const record = standing && describeStanding(t, { ...standing, groupName }, '\n');

  const content = (
    <>
      <LogoTile owner={team} size={isCompact ? 64 : 76} isHidden={match.areTeamsHidden} />
      <Text
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={team === null || getLosingSide(match) === side ? 'textMuted' : 'text'}
        align="center"
        maxFontSizeMultiplier={maxFontScales.dense}
        style={styles.name}
      >
        {name}
      </Text>
      {record && (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={maxFontScales.dense}>
          {record}
        </Text>
      )}
    </>
  );
  if (team === null) return <View style={styles.team}>{content}</View>;
  return (
    <Touchable
      role="link"
      label={record ? `${name}, ${record}` : name}
      onPress={() => openScreen('Team', { teamId: team.id })}
      style={styles.team}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, marginTop: spacing.xs },
  league: { maxWidth: '100%', alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  leagueName: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  leagueText: { flexShrink: 1 },
  teams: { flexDirection: 'row', gap: spacing.xs },
  team: { flex: 1, alignItems: 'center', gap: 2 },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
});
