import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavourites } from '@data/queries/favourites';
import { filterByKind } from '@domain/followChanges';
import type { FavouriteKind } from '@domain/types';
import { TabStrip } from '@ui/shared/components/TabStrip';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonRows } from '@ui/shared/states/Skeleton';

import { FavouriteList } from './FavouriteList';

const KINDS: FavouriteKind[] = ['team', 'league', 'player'];

export function FavouriteTabs(): ReactElement {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<FavouriteKind>('team');
  const resource = useFavourites();
  const tabs = KINDS.map(kind => ({
    value: kind,
    label: t(`favourites.tabs.${kind}`),
    count: resource.data && filterByKind(resource.data, kind).length,
  }));

  return (
    <>
      <TabStrip tabs={tabs} value={selectedKind} onChange={setSelectedKind} />
      <QueryBoundary resource={resource} skeleton={<SkeletonRows shape="list" count={4} />}>
        {favourites => (
          <ScreenScroll key={selectedKind} onRefresh={resource.refresh}>
            <FavouriteList kind={selectedKind} favourites={filterByKind(favourites, selectedKind)} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </>
  );
}
