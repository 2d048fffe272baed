import { useEffect, useRef } from 'react';

import type { Notifier } from '@data/notifications/notifier';

const MERGE_DELAY_MS = 500;

type SyncName = 'syncAll' | 'syncScheduledAlerts';

/** Returns a function that requests a sync. Requests within `MERGE_DELAY_MS`, as at launch, run as one. */
export function useMergedSync(notifier: Notifier): (name: SyncName) => void {
  const notifierRef = useRef(notifier);
  const pendingNameRef = useRef<SyncName | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    notifierRef.current = notifier;
  }, [notifier]);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return name => {
    const mergedName = pendingNameRef.current === 'syncAll' ? 'syncAll' : name;
    pendingNameRef.current = mergedName;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      pendingNameRef.current = null;
      void notifierRef.current[mergedName]();
    }, MERGE_DELAY_MS);
  };
}
