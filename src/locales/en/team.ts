export const team = {
  standing: 'Standing',
  series: 'Series',
  summary: 'standing and form',
  summaryHidden: 'Standing and form hidden',
  titles: 'Titles',
  titlesHidden: 'Titles hidden',
  roster: 'Roster',
  noRoster: 'No players are listed yet.',
  news: 'In the news',
  recentResults: 'Recent results',
  upcoming: {
    title: 'Upcoming',
    emptyTitle: 'No upcoming matches',
    emptyHint: 'The next match is not scheduled yet.',
  },
  results: { title: 'Results', emptyTitle: 'No results yet', emptyHint: 'Finished matches appear here.' },
};
