import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlayerCommand } from '@domain/streamStatus';
import { IconButton } from '@ui/shared/components/IconButton';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { maxFontScales } from '@ui/shared/theme/tokens';

type Props = { isPlaying: boolean; onCommand: (command: PlayerCommand) => void };

/** Replaces Twitch's controls, which show the video's title and length. Twitch forbids overlays, so it sits below. */
export function ReplayControls({ isPlaying, onCommand }: Props): ReactElement {
  const { t } = useTranslation();

  function renderSeekButton(
    name: 'back5' | 'back30' | 'forward30' | 'forward5',
    seconds: number,
  ): ReactElement {
    return (
      <Touchable
        label={t(`stream.replay.seek.${name}`)}
        onPress={() => onCommand(`seek:${seconds}`)}
        style={styles.seek}
      >
        <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense}>
          {t(`stream.replay.seek.${name}Short`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.controls}>
      {renderSeekButton('back5', -300)}
      {renderSeekButton('back30', -30)}
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        size={30}
        label={t(isPlaying ? 'stream.replay.pause' : 'stream.replay.resume')}
        onPress={() => onCommand(isPlaying ? 'pause' : 'play')}
      />
      {renderSeekButton('forward30', 30)}
      {renderSeekButton('forward5', 300)}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  seek: { flex: 1, maxWidth: 88, alignItems: 'center', justifyContent: 'center' },
});
