import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataLayer } from '@data/dataContext';
import { useFavourites } from '@data/queries/favourites';
import { setFollowed } from '@data/sync/setFollowed';
import { getTargetId, getTargetName, type AlertLevel, type FavouriteTarget } from '@domain/followChanges';
import type { FavouriteKind } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { OptionSheet } from '@ui/shared/components/OptionSheet';
import { Section } from '@ui/shared/components/Section';
import { FavouriteArtwork } from '@ui/shared/follow/FavouriteArtwork';

const LEVELS_BY_KIND: Record<FavouriteKind, AlertLevel[]> = {
  team: ['all', 'results', 'muted'],
  league: ['all', 'results', 'playoffs', 'muted'],
  player: ['all', 'results', 'muted'],
};

function AlertLevelRow({ favourite }: { favourite: FavouriteTarget }): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getTargetName(favourite);
  const currentLevel = favourite.alertLevel ?? 'all';

  return (
    <>
      <ListRow
        leading={<FavouriteArtwork target={favourite} size={36} />}
        title={name}
        subtitle={t(`notifications.alertLevel.${currentLevel}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('notifications.alertLevelTitle', { name })}
        options={LEVELS_BY_KIND[favourite.kind].map(value => ({
          value,
          label: t(`notifications.alertLevel.${value}`),
        }))}
        value={currentLevel}
        onChange={alertLevel => setFollowed(dataLayer, { ...favourite, alertLevel }, true)}
      />
    </>
  );
}

export function AlertLevelSection(): ReactElement | null {
  const { t } = useTranslation();
  const { data: favourites = [] } = useFavourites();
  if (favourites.length === 0) return null;

  return (
    <Section variant="overline" title={t('notifications.sections.favourites')}>
      <CardList>
        {favourites.map(favourite => (
          <AlertLevelRow key={`${favourite.kind}:${getTargetId(favourite)}`} favourite={favourite} />
        ))}
      </CardList>
    </Section>
  );
}
