export const favourites = {
  star: {
    add: 'Add {{name}} to favourites',
    remove: 'Remove {{name}} from favourites',
    unavailable: "Couldn't add {{name}} to your favourites",
  },
  limit: {
    team: "Couldn't add {{name}}: you can follow up to {{limit}} teams",
    league: "Couldn't add {{name}}: you can follow up to {{limit}} leagues",
    player: "Couldn't add {{name}}: you can follow up to {{limit}} players",
  },
  bell: {
    add: 'Remind me about {{match}}',
    remove: 'Remove the reminder for {{match}}',
    set: 'Reminder set',
    alertsOff: 'Reminder set, but match start alerts are off',
    settings: 'Settings',
    unavailable: "Couldn't set the reminder",
  },
  tabs: { team: 'Teams', league: 'Leagues', player: 'Players' },
  add: { team: 'Add teams', league: 'Add leagues', player: 'Add players' },
  emptyTitle: { team: 'No teams yet', league: 'No leagues yet', player: 'No players yet' },
  emptyHint: {
    team: 'Star a team to see its matches first and get its alerts.',
    league: 'Star a league to get alerts for all its matches.',
    player: 'Star a player to follow their matches and transfers.',
  },
  guestTitle: 'Keep your favourites here',
  guestHint: 'Sign in to follow teams, leagues and players, and get their alerts.',
  nextMatch: '{{when}} vs {{opponent}}',
  remove: 'Remove',
  removed: '{{name}} removed',
  undo: 'Undo',
};
