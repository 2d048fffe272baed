export const player = {
  recentMatches: 'Recent matches',
  noMatches: '{{team}} has no recent matches.',
  freeAgentHint: 'Matches appear here once {{handle}} joins a team.',
  standing: 'the standing of {{team}}',
};
