import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './launchElement';

// Covers a sheet's or row's animation and any request that is answered at once.
const REACTION_TIME_MS = 500;

/** Presses the control with this name. Of several, the last is the one on top, such as a sheet's. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime(REACTION_TIME_MS);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function enterCredentials(email = 'fan@example.com', password = 'sample-wolves'): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
}
