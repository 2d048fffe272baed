// Runs the library's own JavaScript. Only its native module is a mock.
import { waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import nativeModule from 'react-native-background-fetch/src/NativeBackgroundFetch';

import { registerBackgroundTask } from './backgroundFetch';

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

const FETCH_EVENT = { taskId: 'fetch-1', timeout: false };
const TIMEOUT_EVENT = { taskId: 'fetch-1', timeout: true };

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

async function registerTask(task = jest.fn(async () => {})) {
  await registerBackgroundTask(task);
  const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;
  return { task, sendHeadlessEvent: getHeadlessTask() };
}

beforeEach(() => jest.clearAllMocks());

it('asks Android to continue after the app is closed and after a reboot', async () => {
  await registerTask();

  expect(nativeModule.configure).toHaveBeenCalledWith(
    expect.objectContaining({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true }),
  );
});

it('runs the task on a fetch event', async () => {
  const { task } = await registerTask();

  DeviceEventEmitter.emit('fetch', FETCH_EVENT);

  expect(task).toHaveBeenCalledTimes(1);
});

it('reports the end of the task', async () => {
  await registerTask();

  DeviceEventEmitter.emit('fetch', FETCH_EVENT);

  await waitFor(() => expect(nativeModule.finish).toHaveBeenCalledWith('fetch-1'));
});

it('reports the end of a running task only when the system reports a timeout', async () => {
  await registerTask(jest.fn(() => new Promise(() => {})));
  DeviceEventEmitter.emit('fetch', FETCH_EVENT);

  DeviceEventEmitter.emit('fetch', TIMEOUT_EVENT);

  expect(nativeModule.finish.mock.calls).toEqual([['fetch-1']]);
});

it('reports the end of a task that fails', async () => {
  const { sendHeadlessEvent } = await registerTask(jest.fn().mockRejectedValue(new Error('Storage is full')));

  await expect(sendHeadlessEvent(FETCH_EVENT)).rejects.toThrow('Storage is full');

  expect(nativeModule.finish).toHaveBeenCalledWith('fetch-1');
});

it('runs the task when the app is closed', async () => {
  const { task, sendHeadlessEvent } = await registerTask();

  await sendHeadlessEvent(FETCH_EVENT);

  expect(task).toHaveBeenCalledTimes(1);
});

it('finishes without running the task when the system reports a timeout', async () => {
  const { task, sendHeadlessEvent } = await registerTask();

  await sendHeadlessEvent(TIMEOUT_EVENT);

  expect(task).not.toHaveBeenCalled();
  expect(nativeModule.finish).toHaveBeenCalledWith('fetch-1');
});

it('starts normally when background refresh is switched off', async () => {
  nativeModule.configure.mockRejectedValueOnce(new Error('1'));

  await expect(registerBackgroundTask(jest.fn())).resolves.toBeUndefined();
});
