import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { WebViewStream } from './WebViewStream';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const PAGE_URL = 'https://api.laneside.test/streams/lec';

function renderStream() {
  const handlers = { onMessage: jest.fn(), onFailure: jest.fn() };
  render(<WebViewStream url={PAGE_URL} {...handlers} />);
  return { ...handlers, webView: screen.getByTestId('stream-view') };
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true));

it('forwards a message that the page posts', () => {
  const { webView, onMessage } = renderStream();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"offline"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"offline"}');
});

it.each(['error', 'httpError', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as a failure',
  eventName => {
    const { webView, onFailure } = renderStream();

    fireEvent(webView, eventName, { nativeEvent: {} });

    expect(onFailure).toHaveBeenCalledTimes(1);
  },
);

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
  const { webView } = renderStream();

  expect(webView.props.onShouldStartLoadWithRequest(request)).toBe(expected);
});

it("opens the player's link to Twitch outside the app", () => {
  const { webView } = renderStream();

  fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl: 'https://www.twitch.tv/lec' } });

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.twitch.tv/lec');
});

it('ignores a window that the player opens on another site', () => {
  const { webView } = renderStream();

  fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl: 'https://twitch.tv.example.org/' } });

  expect(Linking.openURL).not.toHaveBeenCalled();
});
