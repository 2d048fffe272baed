import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Champion } from '@domain/types';

import { ChampionTile } from '../artwork/ChampionTile';
import { useIsCompact } from '../theme/useIsCompact';

/** One team's picks or bans. Two strips fit a card's width. */
export function ChampionStrip({ champions }: { champions: Champion[] }): ReactElement {
  const size = useIsCompact() ? 22 : 24;
  return (
    <View style={styles.strip}>
      {champions.map((champion, index) => (
        <ChampionTile key={index} champion={champion} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', gap: 2 } });
