import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@ui/shared/components/Card';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { TabScreen } from '@ui/shared/layout/TabScreen';
import { MatchListSection } from '@ui/shared/match/MatchListSection';
import { NewsListSection } from '@ui/shared/news/NewsListSection';
import { RelatedNewsSection } from '@ui/shared/news/RelatedNewsSection';
import { OmittedMatchesNote } from '@ui/shared/spoilers/OmittedMatchesNote';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';

import { CatchUpSection } from '../components/CatchUpSection';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { LiveStrip } from '../components/LiveStrip';
import { NextMatchesSection } from '../components/NextMatchesSection';
import { useHomeScreen } from '../hooks/useHomeScreen';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    resource,
    promptPosition,
    liveMatches,
    nextMatches,
    recentResults,
    catchUp,
    omittedMatches,
    canOmitMatches,
    favouriteLeagueIds,
    openBrowse,
    openCalendar,
    openNews,
  } = useHomeScreen();

  const newsAction = { label: t('home.allNews'), onPress: openNews };
  const prompt = (
    <Card>
      <MessageState
        icon="star-outline"
        title={t('home.personalise')}
        hint={t('home.personaliseHint')}
        action={{ label: t('home.browse'), onPress: openBrowse }}
      />
    </Card>
  );

  return (
    <TabScreen title={t('home.title')}>
      <QueryBoundary resource={resource} skeleton={<HomeSkeleton />}>
        {({ isPersonalised, news }) => (
          <ScreenScroll onRefresh={resource.refresh}>
            <LiveStrip matches={liveMatches} />
            {promptPosition === 'before' && prompt}
            <NextMatchesSection
              matches={nextMatches}
              isPersonalised={isPersonalised}
              canOmitMatches={canOmitMatches}
              onOpenCalendar={openCalendar}
            />
            {canOmitMatches && <OmittedMatchesNote homeLeagueIds={[]} omittedMatches={omittedMatches} />}
            <CatchUpSection catchUp={catchUp} />
            {isPersonalised ? (
              <RelatedNewsSection
                title={t('home.yourNews')}
                action={newsAction}
                items={news}
                homeLeagueIds={favouriteLeagueIds}
              />
            ) : (
              <NewsListSection title={t('home.latestNews')} action={newsAction} items={news} />
            )}
            <MatchListSection title={t('home.recentResults')} matches={recentResults} detail="league" />
            {promptPosition === 'after' && prompt}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
