import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarFeedButton } from '@ui/shared/calendarFeed/CalendarFeedButton';
import { FavouriteStar } from '@ui/shared/follow/FavouriteStar';
import { HeroScreen } from '@ui/shared/layout/HeroScreen';
import { ProfileBannerSkeleton } from '@ui/shared/layout/ProfileBanner';
import { TeamMatchSection } from '@ui/shared/match/TeamMatchSection';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { RelatedNewsSection } from '@ui/shared/news/RelatedNewsSection';
import { OmittedMatchesNote } from '@ui/shared/spoilers/OmittedMatchesNote';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';

import { RosterSection } from '../components/RosterSection';
import { TEAM_LOGO_SIZE, TeamBanner } from '../components/TeamBanner';
import { TeamRecordCard } from '../components/TeamRecordCard';
import { TeamStatisticsSections } from '../components/TeamStatisticsSections';
import { TitlesSection } from '../components/TitlesSection';
import { useTeamScreen } from '../hooks/useTeamScreen';

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const {
    resource,
    splitChoice,
    upcomingMatches,
    recentResults,
    omittedMatches,
    isProtected,
    openMatchList,
  } = useTeamScreen(route.params.teamId);
  const { data } = resource;
  const actions = data && (
    <>
      <CalendarFeedButton collection="teams" id={data.id} name={data.name} isProtected={isProtected} />
      <FavouriteStar target={{ kind: 'team', team: data }} isInHeader />
    </>
  );
  return (
    <HeroScreen
      resource={resource}
      title={data?.name}
      accentColors={data ? [data.accentColor] : []}
      actions={actions}
      skeleton={<TeamSkeleton />}
    >
      {team => (
        <>
          <TeamBanner team={team} />
          <TeamRecordCard team={team} />
          <TeamMatchSection
            title={t('team.upcoming.title')}
            action={{ label: t('common.seeAll'), onPress: () => openMatchList('upcoming') }}
            matches={upcomingMatches}
            team={team}
            emptyMessage={t(isProtected ? 'spoilers.noneListed' : 'team.upcoming.emptyHint')}
          />
          <OmittedMatchesNote homeLeagueIds={[team.leagueId]} omittedMatches={omittedMatches.upcoming} />
          <RosterSection players={team.roster} accentColor={team.accentColor} />
          <TeamMatchSection
            title={t('team.recentResults')}
            action={{ label: t('common.seeAll'), onPress: () => openMatchList('results') }}
            matches={recentResults}
            team={team}
            emptyMessage={t(isProtected ? 'spoilers.noneListed' : 'team.results.emptyHint')}
          />
          <OmittedMatchesNote homeLeagueIds={[team.leagueId]} omittedMatches={omittedMatches.results} />
          {team.statistics && (
            <TeamStatisticsSections team={team} latest={team.statistics} splitChoice={splitChoice} />
          )}
          <TitlesSection team={team} />
          <RelatedNewsSection homeLeagueIds={[team.leagueId]} title={t('team.news')} items={team.news} />
        </>
      )}
    </HeroScreen>
  );
}

function TeamSkeleton(): ReactElement {
  return (
    <>
      <ProfileBannerSkeleton size={TEAM_LOGO_SIZE} radius={radii.sheet} />
      <SkeletonBlock height={68} radius={radii.card} />
      <SkeletonBlock width={110} height={22} />
      <SkeletonRows shape="match" count={3} />
      <SkeletonBlock width={80} height={22} />
      <SkeletonBlock height={124} radius={radii.card} />
    </>
  );
}
