import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSplitMatches } from '@data/queries/matches';
import { getDayKey } from '@domain/days';
import { getRoundName, groupAdjacentMatches } from '@domain/matchGroups';
import type { Match, Page } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { capitalizeFirstLetter } from '@ui/shared/i18n/capitalizeFirstLetter';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { GroupedMatchList } from '@ui/shared/match/GroupedMatchList';
import { describeStage } from '@ui/shared/match/matchText';
import { useClock } from '@ui/shared/time/useClock';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { EmptyTab } from './EmptyTab';

type Props = {
  splitId: string;
  list: 'results' | 'upcoming';
  firstPage: Page<Match>;
  onRefresh: () => Promise<void>;
};

/** The stage and round that `matches` share, or else their stages. */
function describeStages(t: TFunction, matches: Match[]): string {
  const stageTexts = new Set(matches.map(match => describeStage(t, match.stage, getRoundName(match))));
  const stageNames = new Set(matches.map(match => translateStageName(t, match.stage)));
  return joinDetails(...(stageTexts.size === 1 ? stageTexts : [...stageNames].sort()));
}

export function SplitMatchesTab({ splitId, list, firstPage, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone, formatDay } = useTimeFormatter();
  const minuteStartTime = useClock(now => now - (now % 60_000));

  /** These matches lead the list whatever their day, so their status is their heading. */
  function getLeadingStatus({ status, overdueAt }: Match): 'live' | 'postponed' | null {
    const isPastDue = status === 'postponed' && Date.parse(overdueAt) < minuteStartTime;
    return status === 'live' || isPastDue ? status : null;
  }

  function getTitle(match: Match): string {
    const status = getLeadingStatus(match);
    return status ? t(`common.phase.${status}`) : capitalizeFirstLetter(formatDay(match.startTime));
  }

  const pages = useSplitMatches(splitId, list, firstPage);
  const groups = groupAdjacentMatches(
    pages.data ?? [],
    match => getLeadingStatus(match) ?? getDayKey(match.startTime, timeZone),
  );

  async function refreshWithLeague(): Promise<void> {
    await Promise.all([onRefresh(), pages.refresh()]);
  }

  if (groups.length === 0) {
    return (
      <EmptyTab
        icon={list === 'results' ? 'scoreboard-outline' : 'calendar-blank-outline'}
        title={t(`leagues.${list}.emptyTitle`)}
        hint={t(`leagues.${list}.emptyHint`)}
        onRefresh={onRefresh}
      />
    );
  }
  const retryLabel = joinDetails(t('common.states.loadFailed'), t('common.states.retry'));
  const hasFailedPage = pages.hasMore && pages.failure?.kind === 'unreachable';
  return (
    <GroupedMatchList
      groups={groups}
      getHeading={({ matches }) => ({
        title: getTitle(matches[0]),
        subtitle: describeStages(t, matches),
      })}
      detail="none"
      paging={{ ...pages, refresh: refreshWithLeague }}
      footer={
        hasFailedPage ? <Button variant="secondary" label={retryLabel} onPress={pages.loadMore} /> : null
      }
    />
  );
}
