import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Champion } from '@domain/types';

import { Text } from '../components/Text';
import { championTileColors } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { useMediaSource } from './useMediaSource';

/** "MF" for Miss Fortune, "KS" for K'Sante and "Ja" for Jarvan IV. */
function getInitials(name: string): string {
  const initials = name.match(/[A-Z](?=[a-z'])/g) ?? [];
  return initials.length > 1 ? initials.slice(0, 2).join('') : name.slice(0, 2);
}

/** The colour follows from the name, so a champion has the same tile on every screen. */
function getTileColor(name: string): string | undefined {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return championTileColors[codeSum % championTileColors.length];
}

/** A null `champion`, which the feed omitted, is a blank tile. */
export function ChampionTile({ champion, size }: { champion: Champion | null; size: number }): ReactElement {
  const { colors } = useTheme();
  const { uri, handleError } = useMediaSource(champion?.imageUrl ?? null);
  const backgroundColor = champion && uri === null ? getTileColor(champion.name) : colors.surfaceRaised;
  const fontSize = size * 0.5;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}
    >
      {uri !== null && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {champion && uri === null && (
        <Text
          variant="title"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {getInitials(champion.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
