import type { Translation } from '../translation';

export const news: Translation<'news'> = {
  filter: {
    all: 'Tout',
    roster: 'Effectifs',
    announcement: 'Annonces',
    highlight: 'Temps forts',
    result: 'Résultats',
  },
  empty: 'Pas encore d’actus',
  emptyHint: 'Les transferts, annonces et temps forts s’afficheront ici.',
  emptyCategory: 'Rien dans cette catégorie',
  emptyCategoryHint: 'D’autres articles vous attendent peut-être.',
  showAll: 'Voir toutes les actus',
  hidden: 'Cet article révèle un résultat',
  hiddenHint: 'Il est masqué, car la protection contre les spoilers est activée.',
  reveal: 'Afficher l’article',
  openSource: 'Lire l’original',
};
