export const account = {
  memberSince: 'Member since {{month}}',
  preferences: 'Preferences',
  aboutSection: 'About',
  operator: 'Who runs Laneside',
  notifications: 'Notification settings',
  on: 'On',
  off: 'Off',
  appearance: 'Appearance',
  language: 'Language',
  options: { system: 'System', light: 'Light', dark: 'Dark' },
  spoilers: {
    title: 'Hide spoilers',
    hint: 'Tap the eye to reveal a score',
    screenTitle: 'Spoilers',
    leagues: 'Leagues to hide',
    all: 'All',
    none: 'None',
    some: '{{selected}} of {{total}}',
    contentNote:
      'Hidden for these leagues: scores, standings, statistics, result headlines and who plays each playoff or Swiss round.',
    alertsNote:
      'In playoff and Swiss rounds, your team’s next alert comes once you reveal its last result or its next match.',
    deviceNote: 'This setting stays on this phone.',
  },
  signOut: {
    title: 'Sign out',
    pending: 'Signing out…',
    unsentTitle: 'Some changes are not saved yet',
    unsent_one:
      "{{count}} change to your favourites or reminders hasn't reached your account. If you sign out now, it will be lost.",
    unsent_other:
      "{{count}} changes to your favourites or reminders haven't reached your account. If you sign out now, they will be lost.",
    stay: 'Stay signed in',
    discard: 'Sign out anyway',
  },
  deletion: {
    title: 'Delete account',
    question: 'Delete your account?',
    warning:
      "Your email, favourites, reminders and notification settings are removed straight away. This can't be undone.",
    field: 'Type {{word}} to confirm',
    cancel: 'Keep my account',
    offline: "You're offline. Deleting your account needs a connection.",
    failed: "We couldn't confirm the deletion. Try again.",
  },
};
