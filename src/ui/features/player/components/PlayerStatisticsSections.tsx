import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerDetail, PlayerStatistics } from '@domain/types';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useLanguage } from '@ui/shared/i18n/useLanguage';
import { ChampionRow } from '@ui/shared/statistics/ChampionRow';
import type { Figure } from '@ui/shared/statistics/FigureCard';
import { ProfileStatistics, type SplitChoice } from '@ui/shared/statistics/ProfileStatistics';
import { formatTenths, formatPercent } from '@ui/shared/statistics/statisticsText';

import { ExpandableSection } from './ExpandableSection';
import { RecentGameRow } from './RecentGameRow';

type Props = { player: PlayerDetail; latest: PlayerStatistics; splitChoice: SplitChoice<PlayerStatistics> };

export function PlayerStatisticsSections({ player, latest, splitChoice }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function listFigures({
    gameCount,
    kda,
    creepScorePerMinute,
    killParticipation,
  }: PlayerStatistics): Figure[] {
    return [
      { label: t('statistics.figures.gameCount'), value: String(gameCount) },
      { label: t('statistics.figures.kda'), value: kda === null ? null : formatTenths(language, kda) },
      {
        label: t('statistics.figures.creepScorePerMinute'),
        value: creepScorePerMinute === null ? null : formatTenths(language, creepScorePerMinute),
      },
      {
        label: t('statistics.figures.killParticipation'),
        value: killParticipation === null ? null : formatPercent(language, killParticipation),
      },
    ];
  }

  return (
    <ProfileStatistics
      latest={latest}
      homeLeagueId={player.team?.leagueId ?? null}
      splitChoice={splitChoice}
      listFigures={listFigures}
    >
      {({ champions, recentGames }) => (
        <>
          <ExpandableSection
            title={t('statistics.champions')}
            rows={champions.map(({ champion, gameCount, winCount, kda }) => (
              <ChampionRow
                key={champion.id}
                champion={champion}
                subtitle={joinDetails(
                  t('statistics.gameCount', { count: gameCount }),
                  kda !== null && t('statistics.kda', { value: formatTenths(language, kda) }),
                )}
                gameCount={gameCount}
                winCount={winCount}
              />
            ))}
          />
          <ExpandableSection
            title={t('statistics.recentGames')}
            rows={recentGames.map(game => (
              <RecentGameRow key={`${game.match.id}:${game.number}`} game={game} />
            ))}
          />
        </>
      )}
    </ProfileStatistics>
  );
}
