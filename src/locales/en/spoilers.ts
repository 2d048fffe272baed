export const spoilers = {
  revealed: 'Revealed',
  undo: 'Undo',
  hideAgain: 'Hide again',
  teams: 'teams',
  omitted: 'Matches whose teams would give away an earlier result are left out, and so are their alerts.',
  omittedSubject: 'matches that are left out',
  omittedNews: 'Stories about results and highlights are left out.',
  omittedNewsSubject: 'stories that are left out',
  calendarFeed: {
    teams: 'Leaves out playoffs, international events and groups that follow from results.',
    leagues: 'Names no teams in playoffs, international events and groups that follow from results.',
  },
  noneListed: 'No match to show',
  noneOmitted: 'No match is left out',
  international: 'Hidden because it can include international matches, which you hide.',
  internationalHint:
    'Any team can play international events. While they are ticked, every team’s form, titles and statistics stay hidden, and so do result headlines during an event.',
};
