import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataLayer } from '@data/dataContext';
import { useTeams } from '@data/queries/teams';
import { followTargets } from '@data/sync/setFollowed';
import { REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import type { Team } from '@domain/types';
import { LeagueChips } from '@ui/shared/directory/LeagueChips';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';

import { QuestionLayout } from '../components/QuestionLayout';
import { TeamGrid, TeamGridSkeleton } from '../components/TeamGrid';

export function TeamPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dataLayer = useDataLayer();
  const resource = useTeams();
  const [leagueId, setLeagueId] = useState(REGIONAL_LEAGUE_IDS[0]);
  const [selectedTeams, setSelectedTeams] = useState<Team[]>([]);

  function toggleTeam(team: Team): void {
    const others = selectedTeams.filter(selected => selected.id !== team.id);
    setSelectedTeams(others.length < selectedTeams.length ? others : [...others, team]);
  }

  function openHome(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  function followSelectedTeams(): void {
    followTargets(
      dataLayer,
      selectedTeams.map(team => ({ kind: 'team', team })),
    );
    openHome();
  }

  const count = selectedTeams.length;
  return (
    <QuestionLayout
      title={t('onboarding.title')}
      hint={t('onboarding.hint')}
      action={{
        label: count === 0 ? t('onboarding.pick') : t('onboarding.follow', { count }),
        isDisabled: count === 0,
        onPress: followSelectedTeams,
      }}
      onSkip={openHome}
    >
      <LeagueChips selectedId={leagueId} onSelect={setLeagueId} />
      <QueryBoundary resource={resource} skeleton={<TeamGridSkeleton />}>
        {teams => (
          <ScreenScroll key={leagueId}>
            <TeamGrid
              teams={teams.filter(team => team.leagueId === leagueId)}
              selectedIds={selectedTeams.map(team => team.id)}
              onToggle={toggleTeam}
            />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </QuestionLayout>
  );
}
