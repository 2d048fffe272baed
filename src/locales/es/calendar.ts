import type { Translation } from '../translation';

export const calendar: Translation<'calendar'> = {
  todayShort: 'Hoy',
  pickDate: 'Elegir una fecha',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  backToToday: 'Volver a hoy',
  allTeams: 'Equipos',
  pickTeam: 'Filtrar por equipo',
  removeTeam: 'Quitar el filtro {{team}}',
  searchTeams: 'Buscar equipos',
  noTeams: 'No se encontró ningún equipo',
  noTeamsHint: 'Revisa el nombre o prueba con las siglas del equipo.',
  favouritesOnly: 'Solo favoritos',
  showFollowingDays: 'Ver los días siguientes',
  noMatches: 'No hay partidos con estos filtros',
  noMatchesHint: 'Prueba con otro día, otra liga u otro equipo.',
  clearFilters: 'Borrar los filtros',
  offSeason: 'Aún no hay partidos programados',
  offSeasonHint: 'Las ligas están entre dos splits. Elige una fecha anterior para ver resultados.',
};
