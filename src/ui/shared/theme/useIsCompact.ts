import { useWindowDimensions } from 'react-native';

const REGULAR_WIDTH = 375;
const COMPACT_WIDTH = 265;

/** True on a narrow phone or with large text, where rows stack or drop a secondary column. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_WIDTH;
}

/** True when large text, up to `maxScale`, leaves a row less space than any phone has at the default size. */
export function useIsExtraCompact(maxScale = Infinity): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, maxScale) < COMPACT_WIDTH;
}
