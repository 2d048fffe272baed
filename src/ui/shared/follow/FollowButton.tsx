import type { ReactElement } from 'react';

import { useDataLayer } from '@data/dataContext';
import { useIsFollowed } from '@data/queries/follows';
import { setFollowed } from '@data/sync/setFollowed';
import { getTargetId, type FollowTarget } from '@domain/followChanges';

import type { IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { PopOnChange } from '../components/PopOnChange';
import type { ColorName } from '../theme/palettes';

type Appearance = { icon: IconName; color: ColorName; label: string };
type Props = { target: FollowTarget; on: Appearance; off: Appearance; size?: number };

/** Subscribes to its own target, so a change renders this button and not the row around it. */
export function FollowButton({ target, on, off, size }: Props): ReactElement {
  const dataLayer = useDataLayer();
  const isFollowed = useIsFollowed(target);
  return (
    <PopOnChange value={isFollowed} recordId={getTargetId(target)}>
      <IconButton
        {...(isFollowed ? on : off)}
        size={size}
        onPress={() => setFollowed(dataLayer, target, !isFollowed)}
      />
    </PopOnChange>
  );
}
