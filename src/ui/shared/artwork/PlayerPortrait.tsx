import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
import { useMediaSource } from './useMediaSource';

type Props = { photoUrl: string | null; accentColor: string | null | undefined; size: number };

/** The player's photo, or a silhouette in the team's colour. */
export function PlayerPortrait({ photoUrl, accentColor, size }: Props): ReactElement {
  const { colors } = useTheme();
  const { uri, handleError } = useMediaSource(photoUrl);
  const color = accentColor ?? colors.neutralAccent;
  return (
    <View aria-hidden style={[styles.portrait, { width: size, height: size, backgroundColor: `${color}33` }]}>
      {uri === null ? (
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={48} r={17} fill={color} />
          <Ellipse cx={50} cy={102} rx={34} ry={30} fill={color} />
        </Svg>
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentPosition="top"
          accessibilityLabel=""
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ portrait: { overflow: 'hidden', borderRadius: radii.pill } });
