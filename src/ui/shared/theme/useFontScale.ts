import { useWindowDimensions } from 'react-native';

/** The factor by which text limited to `maxScale` is enlarged, for the fixed sizes that must grow with it. */
export function useFontScale(maxScale: number): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxScale);
}
