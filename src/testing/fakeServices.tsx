import { View } from 'react-native';

import type { Services, StreamViewProps } from '@platform/services';

import { createFakePushChannel } from './fakePushChannel';

/** Tests drive it with `fireEvent(screen.getByTestId('stream-view'), 'message', data)` and `'failure'`. */
function FakeStreamView(props: StreamViewProps) {
  return <View testID="stream-view" {...props} />;
}

export function createFakeServices() {
  return {
    apiBaseUrl: 'https://api.laneside.test',
    linkPrefixes: ['laneside://'],
    pushChannel: createFakePushChannel(),
    StreamView: FakeStreamView,
    fetchStream: () => new Promise(() => {}),
  } satisfies Services;
}
