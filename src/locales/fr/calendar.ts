import type { Translation } from '../translation';

export const calendar: Translation<'calendar'> = {
  todayShort: 'Auj.',
  pickDate: 'Choisir une date',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  backToToday: 'Revenir à aujourd’hui',
  allTeams: 'Équipes',
  pickTeam: 'Filtrer par équipe',
  removeTeam: 'Retirer le filtre {{team}}',
  searchTeams: 'Rechercher une équipe',
  noTeams: 'Aucune équipe trouvée',
  noTeamsHint: 'Vérifiez l’orthographe ou essayez le sigle de l’équipe.',
  favouritesOnly: 'Mes favoris',
  showFollowingDays: 'Voir les jours suivants',
  noMatches: 'Aucun match pour ces filtres',
  noMatchesHint: 'Essayez un autre jour, une autre ligue ou une autre équipe.',
  clearFilters: 'Effacer les filtres',
  offSeason: 'Aucun match programmé',
  offSeasonHint: 'Les ligues sont entre deux splits. Choisissez une date passée pour voir les résultats.',
};
