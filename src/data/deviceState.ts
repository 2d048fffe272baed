import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { combineStopFunctions } from './stopFunction';

/** Feeds connectivity and the foreground state to the query library's managers, which the rest of the app reads. */
export function startDeviceStateTracking(): () => void {
  // `isConnected` is null while unknown, and requests are then attempted.
  const stopNetInfo = NetInfo.addEventListener(state => onlineManager.setOnline(state.isConnected !== false));

  // iOS reports `inactive` under a system dialog or the app switcher, where the app is still visible.
  focusManager.setFocused(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state !== 'background');
  });

  return () => {
    stopNetInfo();
    subscription.remove();
  };
}

/** Calls `listener` when connectivity or the foreground state changes. */
export function subscribeToDeviceState(listener: () => void): () => void {
  return combineStopFunctions(onlineManager.subscribe(listener), focusManager.subscribe(listener));
}
