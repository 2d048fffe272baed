import type { Translation } from '../translation';

export const search: Translation<'search'> = {
  placeholder: 'Equipos y jugadores',
  leagues: 'Ligas y torneos',
  otherTeams: 'Otros equipos',
  teams: 'Equipos',
  players: 'Jugadores',
  noResults: 'Sin resultados para «{{text}}»',
  noResultsHint: 'Prueba con el nombre de un equipo, sus siglas o un apodo.',
  browse: 'Ver los equipos',
  noPlayers: 'Aún no hay jugadores',
  noPlayersHint: 'Los jugadores aparecen cuando su equipo publica la plantilla.',
  noTeams: 'Aún no hay equipos',
  noTeamsHint: 'Los equipos aparecen cuando una liga publica su calendario.',
};
