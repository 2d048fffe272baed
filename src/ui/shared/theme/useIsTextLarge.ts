import { useWindowDimensions } from 'react-native';

import { maxFontScales } from './tokens';

/** True when reading text needs a row's full width, so that whatever shares the row moves below it. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.dense;
}
