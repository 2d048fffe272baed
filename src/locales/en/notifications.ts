export const notifications = {
  title: 'Notification settings',
  sections: { matches: 'Matches', news: 'News' },
  prefs: {
    enabled: 'Allow notifications',
    matchStart: 'Match start',
    results: 'Results',
    highlights: 'Highlights',
    news: 'Roster and news updates',
    players: 'Player updates',
  },
  leadTime: { label: 'When to alert you', atStart: 'At start', before: '{{minutes}} min before' },
  footnote:
    'For your favourites and the matches with a bell. While Laneside is closed, results and news can arrive late.',
  saveFailed: "Couldn't save that setting. Try again.",
  saveOffline: "You're offline, so that setting wasn't saved.",
  blocked: {
    title: 'Notifications blocked',
    hint: 'Your phone is not letting Laneside send alerts.',
    action: 'Open system settings',
  },
  notAsked: {
    title: 'Permission needed',
    hint: 'Your phone will ask once before Laneside can send alerts.',
    action: 'Turn on alerts',
  },
  inexact: {
    title: 'Start alerts may be late',
    hint: 'Allow alarms and reminders so that they arrive on time.',
    action: 'Allow alarms',
  },
  guest: {
    title: 'Never miss a match',
    hint: 'Sign in to get alerts about the teams, leagues and players you follow.',
    action: 'Sign in',
  },
  text: {
    startsAt: 'Starts at {{time}}',
    upNext: 'Up next, at about {{time}}',
    live: 'Live now',
    won: '{{team}} win {{score}}',
    wonByForfeit: '{{team}} win by forfeit',
    finished: 'The series is over',
    cancelled: 'Match cancelled',
    playerUpdate: 'Player update',
    joinedTeam: '{{handle}} joins {{team}}',
    leftTeam: '{{handle}} is now a free agent',
  },
};
