import type { ReactElement } from 'react';

import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';

export function DirectorySkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock width={48} height={14} />
      <SkeletonRows shape="list" count={8} />
    </>
  );
}
