import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTargetName, type FavouriteTarget } from '@domain/followChanges';

import { FollowButton } from './FollowButton';

export function FavouriteStar({ target }: { target: FavouriteTarget }): ReactElement {
  const { t } = useTranslation();
  const name = getTargetName(target);
  return (
    <FollowButton
      target={target}
      on={{ icon: 'star', color: 'star', label: t('favourites.star.remove', { name }) }}
      off={{ icon: 'star-outline', color: 'textMuted', label: t('favourites.star.add', { name }) }}
    />
  );
}
