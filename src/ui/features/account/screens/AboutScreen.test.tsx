import { screen } from '@testing-library/react-native';

import { buildFailure } from '@testing/fakeResponses';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

it("shows the feed's attribution", async () => {
  await renderApp('account/about', { routes: { 'GET /about': { feedAttribution: 'Source: Sample Feed' } } });

  expect(await screen.findByText('Source: Sample Feed')).toBeOnTheScreen();
});

it('credits the fonts when the server is unreachable', async () => {
  await renderApp('account/about', { routes: { 'GET /about': buildFailure() } });

  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});

it('lets an offline guest read the privacy page', async () => {
  await renderApp('account', { isOnline: false });

  await pressControl('Privacy');

  expect(screen.getByText(/Twitch is contacted only after you tap Watch/)).toBeOnTheScreen();
});
