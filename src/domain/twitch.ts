export type TwitchTarget =
  { channel: string } | { videosOf: string } | { videoId: string; startSeconds: number };

export function getChannelUrl(channel: string): string {
  return `https://www.twitch.tv/${encodeURIComponent(channel)}`;
}

/** The addresses of `target`, in the order to try them. */
export function listTwitchUrls(target: TwitchTarget): string[] {
  if ('videoId' in target) {
    return [`https://www.twitch.tv/videos/${encodeURIComponent(target.videoId)}?t=${target.startSeconds}s`];
  }
  if ('videosOf' in target) return [`${getChannelUrl(target.videosOf)}/videos`];
  return [`twitch://stream/${encodeURIComponent(target.channel)}`, getChannelUrl(target.channel)];
}
