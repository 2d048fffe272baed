import { useWindowDimensions } from 'react-native';

const REGULAR_WIDTH = 375;

/** True on a narrow phone or with large text, where rows stack or drop a secondary column. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_WIDTH;
}
