import { useState } from 'react';

import { permissionAnswered } from '@data/notifications/permission';
import { useActionListener } from '@data/store/hooks';
import type { PermissionStatus } from '@platform/pushChannel';
import { useServices } from '@platform/services';

import { useForegroundEffect } from './useForegroundEffect';

export type SystemPermissions = { status: PermissionStatus; canScheduleExactly: boolean };

/** What the system lets the app do, or null until it is known. Read again on return from its settings. */
export function useSystemPermissions(): SystemPermissions | null {
  const { pushChannel } = useServices();
  const [permissions, setPermissions] = useState<SystemPermissions | null>(null);

  async function readPermissions(): Promise<void> {
    setPermissions({
      status: await pushChannel.permissionStatus(),
      canScheduleExactly: await pushChannel.canScheduleExactly(),
    });
  }

  useForegroundEffect(readPermissions);
  useActionListener(permissionAnswered, readPermissions);
  return permissions;
}
