import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNextStreamStatus, parseStreamEvent } from '@domain/streamStatus';
import { useServices } from '@platform/services';
import { ThemeContext, themes } from '@ui/shared/theme/theme';

import { OpenInTwitchButton } from './OpenInTwitchButton';
import { StreamNotice } from './StreamNotice';

// Twitch documents no error event, so a failed embed is detected by a timeout.
const PLAYER_TIMEOUT_MS = 15_000;

type Props = {
  channel: string | null;
  /** An offline channel has then ended its stream, rather than not begun it. */
  isMatchOver: boolean;
  isFullScreen: boolean;
};

export function StreamPlayer({ channel, isMatchOver, isFullScreen }: Props): ReactElement {
  const [loadCount, setLoadCount] = useState(0);
  // The stack keeps a covered screen mounted, and its player would keep playing.
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.dark}>
      <View style={[styles.frame, isFullScreen ? styles.fullScreen : styles.inline]}>
        {channel === null && <StreamNotice status="noChannel" />}
        {channel !== null && isFocused && (
          <ChannelPlayer
            key={`${channel}:${loadCount}`}
            channel={channel}
            isMatchOver={isMatchOver}
            isFullScreen={isFullScreen}
            onReload={() => setLoadCount(loadCount + 1)}
          />
        )}
      </View>
    </ThemeContext>
  );
}

type ChannelPlayerProps = {
  channel: string;
  isMatchOver: boolean;
  isFullScreen: boolean;
  onReload: () => void;
};

function ChannelPlayer({ channel, isMatchOver, isFullScreen, onReload }: ChannelPlayerProps): ReactElement {
  const { apiBaseUrl, StreamView } = useServices();
  const [status, reportEvent] = useReducer(getNextStreamStatus, 'loading');

  useEffect(() => {
    const timer = setTimeout(() => reportEvent('timeout'), PLAYER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleMessage(data: string): void {
    const event = parseStreamEvent(data);
    if (event !== null) reportEvent(event);
  }

  return (
    <>
      {status !== 'failed' && (
        <StreamView
          url={`${apiBaseUrl}/streams/${encodeURIComponent(channel)}`}
          onMessage={handleMessage}
          onFailure={() => reportEvent('error')}
        />
      )}
      {status !== 'playing' && (
        <StreamNotice status={status === 'offline' && isMatchOver ? 'ended' : status} onReload={onReload}>
          {isFullScreen && <OpenInTwitchButton channel={channel} />}
        </StreamNotice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: themes.dark.colors.video },
  // Twitch requires a player of at least 400 by 300.
  inline: { aspectRatio: 4 / 3 },
  fullScreen: { flex: 1 },
});
