import { screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildLeague } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const WOLVES = buildFavourite();
const LEC = buildFavourite({ kind: 'league', league: buildLeague() });

function renderSettings(favourites = [WOLVES, LEC]) {
  return renderApp('account/notifications', { user: buildUser(), account: { favourites } });
}

describe('quiet hours', () => {
  it('run from 23:00 to 08:00 by default', async () => {
    await renderSettings();

    expect(await screen.findByRole('button', { name: 'From 23:00 to 08:00' })).toBeEnabled();
  });

  it('stay off after a relaunch', async () => {
    const app = await renderSettings();
    await pressControl('Quiet hours', 'switch');

    await renderApp('account/notifications', await app.kill());

    expect(await screen.findByRole('switch', { name: 'Quiet hours' })).not.toBeChecked();
  });

  it('move by half an hour', async () => {
    await renderSettings();
    await pressControl('From 23:00 to 08:00');

    await pressControl('Start earlier');
    await pressControl('End later');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'From 22:30 to 08:30' })).toBeOnTheScreen();
  });
});

describe("a favourite's alert level", () => {
  it('is saved to the account', async () => {
    const { api } = await renderSettings([LEC]);
    await pressControl('LEC, All alerts');

    await pressControl('Playoff matches only', 'radio');

    expect(api.account.favourites).toMatchObject([{ targetId: 'lec', alertLevel: 'playoffs' }]);
  });

  it('is listed below the switches, which a long list would push away', async () => {
    await renderSettings();
    await screen.findByText('Your favourites');

    const [firstText] = screen.getAllByText(/^(Your favourites|Player updates)$/);

    expect(firstText).toHaveTextContent('Player updates');
  });

  it('has no playoff option for a team', async () => {
    await renderSettings();

    await pressControl('Sample Wolves, All alerts');

    expect(screen.queryByRole('radio', { name: 'Playoff matches only' })).not.toBeOnTheScreen();
  });

  it('shows at once while offline', async () => {
    const app = await renderSettings();
    await pressControl('Sample Wolves, All alerts');
    await app.setOnline(false);

    await pressControl('Muted', 'radio');

    expect(screen.getByRole('button', { name: 'Sample Wolves, Muted' })).toBeOnTheScreen();
  });

  it('is sent after a relaunch when it was chosen offline', async () => {
    const app = await renderSettings([WOLVES]);
    await pressControl('Sample Wolves, All alerts');
    await app.setOnline(false);
    await pressControl('Results only', 'radio');

    const { api } = await renderApp('', { ...(await app.kill()), isOnline: true });
    await advanceTime(1_000);

    expect(api.account.favourites).toMatchObject([{ alertLevel: 'results' }]);
  });
});
