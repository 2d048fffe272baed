import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupByRecord, type RecordGroup } from '@domain/standingsTables';
import type { StageTable, StandingRow } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { formatRecord } from '@ui/shared/match/standingText';
import type { ColorName } from '@ui/shared/theme/palettes';
import { spacing } from '@ui/shared/theme/tokens';

import { QualificationMark, type Qualification } from './QualificationMark';
import { SwissPairing } from './SwissPairing';
import { SwissTeams } from './SwissTeams';

type Props = { name: string; rows: StandingRow[]; round: NonNullable<StageTable['swissRound']> };

/** The qualified teams, then each open record with its next pairings, then the eliminated teams. */
export function SwissStage({ name, rows, round }: Props): ReactElement {
  const { t } = useTranslation();
  const groupMarkedRows = (qualification: StandingRow['qualification']): RecordGroup[] =>
    groupByRecord(
      rows.filter(row => row.qualification === qualification),
      qualification === null ? round.matches : [],
    );
  return (
    <View style={styles.stage}>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading">
          {translateStageName(t, name)}
        </Text>
        <Text variant="small" color="textMuted">
          {t('leagues.standings.swissRound', { number: round.number, total: round.count })}
        </Text>
      </View>
      <MarkedTeams qualification="qualified" groups={groupMarkedRows('qualified')} />
      {groupMarkedRows(null).map(group => (
        <OpenRecord key={formatRecord(group)} group={group} />
      ))}
      <MarkedTeams qualification="eliminated" groups={groupMarkedRows('eliminated')} />
    </View>
  );
}

type MarkedTeamsProps = { qualification: Qualification; groups: RecordGroup[] };

function MarkedTeams({ qualification, groups }: MarkedTeamsProps): ReactElement | null {
  const { t } = useTranslation();
  if (groups.length === 0) return null;
  return (
    <CardList>
      <CardHeading
        icon={<QualificationMark qualification={qualification} />}
        text={t(`leagues.standings.${qualification}`)}
        color={qualification === 'qualified' ? 'win' : 'textMuted'}
      />
      {groups.map(group => (
        <SwissTeams key={formatRecord(group)} record={formatRecord(group)} rows={group.rows} />
      ))}
    </CardList>
  );
}

function OpenRecord({ group }: { group: RecordGroup }): ReactElement {
  const record = formatRecord(group);
  return (
    <CardList>
      {group.pairings.length > 0 && (
        <CardHeading
          icon={<Icon name="sword-cross" size={15} color="primary" />}
          text={record}
          color="primary"
        />
      )}
      {group.pairings.map(match => (
        <SwissPairing key={match.id} match={match} />
      ))}
      {group.rows.length > 0 && <SwissTeams record={record} rows={group.rows} />}
    </CardList>
  );
}

function CardHeading({
  icon,
  text,
  color,
}: {
  icon: ReactNode;
  text: string;
  color: ColorName;
}): ReactElement {
  return (
    <View style={styles.heading}>
      {icon}
      <Text variant="overline" role="heading" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
});
