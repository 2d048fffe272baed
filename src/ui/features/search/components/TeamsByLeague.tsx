import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeams } from '@data/queries/teams';
import { TeamDirectory } from '@ui/shared/directory/TeamDirectory';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';

import { DirectorySkeleton } from './DirectorySkeleton';
import { StarredTeamRow } from './StarredTeamRow';

export function TeamsByLeague(): ReactElement {
  const { t } = useTranslation();
  const resource = useTeams();
  return (
    <QueryBoundary resource={resource} skeleton={<DirectorySkeleton />}>
      {teams => (
        <ScreenScroll onRefresh={resource.refresh}>
          {teams.length === 0 && (
            <MessageState icon="shield-outline" title={t('search.noTeams')} hint={t('search.noTeamsHint')} />
          )}
          <TeamDirectory teams={teams} renderTeam={team => <StarredTeamRow key={team.id} team={team} />} />
        </ScreenScroll>
      )}
    </QueryBoundary>
  );
}
