import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countSeriesWins } from '@domain/matchContext';
import type { FormResult, Match, Team } from '@domain/types';
import { Card } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { FormStrip } from '@ui/shared/match/FormStrip';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import { useTheme } from '@ui/shared/theme/theme';
import { maxFontScales, radii, spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

import { NoticeCard } from './NoticeCard';

type Side = { team: Team; form: FormResult[] };

type Props = { sideA: Side; sideB: Side; meetings: Match[]; isHidden: boolean; onReveal: () => void };

export function HeadToHeadSection({ sideA, sideB, meetings, isHidden, onReveal }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('match.headToHead');
  return (
    <Section title={title}>
      {isHidden ? (
        <NoticeCard icon="eye-off-outline" text={t('match.historyHidden')}>
          <RevealButton subject={title} onPress={onReveal} />
        </NoticeCard>
      ) : (
        <Card style={styles.card}>
          <WinTally teamA={sideA.team} teamB={sideB.team} meetings={meetings} />
          <FormComparison formA={sideA.form} formB={sideB.form} />
        </Card>
      )}
    </Section>
  );
}

function WinTally({ teamA, teamB, meetings }: { teamA: Team; teamB: Team; meetings: Match[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (meetings.length === 0) {
    return (
      <Text variant="small" color="textMuted" align="center">
        {t('match.noMeetings')}
      </Text>
    );
  }

  const winsA = countSeriesWins(meetings, teamA.id);
  const winsB = countSeriesWins(meetings, teamB.id);
  const caption = t('match.lastMeetings', { count: meetings.length });
  return (
    <View
      accessible
      role="img"
      aria-label={`${caption}, ${teamA.name} ${winsA}, ${teamB.name} ${winsB}`}
      style={styles.tally}
    >
      <View style={[styles.row, styles.baseline]}>
        <WinCount count={winsA} />
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={maxFontScales.dense}
          style={styles.caption}
        >
          {caption}
        </Text>
        <WinCount count={winsB} />
      </View>
      <View style={styles.bar}>
        {winsA > 0 && (
          <View
            style={[styles.share, { flex: winsA, backgroundColor: teamA.accentColor ?? colors.primary }]}
          />
        )}
        {winsB > 0 && (
          <View
            style={[
              styles.share,
              { flex: winsB, backgroundColor: teamB.accentColor ?? colors.neutralAccent },
            ]}
          />
        )}
      </View>
    </View>
  );
}

function WinCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wins}>
      <Text variant="score">{count}</Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.dense}>
        {t('match.wins', { count })}
      </Text>
    </View>
  );
}

function FormComparison({ formA, formB }: { formA: FormResult[]; formB: FormResult[] }): ReactElement | null {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  if (formA.length === 0 && formB.length === 0) return null;

  const caption = (
    <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={maxFontScales.dense}>
      {t('common.form.title')}
    </Text>
  );
  return (
    <View style={styles.tally}>
      {isCompact && caption}
      <View style={styles.row}>
        <View style={styles.form}>
          <FormStrip form={formA} />
        </View>
        {!isCompact && caption}
        <View style={[styles.form, styles.mirrored]}>
          <FormStrip form={formB} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md + 2 },
  tally: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  baseline: { alignItems: 'baseline' },
  caption: { flex: 1 },
  wins: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  form: { flex: 1, flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  bar: { flexDirection: 'row', gap: spacing.xs },
  share: { height: 6, borderRadius: radii.pill },
});
