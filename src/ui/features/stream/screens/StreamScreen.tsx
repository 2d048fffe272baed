import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions } from 'react-native';

import { useMatch } from '@data/queries/matches';
import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { getMatchPhase, PHASE_TRAITS } from '@domain/matchPhase';
import { concealMatch } from '@domain/spoilers';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { getMatchTitle } from '@ui/shared/match/matchText';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';
import { useClock } from '@ui/shared/time/useClock';

import { StreamDetails } from '../components/StreamDetails';
import { StreamPlayer } from '../components/StreamPlayer';

const skeleton = (
  <>
    <SkeletonBlock height={270} radius={radii.card} />
    <SkeletonRows shape="match" count={1} />
  </>
);

export function StreamScreen({ route }: ScreenProps<'Stream'>): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const resource = useMatch(route.params.matchId);
  const spoilerSettings = useStoreSelector(selectSpoilerSettings);
  const title = resource.data && getMatchTitle(t, concealMatch(spoilerSettings, resource.data));
  const isMatchOver = useClock(
    now => resource.data !== undefined && !PHASE_TRAITS[getMatchPhase(resource.data, now)].hasStream,
  );
  const isFullScreen = width > height && resource.data !== undefined;
  return (
    <DetailScreen title={title} isHeaderHidden={isFullScreen}>
      {isFullScreen && <StatusBar hidden />}
      <QueryBoundary resource={resource} skeleton={skeleton}>
        {match => (
          <>
            <StreamPlayer
              channel={match.twitchChannel}
              isMatchOver={isMatchOver}
              isFullScreen={isFullScreen}
            />
            {!isFullScreen && <StreamDetails match={match} />}
          </>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
