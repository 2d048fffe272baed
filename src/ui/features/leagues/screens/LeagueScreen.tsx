import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeagueDetail } from '@domain/types';
import { AccentGlow } from '@ui/shared/artwork/AccentGlow';
import { TabStrip } from '@ui/shared/components/TabStrip';
import { BackHeader } from '@ui/shared/layout/BackHeader';
import { ProfileBannerSkeleton } from '@ui/shared/layout/ProfileBanner';
import { Screen } from '@ui/shared/layout/Screen';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';

import { EmptyTab } from '../components/EmptyTab';
import { LEAGUE_LOGO_SIZE, LeagueHeader } from '../components/LeagueHeader';
import { PlayoffsTab } from '../components/PlayoffsTab';
import { SplitMatchesTab } from '../components/SplitMatchesTab';
import { StandingsTab } from '../components/StandingsTab';
import { StatisticsTab } from '../components/StatisticsTab';
import { useLeagueScreen, type LeagueTab } from '../hooks/useLeagueScreen';

export function LeagueScreen({ route }: ScreenProps<'League'>): ReactElement {
  const { t } = useTranslation();
  const { resource, league, split, selectSplit, tabs, tab, selectTab } = useLeagueScreen(route.params);
  const skeleton = (
    <>
      {!league && <ProfileBannerSkeleton size={LEAGUE_LOGO_SIZE} radius={radii.card} />}
      {!league && <SkeletonBlock height={32} />}
      {tab === 'standings' ? (
        <SkeletonRows shape="table" count={11} />
      ) : (
        <SkeletonRows shape="match" count={8} />
      )}
    </>
  );
  return (
    <Screen>
      <View style={styles.glow}>
        {league && <AccentGlow accentColors={[league.accentColor]} shape="hero" />}
      </View>
      {league ? <LeagueHeader league={league} split={split} onSelectSplit={selectSplit} /> : <BackHeader />}
      {split && (
        <TabStrip
          tabs={tabs.map(value => ({ value, label: t(`leagues.tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      )}
      <QueryBoundary resource={resource} skeleton={skeleton}>
        {detail => (
          <TabContent key={`${split?.id}:${tab}`} league={detail} tab={tab} onRefresh={resource.refresh} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

type TabContentProps = { league: LeagueDetail; tab: LeagueTab; onRefresh: () => Promise<void> };

function TabContent({ league, tab, onRefresh }: TabContentProps): ReactElement | null {
  const { t } = useTranslation();
  if (league.split === null) {
    return (
      <EmptyTab
        icon="calendar-clock-outline"
        title={t('leagues.noSplit.title')}
        hint={t('leagues.noSplit.hint', { league: league.code })}
        onRefresh={onRefresh}
      />
    );
  }
  if (tab === 'standings') return <StandingsTab league={league} onRefresh={onRefresh} />;
  if (tab === 'statistics') {
    return (
      league.statistics && (
        <StatisticsTab leagueId={league.id} statistics={league.statistics} onRefresh={onRefresh} />
      )
    );
  }
  if (tab === 'playoffs') return <PlayoffsTab league={league} onRefresh={onRefresh} />;
  return (
    <SplitMatchesTab splitId={league.split.id} list={tab} firstPage={league[tab]} onRefresh={onRefresh} />
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 240, pointerEvents: 'none' },
});
