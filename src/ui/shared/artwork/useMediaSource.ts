import { useState } from 'react';

import { useServices } from '@platform/services';

type MediaSource = { uri: string | null; handleError: () => void };

/** Resolves an API-relative image path. `uri` is null when there is no image or it failed to load. */
export function useMediaSource(path: string | null): MediaSource {
  const { apiBaseUrl } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return {
    uri: path === null || path === failedPath ? null : `${apiBaseUrl}${path}`,
    handleError: () => setFailedPath(path),
  };
}
