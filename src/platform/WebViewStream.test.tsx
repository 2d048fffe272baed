// Runs the library's own component, and sends it the events of its native view.
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import nativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';

import { WebViewStream } from './WebViewStream';

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

const PAGE_URL = 'https://api.laneside.test/streams/lec';
const PROCESS_END_EVENT = Platform.select({
  ios: 'onContentProcessDidTerminate',
  android: 'onRenderProcessGone',
});

function renderStream() {
  const handlers = { onMessage: jest.fn(), onFailure: jest.fn() };
  render(<WebViewStream url={PAGE_URL} {...handlers} />);
  return handlers;
}

function sendNativeEvent(name, nativeEvent = {}) {
  const event = { nativeEvent, persist: () => {}, isDefaultPrevented: () => false };
  act(() => screen.getByTestId('stream-view').props[name](event));
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true));

it('gives the page the bridge that it posts its events to', () => {
  renderStream();

  expect(screen.getByTestId('stream-view')).toHaveProp('messagingEnabled', true);
});

it('forwards a message that the page posts', () => {
  const { onMessage } = renderStream();

  sendNativeEvent('onMessage', { data: '{"type":"offline"}' });

  expect(onMessage).toHaveBeenCalledWith('{"type":"offline"}');
});

it.each(['onLoadingError', 'onHttpError', PROCESS_END_EVENT])('reports %s as a failure', eventName => {
  const { onFailure } = renderStream();

  sendNativeEvent(eventName);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

it.each([
  { url: PAGE_URL, isTopFrame: true, expected: true },
  { url: PAGE_URL, isTopFrame: undefined, expected: true },
  { url: 'https://player.twitch.tv/?channel=lec', isTopFrame: false, expected: true },
  { url: 'about:blank', isTopFrame: false, expected: true },
  { url: 'https://www.twitch.tv/lec', isTopFrame: true, expected: false },
  { url: 'https://example.org/', isTopFrame: undefined, expected: false },
  { url: `${PAGE_URL}/../../account`, isTopFrame: true, expected: false },
  { url: 'laneside://account', isTopFrame: false, expected: false },
])('answers $expected to a load of $url with isTopFrame $isTopFrame', ({ expected, ...request }) => {
  renderStream();

  sendNativeEvent('onShouldStartLoadWithRequest', { ...request, lockIdentifier: 7 });

  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(expected, 7);
});

it("does not hand a frame's link to another app", async () => {
  renderStream();

  sendNativeEvent('onShouldStartLoadWithRequest', { url: 'market://details?id=other', lockIdentifier: 7 });
  await act(async () => {});

  expect(Linking.openURL).not.toHaveBeenCalled();
});

it("opens the player's link to Twitch outside the app", () => {
  renderStream();

  sendNativeEvent('onOpenWindow', { targetUrl: 'https://www.twitch.tv/lec' });

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.twitch.tv/lec');
});

it('ignores a window that the player opens on another site', () => {
  renderStream();

  sendNativeEvent('onOpenWindow', { targetUrl: 'https://twitch.tv.example.org/' });

  expect(Linking.openURL).not.toHaveBeenCalled();
});
