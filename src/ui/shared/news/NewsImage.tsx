import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { NewsItem } from '@domain/types';

import { useMediaSource } from '../artwork/useMediaSource';
import { Icon, type IconName } from '../components/Icon';
import { createStylesHook } from '../theme/theme';

const CATEGORY_ICONS: Record<NewsItem['category'], IconName> = {
  roster: 'account-switch-outline',
  announcement: 'bullhorn-outline',
  highlight: 'play-circle-outline',
  result: 'flag-checkered',
};

type Props = { item: NewsItem; isHidden: boolean; style: StyleProp<ViewStyle> };

/** The item's image, or an icon when it has none or is hidden. */
export function NewsImage({ item, isHidden, style }: Props): ReactElement {
  const styles = useStyles();
  const { uri, handleError } = useMediaSource(isHidden ? null : item.imageUrl);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null ? (
        <Icon
          name={isHidden ? 'eye-off-outline' : CATEGORY_ICONS[item.category]}
          size={28}
          color="textMuted"
        />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
