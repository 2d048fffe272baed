export const privacy = {
  title: 'Privacy',
  summary:
    'Laneside has no ads and no analytics, and shares your data with nobody. You can browse without an account.',
  account: {
    title: 'In your account',
    body: 'Your email, the date you joined, your favourites and the alert level of each, your reminders and notification settings, and an identifier for each phone that gets your notifications.',
  },
  technical: {
    title: 'To make it work',
    body: 'Hashes of your password, sessions and sign-in links. A note of each favourite or reminder you removed, so your phones agree. The notifications sent to you in the last 7 days.',
  },
  logs: {
    title: 'Logs and sign-in attempts',
    body: 'Logs hold no email, token or IP address. A deletion or password change is logged under the random number of your account, so that restoring a backup cannot undo it. Sign-in attempts are counted under a hash, which is deleted when its time limit ends.',
  },
  phone: {
    title: 'On this phone',
    body: 'Your session, changes waiting for a connection, pages saved for offline use, and your appearance, language and spoiler settings.',
  },
  twitch: {
    title: 'Twitch',
    body: 'Twitch is contacted only after you tap Watch or play a replay. Its own privacy notice applies to the video. The games you watched are remembered on your phone only.',
  },
  deletion: {
    title: 'Deleting your data',
    body: 'Delete account, on the Account screen, removes your account and everything stored with it straight away.',
  },
};
