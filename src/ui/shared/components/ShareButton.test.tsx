// Runs React Native's own Share. Only the native module of each system is a mock.
import { screen } from '@testing-library/react-native';

import { buildMatchDetail } from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const FAILURE_TEXT = "Couldn't share this";

/** Resolves to whether the user completed the share sheet. */
const mockShowSheet = jest.fn();

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: {
    showShareActionSheetWithOptions: ({ message }, onFailure, onEnd) =>
      mockShowSheet(message).then(onEnd, onFailure),
  },
}));
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: { share: ({ message }) => mockShowSheet(message).then(() => ({ action: 'sharedAction' })) },
}));

async function shareMatch() {
  await renderApp('matches/match-1', { routes: { 'GET /matches/match-1': buildMatchDetail() } });
  await pressControl('Share');
}

it("passes the text to the system's share sheet", async () => {
  mockShowSheet.mockResolvedValue(true);

  await shareMatch();

  expect(mockShowSheet).toHaveBeenLastCalledWith(expect.stringContaining('Sample Wolves vs Lisbon Ravens'));
});

it('reports no failure when the user closes the sheet', async () => {
  mockShowSheet.mockResolvedValue(false);

  await shareMatch();

  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});

it('says so when the sheet cannot open', async () => {
  mockShowSheet.mockRejectedValue(new Error('No activity'));

  await shareMatch();

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});
