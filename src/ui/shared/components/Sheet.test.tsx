import { screen } from '@testing-library/react-native';

import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

it('hides the screen behind it from screen readers', async () => {
  await renderApp('favourites');

  await pressControl(/Sign in/);

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});
