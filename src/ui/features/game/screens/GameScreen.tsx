import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabStrip } from '@ui/shared/components/TabStrip';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';

import { GameContent } from '../components/GameContent';
import { useGameScreen } from '../hooks/useGameScreen';

export function GameScreen({ route }: ScreenProps<'Game'>): ReactElement {
  const { t } = useTranslation();
  const { gameNumber } = route.params;
  const { resource, title, gameNumbers, selectGame } = useGameScreen(route.params);
  return (
    <DetailScreen title={title}>
      {gameNumbers.length > 1 && (
        <TabStrip
          tabs={gameNumbers.map(number => ({
            value: String(number),
            label: t('common.match.game', { number }),
          }))}
          value={String(gameNumber)}
          onChange={value => selectGame(Number(value))}
        />
      )}
      <QueryBoundary resource={resource} skeleton={<GameSkeleton />}>
        {({ match, games }) => (
          <ScreenScroll onRefresh={resource.refresh}>
            <GameContent match={match} games={games} gameNumber={gameNumber} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}

function GameSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={210} radius={radii.card} />
      <SkeletonBlock width={90} height={22} />
      <SkeletonRows shape="match" count={5} />
    </>
  );
}
