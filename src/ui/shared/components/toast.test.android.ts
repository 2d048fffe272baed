import { Keyboard } from 'react-native';

import { showToast } from './toast';

it('dismisses the keyboard, which would cover the toast', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  showToast({ message: 'You can follow up to 50 teams' });

  expect(dismiss).toHaveBeenCalled();
});
