export type StreamStatus = 'loading' | 'playing' | 'offline' | 'failed';

const STREAM_EVENTS = ['ready', 'online', 'offline', 'playing', 'paused', 'error'] as const;

export type StreamEvent = (typeof STREAM_EVENTS)[number] | 'timeout';

/** Any frame of the page can post a message, so anything but the page's own events gives null. */
export function parseStreamEvent(data: string): StreamEvent | null {
  return STREAM_EVENTS.find(type => data === JSON.stringify({ type })) ?? null;
}

export function getNextStreamStatus(status: StreamStatus, event: StreamEvent): StreamStatus {
  switch (event) {
    // Twitch can report an offline channel before the player is ready.
    case 'ready':
      return status === 'loading' ? 'playing' : status;
    case 'timeout':
      return status === 'loading' ? 'failed' : status;
    case 'online':
      return 'playing';
    case 'playing':
    case 'paused':
      return status;
    case 'offline':
      return 'offline';
    case 'error':
      return 'failed';
  }
}

/** What the page does for the app: `seek` moves by a number of seconds. */
export type PlayerCommand = 'play' | 'pause' | `seek:${number}`;
