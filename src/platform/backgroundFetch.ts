import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either system allows. */
const FETCH_INTERVAL_MINUTES = 15;

/** Runs `task` periodically while the app is in the background and, on Android, after it is closed. */
export async function registerBackgroundTask(task: () => Promise<void>): Promise<void> {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } finally {
      // The system throttles an app that does not report the end of a task.
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  await BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(() => {
    // iOS rejects when Background App Refresh is off. Messages then wait for the next launch.
  });
}
