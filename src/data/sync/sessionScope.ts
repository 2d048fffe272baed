import { getViewer, type DataLayer, type Viewer } from '../dataContext';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { selectSession } from '../store/session';
import { subscribeToSelection } from '../store/store';

/** Calls `start` for the current session and each later one, and stops what it started when that session ends. */
export function startForEachSession(
  dataLayer: DataLayer,
  start: (viewer: Viewer) => StopFunction,
): StopFunction {
  const { store } = dataLayer;
  let stopCurrent: StopFunction | null = null;

  function restartForSession(): void {
    stopCurrent?.();
    const session = selectSession(store.getState());
    stopCurrent = session && start(getViewer(dataLayer, session));
  }

  restartForSession();
  return combineStopFunctions(
    subscribeToSelection(store, state => selectSession(state)?.token, restartForSession),
    () => stopCurrent?.(),
  );
}
