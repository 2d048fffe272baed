export const onboarding = {
  title: 'Who do you follow?',
  hint: 'Pick teams to see their matches first.',
  skip: 'Skip',
  pick: 'Pick your teams',
  follow_one: 'Follow {{count}} team',
  follow_other: 'Follow {{count}} teams',
  emptyTitle: 'No teams announced yet',
  emptyHint: 'Try another league, or add teams later from Favourites.',
};
