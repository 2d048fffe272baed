import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { GroupedMatchList } from '@ui/shared/match/GroupedMatchList';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { OmittedMatchesNote } from '@ui/shared/spoilers/OmittedMatchesNote';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonRows } from '@ui/shared/states/Skeleton';

import { useTeamMatchesScreen } from '../hooks/useTeamMatchesScreen';

export function TeamMatchesScreen({ route }: ScreenProps<'TeamMatches'>): ReactElement {
  const { t } = useTranslation();
  const { list } = route.params;
  const { resource, team, splitGroups, omittedMatches } = useTeamMatchesScreen(route.params);
  const note = (
    <OmittedMatchesNote homeLeagueIds={[team?.leagueId ?? null]} omittedMatches={omittedMatches} />
  );
  return (
    <DetailScreen title={joinDetails(team?.name, t(`team.${list}.title`))}>
      <QueryBoundary resource={resource} skeleton={<SkeletonRows shape="match" count={8} />}>
        {() =>
          splitGroups.length === 0 ? (
            <ScreenScroll onRefresh={resource.refresh}>
              <MessageState
                icon="calendar-blank-outline"
                title={t(`team.${list}.emptyTitle`)}
                hint={t(`team.${list}.emptyHint`)}
              />
              {note}
            </ScreenScroll>
          ) : (
            <GroupedMatchList
              groups={splitGroups}
              getHeading={({ matches: [match] }) => ({
                title: match.league.code,
                subtitle: match.splitName,
                leagueId: match.leagueId,
                splitId: match.splitId,
              })}
              detail="day"
              paging={resource}
              footer={note}
            />
          )
        }
      </QueryBoundary>
    </DetailScreen>
  );
}
