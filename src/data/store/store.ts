import {
  addListener,
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import { clockSlice } from './clock';
import { firstLaunchSlice } from './firstLaunch';
import { preferencesSlice } from './preferences';
import { queueSlice } from './queue';
import { revocationsSlice } from './revocations';
import { sessionSlice } from './session';
import { signInSlice } from './signIn';

const reducer = combineSlices(
  clockSlice,
  firstLaunchSlice,
  preferencesSlice,
  queueSlice,
  revocationsSlice,
  sessionSlice,
  signInSlice,
);

export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<StoreState, undefined, UnknownAction>;
export type AppStore = Store<StoreState> & { dispatch: StoreDispatch };

export interface ActionMatcher<Action extends UnknownAction> {
  match(action: unknown): action is Action;
}

export function createAppStore(preloadedState: Partial<StoreState>): AppStore {
  return configureStore({
    reducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      // Immer freezes the state, and the slices' types admit only JSON, so both development checks are redundant.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).prepend(
        createListenerMiddleware().middleware,
      ),
  });
}

/** Calls `listener` after each matching action has been reduced. Returns the function that unsubscribes. */
export function subscribeToAction<Action extends UnknownAction>(
  store: Store,
  actionCreator: ActionMatcher<Action>,
  listener: (action: Action) => void,
): () => void {
  // The listener middleware answers this action with the unsubscribe function, which `Store` does not declare.
  const unsubscribe = store.dispatch(
    addListener({
      predicate: (action): action is Action => actionCreator.match(action),
      effect: action => listener(action),
    }),
  ) as unknown as UnsubscribeListener;
  return () => unsubscribe();
}

/** Calls `listener` whenever the value that `select` returns changes. Returns the function that unsubscribes. */
export function subscribeToSelection(
  store: AppStore,
  select: (state: StoreState) => unknown,
  listener: () => void,
): () => void {
  let selection = select(store.getState());
  return store.subscribe(() => {
    const previousSelection = selection;
    selection = select(store.getState());
    if (selection !== previousSelection) listener();
  });
}
