import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamDetail, TeamStatistics } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Section } from '@ui/shared/components/Section';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useLanguage } from '@ui/shared/i18n/useLanguage';
import { ChampionRow } from '@ui/shared/statistics/ChampionRow';
import type { Figure } from '@ui/shared/statistics/FigureCard';
import { ProfileStatistics, type SplitChoice } from '@ui/shared/statistics/ProfileStatistics';
import { RECORD_ARTWORK_SIZE, RecordRow } from '@ui/shared/statistics/RecordRow';
import { formatGameLength, formatPercent } from '@ui/shared/statistics/statisticsText';

type Props = { team: TeamDetail; latest: TeamStatistics; splitChoice: SplitChoice<TeamStatistics> };

export function TeamStatisticsSections({ team, latest, splitChoice }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function listFigures({ gameCount, winCount, averageLengthSeconds }: TeamStatistics): Figure[] {
    return [
      { label: t('statistics.figures.gameCount'), value: String(gameCount) },
      { label: t('statistics.figures.winRate'), value: formatPercent(language, winCount / gameCount) },
      {
        label: t('statistics.figures.averageLength'),
        value: averageLengthSeconds === null ? null : formatGameLength(averageLengthSeconds),
      },
    ];
  }

  return (
    <ProfileStatistics
      latest={latest}
      homeLeagueId={team.leagueId}
      splitChoice={splitChoice}
      listFigures={listFigures}
    >
      {statistics => (
        <>
          <SidesSection statistics={statistics} />
          <DraftSections statistics={statistics} teamCode={team.code} />
        </>
      )}
    </ProfileStatistics>
  );
}

function SidesSection({ statistics }: { statistics: TeamStatistics }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const sides = (['blue', 'red'] as const).filter(side => statistics[`${side}Side`].gameCount > 0);
  if (sides.length === 0) return null;
  return (
    <Section title={t('statistics.winRateBySide')} variant="overline">
      <CardList>
        {sides.map(side => {
          const { gameCount, winCount } = statistics[`${side}Side`];
          return (
            <RecordRow
              key={side}
              leading={
                <View style={styles.artwork}>
                  <Icon name="flag-variant" color={`${side}Side`} />
                </View>
              }
              title={t(`games.side.${side}`)}
              subtitle={joinDetails(
                formatPercent(language, winCount / gameCount),
                t('statistics.gameCount', { count: gameCount }),
              )}
              gameCount={gameCount}
              winCount={winCount}
            />
          );
        })}
      </CardList>
    </Section>
  );
}

type DraftProps = { statistics: TeamStatistics; teamCode: string };

function DraftSections({ statistics: { picks, bans }, teamCode }: DraftProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {picks.length > 0 && (
        <Section title={t('statistics.mostPicked')} variant="overline">
          <CardList>
            {picks.map(pick => (
              <ChampionRow
                key={pick.champion.id}
                subtitle={t('statistics.pickCount', { count: pick.gameCount })}
                {...pick}
              />
            ))}
          </CardList>
        </Section>
      )}
      {bans.length > 0 && (
        <Section title={t('statistics.mostBanned', { team: teamCode })} variant="overline">
          <CardList>
            {bans.map(({ champion, gameCount }) => (
              <ChampionRow
                key={champion.id}
                champion={champion}
                subtitle={t('statistics.banCount', { count: gameCount })}
              />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ artwork: { width: RECORD_ARTWORK_SIZE, alignItems: 'center' } });
