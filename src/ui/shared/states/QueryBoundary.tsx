import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '@data/queries/resource';

import { ScreenScroll } from '../layout/ScreenScroll';
import { LoadFailedState } from './LoadFailedState';
import { NotFoundState } from './NotFoundState';
import { Skeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

type Props<T> = {
  resource: Resource<T>;
  /** Skeleton blocks in the shape of the content, shown only when nothing is cached. */
  skeleton: ReactNode;
  children: (data: T) => ReactNode;
};

/** Renders the loading, not-found, error and offline states of a resource around its content. */
export function QueryBoundary<T>({ resource, skeleton, children }: Props<T>): ReactElement {
  const { data, failure, retry } = resource;

  if (failure?.kind === 'not-found') {
    return (
      <ScreenScroll>
        <NotFoundState />
      </ScreenScroll>
    );
  }
  if (data !== undefined) {
    return (
      <>
        {failure && (
          <StaleDataBanner
            updatedAt={failure.updatedAt}
            onRetry={failure.kind === 'unreachable' ? retry : undefined}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (failure === null) return <Skeleton>{skeleton}</Skeleton>;

  return (
    <ScreenScroll>
      <LoadFailedState isOffline={failure.kind === 'offline'} onRetry={retry} />
    </ScreenScroll>
  );
}
