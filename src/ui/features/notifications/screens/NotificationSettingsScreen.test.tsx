import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNotificationPrefs, buildUser } from '@testing/accountBuilders';
import { buildPage } from '@testing/builders';
import type { DeviceOptions } from '@testing/fakeDevice';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { buildScheduledAlert } from '@testing/notificationBuilders';
import { renderApp } from '@testing/renderApp';

function renderSettings(options: DeviceOptions = {}) {
  return renderApp('account/notifications', { user: buildUser(), ...options });
}

function findSwitch(name: string) {
  return screen.findByRole('switch', { name });
}

it('shows a skeleton while loading', async () => {
  await renderSettings({ routes: { 'GET /notification-prefs': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads on Retry after an error', async () => {
  const { api } = await renderSettings({ routes: { 'GET /notification-prefs': buildFailure(503) } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.resetRoute('GET /notification-prefs');

  fireEvent.press(retryButton);

  expect(await findSwitch('Allow notifications')).toBeChecked();
});

it('asks a guest to sign in', async () => {
  await renderSettings({ user: undefined });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each([
  ['Allow notifications', 'enabled'],
  ['Match start', 'matchStart'],
  ['Results', 'results'],
  ['Highlights', 'highlights'],
  ['Roster and news updates', 'news'],
  ['Player updates', 'players'],
])('saves "%s" as %s', async (name, field) => {
  const { api } = await renderSettings();

  fireEvent.press(await findSwitch(name));

  await waitFor(() =>
    expect(api.account.notificationPrefs).toEqual(buildNotificationPrefs({ [field]: false })),
  );
  expect(await findSwitch(name)).not.toBeChecked();
});

it('saves the lead time', async () => {
  const { api } = await renderSettings();

  fireEvent.press(await screen.findByRole('radio', { name: '60 min before' }));

  await waitFor(() => expect(api.account.notificationPrefs.matchStartLeadMin).toBe(60));
});

it('disables the other switches while the master switch is off', async () => {
  await renderSettings({ account: { notificationPrefs: buildNotificationPrefs({ enabled: false }) } });

  expect(await findSwitch('Results')).toBeDisabled();
});

it('cancels scheduled alerts when Match start is switched off', async () => {
  const { api, services } = await renderSettings({
    routes: { 'GET /notifications/scheduled': buildPage([buildScheduledAlert()]) },
  });
  const matchStartSwitch = await findSwitch('Match start');
  await waitFor(() => expect(services.pushChannel.scheduled.size).toBe(1));
  api.resetRoute('GET /notifications/scheduled');

  fireEvent.press(matchStartSwitch);

  await waitFor(() => expect(services.pushChannel.scheduled.size).toBe(0));
});

it('rolls a change back with a toast when offline', async () => {
  const app = await renderSettings();
  const resultsSwitch = await findSwitch('Results');
  await app.setOnline(false);

  fireEvent.press(resultsSwitch);

  expect(await screen.findByText("You're offline, so that setting wasn't saved.")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Results' })).toBeChecked());
});

it('leads to the system settings when notifications are blocked', async () => {
  const pushChannel = createFakePushChannel('denied');
  await renderSettings({ services: { pushChannel } });

  fireEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(screen.getByText('Notifications blocked')).toBeOnTheScreen();
  expect(pushChannel.openPermissionSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['fail to load', buildFailure(503)],
  ['are loading', neverRespond],
])('shows the blocked banner while the settings %s', async (_case, response) => {
  const services = { pushChannel: createFakePushChannel('denied') };

  await renderSettings({ services, routes: { 'GET /notification-prefs': response } });

  expect(await screen.findByText('Notifications blocked')).toBeOnTheScreen();
});

it('removes the blocked banner on return from the system settings', async () => {
  const pushChannel = createFakePushChannel('denied');
  const app = await renderSettings({ services: { pushChannel } });
  await screen.findByText('Notifications blocked');
  await app.setAppState('background');

  pushChannel.setPermission('granted');
  await app.setAppState('active');

  await waitFor(() => expect(screen.queryByText('Notifications blocked')).not.toBeOnTheScreen());
});

it('offers the prompt to a user who has not been asked', async () => {
  await renderSettings({ services: { pushChannel: createFakePushChannel('undetermined') } });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on alerts' }));

  await waitFor(() => expect(screen.queryByText('Permission needed')).not.toBeOnTheScreen());
});

it('leads to the alarm setting when exact alarms are not allowed', async () => {
  const pushChannel = createFakePushChannel();
  pushChannel.canScheduleExactly.mockResolvedValue(false);
  await renderSettings({ services: { pushChannel } });

  fireEvent.press(await screen.findByRole('button', { name: 'Allow alarms' }));

  expect(pushChannel.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
