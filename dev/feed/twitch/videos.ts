import { DAY_MS, MINUTE_MS } from '../season/time';
import type { MatchState } from '../season/types';
import { listMatches, type FeedState } from '../state';
import { CO_STREAMS } from './channels';

const RETENTION_MS = 60 * DAY_MS;
const PRE_SHOW_MS = 20 * MINUTE_MS;
const POST_SHOW_MS = 15 * MINUTE_MS;

export interface Video {
  id: string;
  title: string;
  createdAt: number;
  durationMs: number;
}

function isOnChannel(match: MatchState, channel: string): boolean {
  return (
    match.channel !== null &&
    (match.channel === channel || CO_STREAMS.some(stream => stream.channel === channel))
  );
}

/** Twitch's ids are decimal. The stand-in's user id is the channel name, read as a base-256 number. */
export function getUserId(channel: string): string {
  return BigInt(`0x${Buffer.from(channel).toString('hex')}`).toString();
}

export function getChannel(userId: string): string {
  return Buffer.from(BigInt(userId).toString(16), 'hex').toString();
}

/** One broadcast per match that has begun, newest first. As on Twitch, its title and length reveal the result. */
export function listVideos(state: FeedState, channel: string): Video[] {
  if (state.twitchMode === 'expired') return [];
  const now = Date.now();
  const channelSuffix = getUserId(channel).slice(-5);
  return listMatches(state)
    .flatMap(match => {
      const firstGame = match.gameTimes[0];
      if (!firstGame || !isOnChannel(match, channel)) return [];
      const createdAt = firstGame.startedAt - PRE_SHOW_MS;
      const endedAt =
        Math.max(match.endedAt ?? now, ...match.gameTimes.map(game => game.startedAt)) + POST_SHOW_MS;
      const title = match.winner ? `${match.winner.name} take the series!` : match.round;
      return [{ id: `${match.id}${channelSuffix}`, title, createdAt, durationMs: endedAt - createdAt }];
    })
    .filter(video => video.createdAt > now - RETENTION_MS)
    .sort((first, second) => second.createdAt - first.createdAt);
}
