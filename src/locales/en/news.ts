export const news = {
  filter: {
    all: 'All',
    roster: 'Roster',
    announcement: 'Announcements',
    highlight: 'Highlights',
    result: 'Results',
  },
  empty: 'No news yet',
  emptyHint: 'Roster moves, announcements and highlights will appear here.',
  emptyCategory: 'Nothing in this category',
  emptyCategoryHint: 'Other stories may be waiting for you.',
  showAll: 'Show all news',
  hidden: 'This story gives a result away',
  hiddenHint: 'It is hidden because spoiler protection is on.',
  reveal: 'Show the story',
  openSource: 'Read the original',
};
