import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagedResource } from '@data/queries/resource';
import type { CalendarEntry } from '@domain/calendarEntries';
import type { Match } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { CardSegment } from '@ui/shared/components/Card';
import { PagedList } from '@ui/shared/layout/PagedList';
import { MatchGroupHeader } from '@ui/shared/match/MatchGroupHeader';
import { MatchRow } from '@ui/shared/match/MatchRow';
import { spacing } from '@ui/shared/theme/tokens';

import { DayHeading } from './DayHeading';

type Props = {
  entries: CalendarEntry[];
  paging: PagedResource<Match>;
  isSingleDay: boolean;
  onShowFollowingDays: () => void;
};

export function CalendarList({ entries, paging, isSingleDay, onShowFollowingDays }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      paging={paging}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      stickyHeaderIndices={entries.flatMap((entry, index) => (entry.type === 'day' ? [index] : []))}
      // A sticky heading ignores the container's padding, so each row has its own.
      contentContainerStyle={styles.content}
      ListFooterComponent={
        isSingleDay && !paging.hasMore ? (
          <View style={styles.row}>
            <Button
              variant="secondary"
              label={t('calendar.showFollowingDays')}
              onPress={onShowFollowingDays}
            />
          </View>
        ) : null
      }
    />
  );
}

function renderEntry({ item, target }: ListRenderItemInfo<CalendarEntry>): ReactElement {
  if (item.type === 'day') return <DayHeading day={item.day} isStickyCopy={target === 'StickyHeader'} />;
  return (
    <CardRow
      match={item.match}
      isHeader={item.type === 'stage'}
      isLast={item.type === 'match' && item.isLast}
    />
  );
}

function CardRow({
  match,
  isHeader,
  isLast,
}: {
  match: Match;
  isHeader: boolean;
  isLast: boolean;
}): ReactElement {
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      <CardSegment isFirst={isHeader} isLast={isLast}>
        {isHeader ? <MatchGroupHeader match={match} /> : <MatchRow match={match} />}
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  row: { paddingHorizontal: spacing.gutter },
  lastRow: { paddingBottom: spacing.md },
});
