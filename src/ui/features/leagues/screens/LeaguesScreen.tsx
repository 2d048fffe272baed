import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import type { LeagueOverview } from '@domain/types';
import { Section } from '@ui/shared/components/Section';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { TabScreen } from '@ui/shared/layout/TabScreen';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { spacing } from '@ui/shared/theme/tokens';

import { LeagueCard, LeagueCardSkeleton } from '../components/LeagueCard';
import { useLeaguesScreen } from '../hooks/useLeaguesScreen';

export function LeaguesScreen(): ReactElement {
  const { t } = useTranslation();
  const { resource, leadingLeagues, internationalEvents } = useLeaguesScreen();
  return (
    <TabScreen title={t('common.tabs.Leagues')}>
      <QueryBoundary
        resource={resource}
        skeleton={REGIONAL_LEAGUE_IDS.map(id => (
          <LeagueCardSkeleton key={id} />
        ))}
      >
        {leagues => (
          <ScreenScroll onRefresh={resource.refresh}>
            {leagues.length === 0 ? (
              <MessageState
                icon="trophy-outline"
                title={t('leagues.empty.title')}
                hint={t('leagues.empty.hint')}
              />
            ) : (
              <LeagueCards leagues={leadingLeagues} />
            )}
            {internationalEvents.length > 0 && (
              <Section title={t('leagues.internationalEvents')}>
                <LeagueCards leagues={internationalEvents} />
              </Section>
            )}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

function LeagueCards({ leagues }: { leagues: LeagueOverview[] }): ReactElement {
  return (
    <View style={styles.cards}>
      {leagues.map(league => (
        <LeagueCard key={league.id} league={league} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
