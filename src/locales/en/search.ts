export const search = {
  placeholder: 'Search teams and players',
  leagues: 'Leagues and events',
  otherTeams: 'Other teams',
  teams: 'Teams',
  players: 'Players',
  noResults: 'No results for “{{text}}”',
  noResultsHint: 'Try a team’s name or code, or a player’s nickname.',
  browse: 'Browse teams',
  noPlayers: 'No players yet',
  noPlayersHint: 'Players appear when their teams publish a roster.',
  noTeams: 'No teams yet',
  noTeamsHint: 'Teams appear when a league publishes its schedule.',
};
