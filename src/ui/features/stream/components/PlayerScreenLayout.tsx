import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Resource } from '@data/queries/resource';
import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { concealMatch } from '@domain/spoilers';
import type { Match } from '@domain/types';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { getMatchTitle } from '@ui/shared/match/matchText';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

const skeleton = (
  <>
    <SkeletonBlock height={270} radius={radii.card} />
    <SkeletonRows shape="list" count={3} />
  </>
);

type Props<Data> = {
  resource: Resource<Data>;
  match: Match | undefined;
  children: (data: Data, isFullScreen: boolean) => ReactNode;
};

/** A screen under a match's title, which gives the whole window to its player in landscape. */
export function PlayerScreenLayout<Data>({ resource, match, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const spoilerSettings = useStoreSelector(selectSpoilerSettings);
  const isCompact = useIsCompact();
  const isFullScreen = width > height && match !== undefined;
  return (
    <DetailScreen
      title={match && getMatchTitle(t, concealMatch(spoilerSettings, match), isCompact ? 'code' : 'name')}
      isHeaderHidden={isFullScreen}
    >
      <QueryBoundary resource={resource} skeleton={skeleton}>
        {data => children(data, isFullScreen)}
      </QueryBoundary>
    </DetailScreen>
  );
}
