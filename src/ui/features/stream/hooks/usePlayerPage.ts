import { useEffect, useState } from 'react';

import {
  getNextStreamStatus,
  parseStreamEvent,
  type StreamEvent,
  type StreamStatus,
} from '@domain/streamStatus';
import { useServices, type StreamViewProps } from '@platform/services';

// Twitch documents no error event, so a failed embed is detected by a timeout.
const PLAYER_TIMEOUT_MS = 15_000;

type PlayerPage = {
  status: StreamStatus;
  /** The key of the `StreamView`, which a reload changes. */
  loadCount: number;
  viewProps: StreamViewProps;
  reload: () => void;
};

/** Follows the API's player page at `path`. Key the calling component by what it plays. */
export function usePlayerPage(path: string, onEvent?: (event: StreamEvent) => void): PlayerPage {
  const { apiBaseUrl } = useServices();
  const [status, setStatus] = useState<StreamStatus>('loading');
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(
      () => setStatus(current => getNextStreamStatus(current, 'timeout')),
      PLAYER_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [loadCount]);

  function handleMessage(data: string): void {
    const event = parseStreamEvent(data);
    if (event === null) return;
    setStatus(current => getNextStreamStatus(current, event));
    onEvent?.(event);
  }

  return {
    status,
    loadCount,
    viewProps: {
      url: `${apiBaseUrl}${path}`,
      onMessage: handleMessage,
      onFailure: () => setStatus('failed'),
    },
    reload() {
      setStatus('loading');
      setLoadCount(loadCount + 1);
    },
  };
}
