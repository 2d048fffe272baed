import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { InlineError } from './InlineError';

it.each([
  ['ios', [['Enter your password.']]],
  ['android', []],
])('on %s, makes the announcements %j', (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  render(<InlineError message="Enter your password." />);

  expect(announce.mock.calls).toEqual(expectedCalls);
});
