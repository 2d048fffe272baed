import { useEffect, useState } from 'react';

import { useIsOnline } from '@data/useIsOnline';
import { useServices } from '@platform/services';

const RETRY_DELAY_MS = 30_000;

type MediaSource = { uri: string | null; handleError: () => void };

/** Resolves an API-relative image path. `uri` is null when there is no image or it failed to load. */
export function useMediaSource(path: string | null): MediaSource {
  const { apiBaseUrl } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const isOnline = useIsOnline();

  // A tab stays mounted, so an image that failed once would otherwise stay missing until a restart.
  useEffect(() => {
    if (failedPath === null || !isOnline) return;
    const timer = setTimeout(() => setFailedPath(null), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedPath, isOnline]);

  return {
    uri: path === null || path === failedPath ? null : `${apiBaseUrl}${path}`,
    handleError: () => setFailedPath(path),
  };
}
