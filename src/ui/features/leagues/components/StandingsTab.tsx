import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listTablePhases, type TablePhase } from '@domain/standingsTables';
import type { LeagueDetail, StageTable } from '@domain/types';
import { Footnote } from '@ui/shared/components/Footnote';
import { Text } from '@ui/shared/components/Text';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { useTableConcealment } from '@ui/shared/spoilers/useSpoilers';
import { MessageState } from '@ui/shared/states/MessageState';
import { spacing } from '@ui/shared/theme/tokens';

import { ChampionCard } from './ChampionCard';
import { EmptyTab } from './EmptyTab';
import { QualificationMark, QUALIFICATIONS } from './QualificationMark';
import { StagePicker } from './StagePicker';
import { StandingsTable } from './StandingsTable';
import { SwissStage } from './SwissStage';

type Props = { league: LeagueDetail; onRefresh: () => Promise<void> };

function getPhaseLabel(t: TFunction, phase: TablePhase, phases: TablePhase[]): string {
  const name = phase.name === null ? t('leagues.standings.groups') : translateStageName(t, phase.name);
  const isAmbiguous = phases.some(other => other !== phase && other.name === phase.name);
  return isAmbiguous ? t('leagues.standings.numberedPhase', { name, number: phase.number }) : name;
}

export function StandingsTab({ league, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { isHidden, reveal } = useTableConcealment(league.id, league.stageTables);
  const [phaseNumber, setPhaseNumber] = useState<number>();
  const phases = listTablePhases(league.stageTables);
  const phase =
    phases.find(option => option.number === phaseNumber) ?? phases.find(option => option.isDefault);

  if (phase === undefined) {
    return (
      <EmptyTab
        icon="format-list-numbered"
        title={t('leagues.standings.emptyTitle')}
        hint={t('leagues.standings.emptyHint')}
        onRefresh={onRefresh}
      />
    );
  }
  if (isHidden) {
    return (
      <ScreenScroll onRefresh={onRefresh}>
        <MessageState
          icon="eye-off-outline"
          title={t('leagues.standings.hiddenTitle')}
          hint={t('leagues.standings.hiddenHint')}
          action={{ label: t('leagues.standings.reveal'), onPress: reveal }}
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <ChampionCard league={league} />
      <StagePicker
        label={t('leagues.tabs.standings')}
        options={phases.map(option => ({ value: option.number, text: getPhaseLabel(t, option, phases) }))}
        value={phase.number}
        onChange={setPhaseNumber}
      />
      <PhaseTables tables={phase.tables} />
    </ScreenScroll>
  );
}

function PhaseTables({ tables }: { tables: StageTable[] }): ReactElement {
  const { t } = useTranslation();
  const [firstTable] = tables;
  if (firstTable?.swissRound) {
    return <SwissStage name={firstTable.name} rows={firstTable.rows} round={firstTable.swissRound} />;
  }

  const rows = tables.flatMap(table => table.rows);
  const hasRemaining = rows.some(row => row.remainingMatchCount > 0);
  const hasUnrankedResults = rows.some(row => !row.isRanked && row.wins > 0);
  const marks = QUALIFICATIONS.filter(mark => rows.some(row => row.qualification === mark));
  return (
    <View style={styles.tables}>
      {hasUnrankedResults && (
        <Footnote icon="information-outline" text={t('leagues.standings.unrankedFootnote')} />
      )}
      {tables.map(table => (
        <StandingsTable key={table.stageId} table={table} hasRemaining={hasRemaining} />
      ))}
      {marks.length > 0 && (
        <View aria-hidden style={styles.legend}>
          {marks.map(mark => (
            <View key={mark} style={styles.legendEntry}>
              <QualificationMark qualification={mark} />
              <Text variant="caption" color="textMuted">
                {t(`leagues.standings.${mark}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {!hasUnrankedResults && <Footnote icon="information-outline" text={t('leagues.standings.footnote')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tables: { gap: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingHorizontal: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
