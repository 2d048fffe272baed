import { useEffect } from 'react';

import type { PagedResource } from '@data/queries/resource';

/** Spoiler protection can omit a whole page, and an empty list has no end to scroll to. */
export function useSkipOmittedPages(
  { hasMore, failure, loadMore }: PagedResource<unknown>,
  listedCount: number,
): void {
  const needsNextPage = listedCount === 0 && hasMore && failure === null;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);
}
