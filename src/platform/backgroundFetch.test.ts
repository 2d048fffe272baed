import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

async function registerTask(task = jest.fn(async () => {})) {
  await registerBackgroundTask(task);
  const [, onEvent] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { task, onEvent, onHeadlessEvent };
}

beforeEach(() => jest.clearAllMocks());

it('runs the task on a fetch event', async () => {
  const { task, onEvent } = await registerTask();

  await onEvent('fetch-1');

  expect(task).toHaveBeenCalledTimes(1);
});

it('reports the end of the task', async () => {
  const { onEvent } = await registerTask();

  await onEvent('fetch-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

it('reports the end of a task that fails', async () => {
  const { onEvent } = await registerTask(jest.fn().mockRejectedValue(new Error('Storage is full')));

  await expect(onEvent('fetch-1')).rejects.toThrow('Storage is full');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

it('runs the task when the app is closed', async () => {
  const { task, onHeadlessEvent } = await registerTask();

  await onHeadlessEvent({ taskId: 'fetch-1', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
});

it('finishes without running the task when the system reports a timeout', async () => {
  const { task, onHeadlessEvent } = await registerTask();

  await onHeadlessEvent({ taskId: 'fetch-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

it('starts normally when background refresh is switched off', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(1);

  await expect(registerBackgroundTask(jest.fn())).resolves.toBeUndefined();
});
