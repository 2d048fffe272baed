import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatchGroup } from '@domain/matchGroups';
import type { Match } from '@domain/types';

import { CardSegment } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { PagedList } from '../layout/PagedList';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { spacing } from '../theme/tokens';
import { MatchRow } from './MatchRow';
import type { MatchRowDetail } from './MatchRowCentre';
import { useHasActionColumn } from './useHasActionColumn';

/** With `leagueId`, a link to that league's split. A callback would render every heading on each list change. */
type Heading = { title: string; subtitle: string; leagueId?: string; splitId?: string };
type Row = { match: Match; heading: Heading | null; isLast: boolean };

type Props = {
  groups: MatchGroup[];
  getHeading: (group: MatchGroup) => Heading;
  detail: MatchRowDetail;
  paging: ComponentProps<typeof PagedList>['paging'];
  footer: ReactElement | null;
};

/** A paged list with a heading and a card for each group of matches. */
export function GroupedMatchList({ groups, getHeading, detail, paging, footer }: Props): ReactElement {
  const hasActionColumn = useHasActionColumn(groups.flatMap(group => group.matches));
  const rows = groups.flatMap(group =>
    group.matches.map<Row>((match, index) => ({
      match,
      heading: index === 0 ? getHeading(group) : null,
      isLast: index === group.matches.length - 1,
    })),
  );
  return (
    <PagedList
      data={rows}
      paging={paging}
      keyExtractor={row => row.match.id}
      getItemType={row => (row.heading ? 'first' : 'following')}
      renderItem={({ item }) => <GroupRow {...item} detail={detail} hasActionColumn={hasActionColumn} />}
      ListFooterComponent={footer}
    />
  );
}

type RowProps = Row & { detail: MatchRowDetail; hasActionColumn: boolean };

function GroupRow({ match, heading, isLast, detail, hasActionColumn }: RowProps): ReactElement {
  return (
    <View style={isLast && styles.lastRow}>
      {heading && <GroupHeading {...heading} />}
      <CardSegment isFirst={heading !== null} isLast={isLast}>
        <MatchRow match={match} detail={detail} hasActionColumn={hasActionColumn} />
      </CardSegment>
    </View>
  );
}

function GroupHeading({ title, subtitle, leagueId, splitId }: Heading): ReactElement {
  const openScreen = useOpenScreen();
  const text = (
    <View style={styles.heading}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="small" color="textMuted" style={styles.subtitle}>
        {subtitle}
      </Text>
    </View>
  );
  if (!leagueId) return <View style={styles.headingRow}>{text}</View>;
  return (
    <Touchable
      role="link"
      label={`${title}, ${subtitle}`}
      onPress={() => openScreen('League', { leagueId, splitId })}
      style={styles.link}
    >
      {text}
      <Icon name="chevron-right" size={22} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  headingRow: { flexDirection: 'row', paddingBottom: spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center' },
  subtitle: { flexShrink: 1 },
  lastRow: { paddingBottom: spacing.xl },
});
