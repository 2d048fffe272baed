import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@ui/shared/components/Sheet';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { TabScreen } from '@ui/shared/layout/TabScreen';
import { OmittedMatchesNote } from '@ui/shared/spoilers/OmittedMatchesNote';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { spacing } from '@ui/shared/theme/tokens';

import { CalendarList } from '../components/CalendarList';
import { DayStrip } from '../components/DayStrip';
import { FilterBar } from '../components/FilterBar';
import { MonthPicker } from '../components/MonthPicker';
import { TeamFilterPicker } from '../components/TeamFilterPicker';
import { useCalendarScreen } from '../hooks/useCalendarScreen';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const calendar = useCalendarScreen();
  const { resource, entries, selectedDay, openedSheet, setOpenedSheet, selectDay, updateFilter } = calendar;

  const emptyState = calendar.isFiltered ? (
    <MessageState
      icon="calendar-search"
      title={t('calendar.noMatches')}
      hint={t('calendar.noMatchesHint')}
      action={{ label: t('calendar.clearFilters'), onPress: calendar.clearFilters }}
    />
  ) : (
    <MessageState
      icon="calendar-clock-outline"
      title={t('calendar.offSeason')}
      hint={t('calendar.offSeasonHint')}
      action={{ label: t('calendar.pickDate'), onPress: () => setOpenedSheet('date') }}
    />
  );

  return (
    <TabScreen title={t('common.tabs.Calendar')}>
      <DayStrip
        selectedDay={selectedDay}
        onSelectDay={selectDay}
        onOpenPicker={() => setOpenedSheet('date')}
      />
      <FilterBar
        filter={calendar.filter}
        isSignedIn={calendar.isSignedIn}
        onChange={updateFilter}
        onOpenTeamPicker={() => setOpenedSheet('team')}
      />
      {calendar.omittedMatches && (
        <OmittedMatchesNote homeLeagueIds={[]} omittedMatches={calendar.omittedMatches} style={styles.note} />
      )}
      <QueryBoundary resource={resource} skeleton={<CalendarSkeleton />}>
        {() =>
          entries.length === 0 && !resource.hasMore ? (
            <ScreenScroll onRefresh={resource.refresh}>{emptyState}</ScreenScroll>
          ) : (
            <CalendarList
              key={calendar.listKey}
              entries={entries}
              paging={resource}
              isSingleDay={calendar.isSingleDay}
              onShowFollowingDays={calendar.showFollowingDays}
            />
          )
        }
      </QueryBoundary>
      <Sheet isOpen={openedSheet === 'date'} onClose={() => setOpenedSheet(null)}>
        <MonthPicker selectedDay={selectedDay} onSelectDay={selectDay} />
      </Sheet>
      <Sheet
        isOpen={openedSheet === 'team'}
        onClose={() => setOpenedSheet(null)}
        title={t('calendar.pickTeam')}
        isTall
      >
        <TeamFilterPicker onSelectTeam={team => updateFilter({ team })} />
      </Sheet>
    </TabScreen>
  );
}

function CalendarSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock width={180} height={22} />
      <SkeletonRows shape="match" count={3} />
      <SkeletonRows shape="match" count={3} />
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.gutter } });
