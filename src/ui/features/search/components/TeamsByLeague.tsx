import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@domain/types';
import { TeamDirectory } from '@ui/shared/directory/TeamDirectory';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MessageState } from '@ui/shared/states/MessageState';

import { StarredTeamRow } from './StarredTeamRow';

export function TeamsByLeague({
  teams,
  onRefresh,
}: {
  teams: Team[];
  onRefresh: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScroll onRefresh={onRefresh}>
      {teams.length === 0 && (
        <MessageState icon="shield-outline" title={t('search.noTeams')} hint={t('search.noTeamsHint')} />
      )}
      <TeamDirectory teams={teams} renderTeam={team => <StarredTeamRow key={team.id} team={team} />} />
    </ScreenScroll>
  );
}
