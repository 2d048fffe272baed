import { act, renderHook } from '@testing-library/react-native';

import { ServicesProvider } from '@platform/services';
import { createFakeServices } from '@testing/fakeServices';
import { advanceTime } from '@testing/launchElement';

import { useMediaSource } from './useMediaSource';

function renderFailedImage() {
  jest.useFakeTimers();
  const services = createFakeServices();
  const wrapper = ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>;
  const { result } = renderHook(() => useMediaSource('/media/wolves'), { wrapper });
  act(() => result.current.handleError());
  return result;
}

it('has no URI for an image that failed to load', () => {
  expect(renderFailedImage().current.uri).toBeNull();
});

it('tries a failed image again after 30 s', async () => {
  const result = renderFailedImage();

  await advanceTime(30_000);

  expect(result.current.uri).toBe('https://api.laneside.test/media/wolves');
});
