import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamDetail } from '@domain/types';
import { Card } from '@ui/shared/components/Card';
import { Text } from '@ui/shared/components/Text';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { FormStrip } from '@ui/shared/match/FormStrip';
import { formatRank, formatRecord } from '@ui/shared/match/standingText';
import { HiddenCard } from '@ui/shared/spoilers/HiddenCard';
import { InternationalNote } from '@ui/shared/spoilers/InternationalNote';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import { useTableConcealment, useTeamHistoryConcealment } from '@ui/shared/spoilers/useSpoilers';
import { createStylesHook } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';

/** The team's position and record in its league's current split, and its form. */
export function TeamRecordCard({ team }: { team: TeamDetail }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { standing, form } = team;
  const table = useTableConcealment(team.leagueId ?? '', standing);
  const history = useTeamHistoryConcealment([team.leagueId], [team.id, form]);

  function revealAll(): void {
    table.reveal();
    history.reveal();
  }

  if (standing === null && form.length === 0) return null;
  if (table.isHidden) {
    return <HiddenCard text={t('team.summaryHidden')} subject={t('team.summary')} onReveal={revealAll} />;
  }
  return (
    <>
      <Card style={styles.card}>
        {standing && (
          <>
            <Statistic
              label={standing.groupName ? translateStageName(t, standing.groupName) : t('team.standing')}
            >
              <Text variant="score">{formatRank(t, standing) ?? '–'}</Text>
            </Statistic>
            <Statistic label={t('team.series')}>
              <Text variant="score">{formatRecord(standing)}</Text>
            </Statistic>
          </>
        )}
        <Statistic label={t('common.form.title')}>
          {history.isHidden ? (
            <RevealButton subject={t('common.form.title')} onPress={history.reveal} />
          ) : (
            <FormStrip form={form} />
          )}
        </Statistic>
      </Card>
      {history.isHidden && <InternationalNote homeLeagueIds={[team.leagueId]} />}
    </>
  );
}

function Statistic({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.statistic}>
      <View style={styles.value}>{children}</View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // The card clips the divider of the first statistic in each line.
  statistic: {
    flexGrow: 1,
    alignItems: 'center',
    marginLeft: -1,
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  value: { flexGrow: 1, minHeight: 26, justifyContent: 'center' },
}));
