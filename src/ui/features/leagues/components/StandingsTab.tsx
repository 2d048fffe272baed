import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listSplitTables } from '@domain/standingsTables';
import type { LeagueDetail, StandingRow } from '@domain/types';
import { Chip, ChipRow } from '@ui/shared/components/Chip';
import { Footnote } from '@ui/shared/components/Footnote';
import { Text } from '@ui/shared/components/Text';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { useTableConcealment } from '@ui/shared/spoilers/useSpoilers';
import { MessageState } from '@ui/shared/states/MessageState';
import { spacing } from '@ui/shared/theme/tokens';

import { EmptyTab } from './EmptyTab';
import { StandingsTable } from './StandingsTable';

type Props = { league: LeagueDetail; onRefresh: () => Promise<void> };

export function StandingsTab({ league, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const [stageId, setStageId] = useState<string | null>(null);
  const tables = listSplitTables(league);
  const table = tables.find(option => option.stageId === stageId) ?? tables[0];

  if (league.standings.length === 0) {
    return (
      <EmptyTab
        icon="format-list-numbered"
        title={t('leagues.standings.emptyTitle')}
        hint={t('leagues.standings.emptyHint')}
        onRefresh={onRefresh}
      />
    );
  }
  return (
    <ScreenScroll onRefresh={onRefresh}>
      {tables.length > 1 && (
        <View role="radiogroup" aria-label={t('leagues.tabs.standings')} style={styles.stages}>
          <ChipRow>
            {tables.map(option => (
              <Chip
                key={option.stageId}
                role="radio"
                text={
                  option.name === null ? t('leagues.standings.overall') : translateStageName(t, option.name)
                }
                isSelected={option === table}
                onPress={() => setStageId(option.stageId)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {tables.length === 1 && table.name !== null && (
        <Text variant="title" role="heading" style={styles.stageName}>
          {translateStageName(t, table.name)}
        </Text>
      )}
      <ProtectedTable key={table.stageId} leagueId={league.id} rows={table.rows} />
    </ScreenScroll>
  );
}

function ProtectedTable({ leagueId, rows }: { leagueId: string; rows: StandingRow[] }): ReactElement {
  const { t } = useTranslation();
  const { isHidden, reveal } = useTableConcealment(leagueId);
  if (isHidden) {
    return (
      <MessageState
        icon="eye-off-outline"
        title={t('leagues.standings.hiddenTitle')}
        hint={t('leagues.standings.hiddenHint')}
        action={{ label: t('leagues.standings.reveal'), onPress: reveal }}
      />
    );
  }
  return (
    <View style={styles.table}>
      <StandingsTable rows={rows} />
      <Footnote icon="information-outline" text={t('leagues.standings.footnote')} />
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs, marginBottom: -spacing.md },
  stageName: { marginBottom: -spacing.md },
  table: { gap: spacing.md },
});
