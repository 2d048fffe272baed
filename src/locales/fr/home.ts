import type { Translation } from '../translation';

export const home: Translation<'home'> = {
  title: 'Laneside',
  liveNow: 'En direct',
  nextMatches: 'Prochains matchs',
  yourNextMatches: 'Vos prochains matchs',
  catchUp: {
    title: 'Pendant votre absence',
    clear: 'Effacer',
    cleared: 'Vous êtes à jour',
    earlier: 'Séries précédentes ({{seriesCount}})',
    elimination: 'Match à élimination',
    ranks: '{{rankA}} contre {{rankB}}',
    play: 'Regarder {{match}}',
  },
  latestNews: 'Dernières actus',
  yourNews: 'Vos actus',
  allNews: 'Toutes les actus',
  recentResults: 'Derniers résultats',
  personalise: 'Ajoutez des favoris pour personnaliser',
  personaliseHint:
    'Suivez des équipes, des ligues et des joueurs pour retrouver ici leurs matchs et leurs actus.',
  browse: 'Parcourir',
  offSeason: 'Aucun match programmé',
  offSeasonHint: 'Les dates du prochain split s’afficheront ici dès leur annonce.',
  noFavouriteMatches: 'Rien de prévu pour vos favoris',
  noFavouriteMatchesHint: 'Leurs prochains matchs s’afficheront ici dès leur annonce.',
};
