import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { Services, StreamViewProps } from '@platform/services';

import { createFakePushChannel } from './fakePushChannel';

/**
 * Tests drive it with `fireEvent(screen.getByTestId('stream-view'), 'message', data)` and `'failure'`. Its
 * `lastCommand` prop is the last message that the app posted to the page.
 */
function FakeStreamView({ ref, ...props }: StreamViewProps) {
  const [lastCommand, setLastCommand] = useState<string>();
  useImperativeHandle(ref, () => ({ postMessage: setLastCommand }));
  return <View testID="stream-view" {...{ ...props, lastCommand }} />;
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
