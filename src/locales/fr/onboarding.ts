import type { Translation } from '../translation';

export const onboarding: Translation<'onboarding'> = {
  title: 'Qui suivez-vous\u00a0?',
  hint: 'Choisissez des équipes pour voir leurs matchs en premier.',
  skip: 'Passer',
  pick: 'Choisissez vos équipes',
  follow_one: 'Suivre {{count}} équipe',
  follow_other: 'Suivre {{count}} équipes',
  emptyTitle: 'Aucune équipe annoncée',
  emptyHint: 'Essayez une autre ligue, ou ajoutez des équipes plus tard depuis Favoris.',
  spoilers: {
    title: 'Regardez-vous les matchs en différé\u00a0?',
    hint: 'Modifiable à tout moment dans Compte.',
    hide: 'Masquer les résultats',
    hideHint: 'Touchez l’œil pour révéler un score',
    show: 'Afficher les résultats',
    showHint: 'Tous les scores, sans attendre',
    next: 'Suivant\u00a0: vos équipes',
  },
  example: { title: 'Exemple', blueTeam: 'Équipe bleue', redTeam: 'Équipe rouge' },
};
