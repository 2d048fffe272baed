export const player = {
  age: 'Age\u00a0{{age}}',
  recentMatches: 'Recent matches',
  noMatches: '{{team}} has no recent matches.',
  freeAgentHint: 'Matches appear here once {{handle}} joins a team.',
  standing: 'the standing of {{team}}',
};
