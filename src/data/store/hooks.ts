import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { subscribeToAction, type ActionMatcher, type StoreDispatch, type StoreState } from './store';

export const useStoreSelector = useSelector.withTypes<StoreState>();
export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();

/** Calls `listener` after each action of `actionCreator`, while the component is mounted. */
export function useActionListener<Action extends UnknownAction>(
  actionCreator: ActionMatcher<Action>,
  listener: (action: Action) => void,
): void {
  const store = useStore();
  const handleAction = useEffectEvent(listener);
  useEffect(
    () => subscribeToAction(store, actionCreator, action => handleAction(action)),
    [store, actionCreator],
  );
}
