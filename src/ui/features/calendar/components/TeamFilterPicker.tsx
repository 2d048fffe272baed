import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeams } from '@data/queries/teams';
import { splitAtMatch } from '@domain/textMatch';
import type { Team } from '@domain/types';
import { SearchField } from '@ui/shared/components/SearchField';
import { TeamDirectory } from '@ui/shared/directory/TeamDirectory';
import { TeamRow } from '@ui/shared/directory/TeamRow';
import { LoadFailedState } from '@ui/shared/states/LoadFailedState';
import { MessageState } from '@ui/shared/states/MessageState';
import { Skeleton, SkeletonRows } from '@ui/shared/states/Skeleton';

type Props = { onSelectTeam: (team: Team) => void };

/** Mounted only while its sheet is open, so the calendar opens with one request. It searches offline too. */
export function TeamFilterPicker({ onSelectTeam }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={t('calendar.searchTeams')} value={query} onChangeText={setQuery} />
      <TeamResults query={query.trim()} onSelectTeam={onSelectTeam} />
    </>
  );
}

function matchesQuery({ name, code }: Team, query: string): boolean {
  return query === '' || [name, code].some(text => splitAtMatch(text, query).match !== '');
}

function TeamResults({ query, onSelectTeam }: Props & { query: string }): ReactElement {
  const { t } = useTranslation();
  const { data, failure, retry } = useTeams('all');
  const teams = data?.filter(team => matchesQuery(team, query));

  if (teams === undefined) {
    return failure === null ? (
      <Skeleton>
        <SkeletonRows shape="list" count={6} />
      </Skeleton>
    ) : (
      <LoadFailedState isOffline={failure.kind === 'offline'} onRetry={retry} />
    );
  }
  if (teams.length === 0) {
    return (
      <MessageState icon="magnify-close" title={t('calendar.noTeams')} hint={t('calendar.noTeamsHint')} />
    );
  }
  return (
    <TeamDirectory
      teams={teams}
      renderTeam={team => (
        <TeamRow key={team.id} team={team} query={query} onPress={() => onSelectTeam(team)} />
      )}
    />
  );
}
