import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';

import { parseApiBaseUrl } from './apiBaseUrl';
import { createNotifeePushChannel } from './notifeePushChannel';
import type { Services } from './services';
import { WebViewStream } from './WebViewStream';

export function createNativeServices(apiBaseUrl: string | undefined): Services {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiBaseUrl: parseApiBaseUrl(apiBaseUrl),
    linkPrefixes: ['laneside://'],
    pushChannel: createNotifeePushChannel(),
    StreamView: WebViewStream,
    fetchStream: fetch,
  };
}
