import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@platform/services';

/** Opens the screen of each tapped notification. Renders nothing; belongs inside the navigation container. */
export function NotificationLinks(): null {
  const { pushChannel } = useServices();
  const openPath = useEffectEvent(useLinkTo());
  useEffect(() => pushChannel.onOpen(path => openPath(path)), [pushChannel]);
  return null;
}
