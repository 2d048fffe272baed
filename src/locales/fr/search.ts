import type { Translation } from '../translation';

export const search: Translation<'search'> = {
  placeholder: 'Équipes et joueurs',
  leagues: 'Ligues et tournois',
  otherTeams: 'Autres équipes',
  teams: 'Équipes',
  players: 'Joueurs',
  noResults: 'Aucun résultat pour « {{text}} »',
  noResultsHint: 'Essayez un nom d’équipe, son sigle ou un pseudo.',
  browse: 'Parcourir les équipes',
  noPlayers: 'Pas encore de joueurs',
  noPlayersHint: 'Les joueurs apparaissent dès que leur équipe publie son effectif.',
  noTeams: 'Pas encore d’équipes',
  noTeamsHint: 'Les équipes apparaissent dès qu’une ligue publie son calendrier.',
};
