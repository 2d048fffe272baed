import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { selectClockOffsetMs } from '@data/store/clock';
import { useStoreSelector } from '@data/store/hooks';

const TICK_INTERVAL_MS = 10_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function notifyListeners(): void {
  listeners.forEach(listener => listener());
}

function startTicking(): () => void {
  const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

/**
 * Returns `select(now)`, and renders again only when that value changes. It is evaluated every 10 s and on
 * return to the foreground. `select` must be coarse (a phase, a day, a count of minutes), never `now` itself.
 */
export function useClock<T extends string | number | boolean | null>(select: (now: number) => T): T {
  // The server's time keeps countdowns right on a device whose clock is wrong.
  const offsetMs = useStoreSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToClock, () => select(Date.now() + offsetMs));
}
