export const stream = {
  loading: 'Loading the stream',
  offline: 'Stream not live yet',
  offlineHint: 'It will start here when the channel goes live.',
  ended: 'The stream has ended',
  endedHint: 'The channel has gone offline.',
  failed: "Couldn't play the stream",
  failedHint: 'Try again, or watch it in Twitch.',
  noChannel: 'No stream for this match',
  noChannelHint: 'No Twitch channel has been announced.',
  reload: 'Reload',
  openInTwitch: 'Open in Twitch',
  alsoLive: 'Also live',
};
