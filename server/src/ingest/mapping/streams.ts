import { orderBy, uniqBy } from 'es-toolkit';
import type { ProviderStream } from '../provider/schemas.js';
import type { MatchRecord } from '../records.js';

const TWITCH_CHANNEL_URL = /^https?:\/\/(?:www\.)?twitch\.tv\/(?!videos\/)(\w{1,25})(?:[/?#]|$)/;

/** Lists each Twitch channel once: official ones first, then English ones, then the main one. */
export function mapStreams(streams: ProviderStream[]): MatchRecord['streams'] {
  const twitchStreams = streams.flatMap(({ raw_url, language, main, official }) => {
    const channel = raw_url?.match(TWITCH_CHANNEL_URL)?.[1]?.toLowerCase();
    if (!channel) return [];
    return [
      { channel, language: language?.toLowerCase() || null, isOfficial: official || main, isMain: main },
    ];
  });
  const orderedStreams = orderBy(
    twitchStreams,
    ['isOfficial', stream => stream.language === 'en', 'isMain'],
    ['desc'],
  );
  return uniqBy(orderedStreams, stream => stream.channel).map(({ isMain, ...stream }) => stream);
}
