import { useEffect, useRef } from 'react';

import { useServices } from '@platform/services';

import { useSessionApi } from '../dataContext';
import { useActionListener } from '../store/hooks';
import { streamOpened } from '../stream/actions';

/** Registers this device for the signed-in user. A failed attempt is repeated when the server is reachable. */
export function useDeviceRegistration(): void {
  const { pushChannel } = useServices();
  const api = useSessionApi();
  const isRegistered = useRef(false);

  useEffect(() => {
    const unsubscribe = pushChannel.onToken(async token => {
      isRegistered.current = await api.PUT('/devices', { body: token }).then(
        () => true,
        () => false,
      );
    });
    void pushChannel.register();
    return unsubscribe;
  }, [pushChannel, api]);

  useActionListener(streamOpened, () => {
    if (!isRegistered.current) void pushChannel.register();
  });
}
