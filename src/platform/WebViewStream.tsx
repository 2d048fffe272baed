import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import type { StreamViewProps } from './services';

const SUBFRAME_URL_PATTERN = /^(https:\/\/|about:(blank|srcdoc)$)/;
const TWITCH_URL_PATTERN = /^https:\/\/(www\.)?twitch\.tv\//;

/** Only iOS asks about subframes; Android leaves `isTopFrame` undefined. */
function isLoadAllowed(request: ShouldStartLoadRequest, pageUrl: string): boolean {
  return request.isTopFrame === false ? SUBFRAME_URL_PATTERN.test(request.url) : request.url === pageUrl;
}

export function WebViewStream({ ref, url, onMessage, onFailure }: StreamViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: data => webViewRef.current?.postMessage(data) }));
  return (
    <WebView
      ref={webViewRef}
      testID="stream-view"
      source={{ uri: url }}
      style={styles.webView}
      // A URL outside the whitelist would be handed to the system, so every URL goes to the filter instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isLoadAllowed(request, url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (TWITCH_URL_PATTERN.test(targetUrl)) Linking.openURL(targetUrl).catch(onFailure);
      }}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onFailure}
      onHttpError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      incognito
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({
  // The default white background would flash before the dark page loads.
  webView: { backgroundColor: 'transparent' },
});
