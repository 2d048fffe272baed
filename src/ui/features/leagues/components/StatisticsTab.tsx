import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SplitStatistics } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Footnote } from '@ui/shared/components/Footnote';
import { Section } from '@ui/shared/components/Section';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { useTableConcealment } from '@ui/shared/spoilers/useSpoilers';
import { MessageState } from '@ui/shared/states/MessageState';
import { ChampionRow } from '@ui/shared/statistics/ChampionRow';

import { LeadersSection } from './LeadersSection';

type Props = { leagueId: string; statistics: SplitStatistics; onRefresh: () => Promise<void> };

export function StatisticsTab({ leagueId, statistics, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { isHidden, reveal } = useTableConcealment(leagueId, statistics);
  if (isHidden) {
    return (
      <ScreenScroll onRefresh={onRefresh}>
        <MessageState
          icon="eye-off-outline"
          title={t('statistics.hiddenTitle')}
          hint={t('statistics.hiddenHint')}
          action={{ label: t('statistics.reveal'), onPress: reveal }}
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <LeadersSection statistics={statistics} />
      {statistics.champions.length > 0 && (
        <Section title={t('statistics.champions')}>
          <CardList>
            {statistics.champions.map(({ champion, gameCount, winCount, banCount }) => (
              <ChampionRow
                key={champion.id}
                champion={champion}
                subtitle={joinDetails(
                  gameCount > 0 && t('statistics.pickCount', { count: gameCount }),
                  banCount > 0 && t('statistics.banCount', { count: banCount }),
                )}
                gameCount={gameCount}
                winCount={winCount}
              />
            ))}
          </CardList>
          <Footnote icon="information-outline" text={t('statistics.championOrder')} />
        </Section>
      )}
    </ScreenScroll>
  );
}
