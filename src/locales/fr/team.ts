import type { Translation } from '../translation';

export const team: Translation<'team'> = {
  standing: 'Classement',
  series: 'Séries',
  summary: 'le classement et la forme',
  summaryHidden: 'Classement et forme masqués',
  titles: 'Palmarès',
  titlesHidden: 'Palmarès masqué',
  roster: 'Effectif',
  noRoster: 'Aucun joueur n’est encore indiqué.',
  news: 'Dans l’actualité',
  recentResults: 'Derniers résultats',
  upcoming: {
    title: 'À venir',
    emptyTitle: 'Aucun match à venir',
    emptyHint: 'Le prochain match n’est pas encore programmé.',
  },
  results: {
    title: 'Résultats',
    emptyTitle: 'Pas encore de résultat',
    emptyHint: 'Les matchs terminés apparaîtront ici.',
  },
};
