import { useEffect } from 'react';

import { useServices } from '@platform/services';

import { getBackoffDelayMs } from '../backoff';
import { useViewer } from '../dataContext';
import { useIsOnline } from '../useIsOnline';

/** Registers this device for the signed-in user whenever it comes online, and retries with backoff. */
export function useDeviceRegistration(): void {
  const { pushChannel } = useServices();
  const { api } = useViewer();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    function scheduleRetry(): void {
      if (isStopped) return;
      retryTimer = setTimeout(registerChannel, getBackoffDelayMs(failureCount));
      failureCount += 1;
    }

    function registerChannel(): void {
      pushChannel.register().catch(scheduleRetry);
    }

    const unsubscribe = pushChannel.onToken(token => {
      api.PUT('/devices', { body: token }).catch(scheduleRetry);
    });
    registerChannel();

    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [pushChannel, api, isOnline]);
}
