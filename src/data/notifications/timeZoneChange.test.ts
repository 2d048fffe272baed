import { getTimeZone } from 'react-native-localize';

import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildPage } from '@testing/builders';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { readStorage, setUpDevice } from '@testing/fakeDevice';
import { advanceTime } from '@testing/launchElement';
import { buildScheduledAlert } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';
import { createApp } from '@ui/app/createApp';

import { signOut } from '../account/sessionActions';
import { SAVED_ALERTS_STORAGE_KEY } from '../storage/keys';

const ALERT = buildScheduledAlert(buildMatch({ startTime: '2027-01-24T16:00:00Z' }));
const SEOUL_ALERT = { fireAt: Date.parse(ALERT.fireAt), body: expect.stringContaining('01:00') };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T12:00:00Z') });
  jest.mocked(getTimeZone).mockReturnValue('Europe/Berlin');
});

async function scheduleInBerlin() {
  const routes = { 'GET /notifications/scheduled': buildPage([ALERT]) };
  const app = await renderDataHook(() => null, { user: buildUser(), routes });
  await app.setAppState('background');
  await app.setOnline(false);
  return app;
}

describe('without a connection', () => {
  it('reschedules in the new zone on return to the app', async () => {
    const app = await scheduleInBerlin();
    jest.mocked(getTimeZone).mockReturnValue('Asia/Seoul');

    await app.setAppState('active');
    await advanceTime(0);

    expect(app.services.pushChannel.scheduled.get(ALERT.eventKey)).toMatchObject(SEOUL_ALERT);
  });

  it('reschedules in the new zone at launch', async () => {
    const device = await (await scheduleInBerlin()).kill();
    jest.mocked(getTimeZone).mockReturnValue('Asia/Seoul');

    const app = await renderDataHook(() => null, { ...device, isOnline: false });

    expect(app.services.pushChannel.scheduled.get(ALERT.eventKey)).toMatchObject(SEOUL_ALERT);
  });

  it('reschedules in the new zone in a background fetch', async () => {
    const device = await (await scheduleInBerlin()).kill();
    jest.mocked(getTimeZone).mockReturnValue('Asia/Seoul');
    const { services } = await setUpDevice({ ...device, isOnline: false });

    await createApp(services).syncInBackground();

    expect(services.pushChannel.scheduled.get(ALERT.eventKey)).toMatchObject(SEOUL_ALERT);
  });

  it('schedules nothing again while the zone is the same', async () => {
    const device = await (await scheduleInBerlin()).kill();
    const pushChannel = createFakePushChannel();

    await renderDataHook(() => null, { ...device, isOnline: false, services: { pushChannel } });

    expect(pushChannel.scheduled.size).toBe(0);
  });
});

it("removes the user's saved alerts at sign-out", async () => {
  const app = await scheduleInBerlin();

  await app.runAction(() => signOut(app.dataLayer));

  expect(Object.keys(await readStorage())).not.toContain(SAVED_ALERTS_STORAGE_KEY);
});
