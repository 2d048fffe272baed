import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount and whenever the app becomes active, such as on return from the system settings. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);
}
