/** The addresses of `channel` in Twitch's app and on its website. */
export function getTwitchUrls(channel: string): { appUrl: string; websiteUrl: string } {
  const path = encodeURIComponent(channel);
  return { appUrl: `twitch://stream/${path}`, websiteUrl: `https://www.twitch.tv/${path}` };
}
