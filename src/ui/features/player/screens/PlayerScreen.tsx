import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerPortrait } from '@ui/shared/artwork/PlayerPortrait';
import { Card } from '@ui/shared/components/Card';
import { Text } from '@ui/shared/components/Text';
import { FavouriteStar } from '@ui/shared/follow/FavouriteStar';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { HeroScreen } from '@ui/shared/layout/HeroScreen';
import { ProfileBanner, ProfileBannerSkeleton } from '@ui/shared/layout/ProfileBanner';
import { TeamMatchSection } from '@ui/shared/match/TeamMatchSection';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { RelatedNewsSection } from '@ui/shared/news/RelatedNewsSection';
import { OmittedMatchesNote } from '@ui/shared/spoilers/OmittedMatchesNote';
import { MessageState } from '@ui/shared/states/MessageState';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';

import { CurrentTeamCard } from '../components/CurrentTeamCard';
import { FormerTeamsSection } from '../components/FormerTeamsSection';
import { PlayerStatisticsSections } from '../components/PlayerStatisticsSections';
import { usePlayerScreen } from '../hooks/usePlayerScreen';

const PORTRAIT_SIZE = 88;

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation();
  const { resource, splitChoice, subtitle, recentMatches, omittedMatches } = usePlayerScreen(
    route.params.playerId,
  );
  const { data } = resource;
  return (
    <HeroScreen
      resource={resource}
      title={data?.handle}
      accentColors={data ? [data.team?.accentColor ?? null] : []}
      actions={data && <FavouriteStar target={{ kind: 'player', player: data }} isInHeader />}
      skeleton={<PlayerSkeleton />}
    >
      {player => {
        const { handle, fullName, age, photoUrl, team, standing, statistics, formerTeams, news } = player;
        return (
          <>
            <ProfileBanner
              artwork={
                <PlayerPortrait photoUrl={photoUrl} accentColor={team?.accentColor} size={PORTRAIT_SIZE} />
              }
              title={handle}
            >
              {Boolean(fullName) && <Text>{fullName}</Text>}
              <Text variant="small" color="textMuted">
                {joinDetails(subtitle, age !== null && t('player.age', { age }))}
              </Text>
            </ProfileBanner>
            {team ? (
              <CurrentTeamCard team={team} standing={standing} />
            ) : (
              <Card>
                <MessageState
                  icon="account-search-outline"
                  title={t('common.freeAgent')}
                  hint={t('player.freeAgentHint', { handle })}
                />
              </Card>
            )}
            {statistics && (
              <PlayerStatisticsSections player={player} latest={statistics} splitChoice={splitChoice} />
            )}
            {team && (
              <>
                <TeamMatchSection
                  title={t('player.recentMatches')}
                  matches={recentMatches}
                  team={team}
                  emptyMessage={t('player.noMatches', { team: team.name })}
                />
                <OmittedMatchesNote homeLeagueIds={[team.leagueId]} omittedMatches={omittedMatches} />
              </>
            )}
            <FormerTeamsSection formerTeams={formerTeams} />
            <RelatedNewsSection
              homeLeagueIds={[team?.leagueId ?? null]}
              title={t('team.news')}
              items={news}
            />
          </>
        );
      }}
    </HeroScreen>
  );
}

function PlayerSkeleton(): ReactElement {
  return (
    <>
      <ProfileBannerSkeleton size={PORTRAIT_SIZE} radius={radii.pill} />
      <SkeletonRows shape="list" count={1} />
      <SkeletonBlock width={140} height={22} />
      <SkeletonRows shape="match" count={5} />
    </>
  );
}
