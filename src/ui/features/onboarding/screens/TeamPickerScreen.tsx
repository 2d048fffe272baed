import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDataLayer } from '@data/dataContext';
import { useTeams } from '@data/queries/teams';
import { setFollowed } from '@data/sync/setFollowed';
import { getLeagueCode, REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import type { Team } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { Chip, ChipRow } from '@ui/shared/components/Chip';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { Screen } from '@ui/shared/layout/Screen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { spacing } from '@ui/shared/theme/tokens';

import { TeamGrid, TeamGridSkeleton } from '../components/TeamGrid';

export function TeamPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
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
    selectedTeams.forEach(team => setFollowed(dataLayer, { kind: 'team', team }, true));
    openHome();
  }

  const count = selectedTeams.length;
  return (
    <Screen>
      <View style={styles.header}>
        <Touchable label={t('onboarding.skip')} onPress={openHome} style={styles.skip}>
          <Text variant="bodyStrong" color="textMuted" align="right">
            {t('onboarding.skip')}
          </Text>
        </Touchable>
        <Text variant="display" role="heading">
          {t('onboarding.title')}
        </Text>
        <Text color="textMuted">{t('onboarding.hint')}</Text>
      </View>
      <ChipRow>
        {REGIONAL_LEAGUE_IDS.map(id => (
          <Chip
            key={id}
            role="radio"
            text={getLeagueCode(id)}
            isSelected={id === leagueId}
            onPress={() => setLeagueId(id)}
          />
        ))}
      </ChipRow>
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
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Button
          label={count === 0 ? t('onboarding.pick') : t('onboarding.follow', { count })}
          isDisabled={count === 0}
          onPress={followSelectedTeams}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  skip: { alignSelf: 'flex-end', justifyContent: 'center' },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
