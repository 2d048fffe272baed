import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTargetName, type FavouriteTarget } from '@domain/followChanges';

import { FollowButton } from './FollowButton';

type Props = { target: FavouriteTarget; isInHeader?: boolean };

export function FavouriteStar({ target, isInHeader = false }: Props): ReactElement {
  const { t } = useTranslation();
  const name = getTargetName(target);
  return (
    <FollowButton
      target={target}
      on={{ icon: 'star', color: 'star', label: t('favourites.star.remove', { name }) }}
      off={{
        icon: 'star-outline',
        color: isInHeader ? 'text' : 'textMuted',
        label: t('favourites.star.add', { name }),
      }}
    />
  );
}
