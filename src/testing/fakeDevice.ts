import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { getSliceStorageKey } from '@data/storage/keys';
import { writeRow } from '@data/storage/rows';
import { preferencesSlice, type Preferences } from '@data/store/preferences';
import type { SpoilerSettings } from '@domain/spoilers';
import type { UserProfile } from '@domain/types';

import { getFakeToken, type FakeAccount } from './fakeAccount';
import { createFakeApi, type FakeApi } from './fakeApi';
import type { Responder } from './fakeResponses';
import { createFakeServices } from './fakeServices';

export interface DeviceOptions {
  routes?: Record<string, Responder>;
  account?: Partial<FakeAccount>;
  /** Starts signed in as this user. */
  user?: UserProfile;
  preferences?: Partial<Omit<Preferences, 'spoilers'>> & { spoilers?: Partial<SpoilerSettings> };
  isOnline?: boolean;
  /** Rows that storage holds at launch. */
  storage?: Record<string, string>;
  services?: Partial<ReturnType<typeof createFakeServices>>;
  /** Continues with the server of an earlier launch. */
  api?: FakeApi;
}

async function seedStorage({ storage = {}, user, preferences }: DeviceOptions) {
  await AsyncStorage.clear();
  if (user) await writeRow(getSliceStorageKey('firstLaunch'), { isPending: false });
  await Promise.all(Object.entries(storage).map(([key, value]) => AsyncStorage.setItem(key, value)));
  if (user) await writeRow(getSliceStorageKey('session'), { current: { token: getFakeToken(user), user } });
  if (preferences) {
    const defaults = preferencesSlice.getInitialState();
    const spoilers = { ...defaults.spoilers, ...preferences.spoilers };
    await writeRow(getSliceStorageKey('preferences'), { ...defaults, ...preferences, spoilers });
  }
}

export async function readStorage(): Promise<Record<string, string>> {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Prepares storage, the network, connectivity and the foreground state for one launch. */
export async function setUpDevice(options: DeviceOptions = {}) {
  const api = options.api ?? createFakeApi(options.routes, options.account);
  const connectionListeners = new Set<(state: { isConnected: boolean }) => void>();
  const appStateListeners = new Set<(state: AppStateStatus) => void>();

  api.state.isReachable = options.isOnline ?? true;
  globalThis.fetch = api.fetch;
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    connectionListeners.add(listener);
    listener({ isConnected: api.state.isReachable });
    return () => connectionListeners.delete(listener);
  });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await seedStorage(options);

  return {
    api,
    services: { ...createFakeServices(), fetchStream: api.stream.fetchStream, ...options.services },
    setOnline(isConnected: boolean) {
      api.state.isReachable = isConnected;
      connectionListeners.forEach(listener => listener({ isConnected }));
    },
    setAppState(state: AppStateStatus) {
      AppState.currentState = state;
      appStateListeners.forEach(listener => listener(state));
    },
  };
}
