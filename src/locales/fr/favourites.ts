import type { Translation } from '../translation';

export const favourites: Translation<'favourites'> = {
  star: {
    add: 'Ajouter {{name}} aux favoris',
    remove: 'Retirer {{name}} des favoris',
    unavailable: 'Impossible d’ajouter {{name}} à vos favoris',
  },
  limit: {
    team: 'Impossible d’ajouter {{name}}\u00a0: vous pouvez suivre {{limit}} équipes au plus',
    league: 'Impossible d’ajouter {{name}}\u00a0: vous pouvez suivre {{limit}} ligues au plus',
    player: 'Impossible d’ajouter {{name}}\u00a0: vous pouvez suivre {{limit}} joueurs au plus',
  },
  bell: {
    add: 'Me rappeler {{match}}',
    remove: 'Supprimer le rappel pour {{match}}',
    set: 'Rappel activé',
    blocked: 'Rappel activé, mais les notifications sont bloquées',
    alertsOff: 'Rappel activé, mais les alertes de début de match sont désactivées',
    settings: 'Réglages',
    unavailable: 'Impossible d’activer le rappel',
  },
  tabs: { team: 'Équipes', league: 'Ligues', player: 'Joueurs' },
  add: { team: 'Ajouter des équipes', league: 'Ajouter des ligues', player: 'Ajouter des joueurs' },
  emptyTitle: { team: 'Aucune équipe', league: 'Aucune ligue', player: 'Aucun joueur' },
  emptyHint: {
    team: 'Suivez une équipe pour voir ses matchs en premier et recevoir ses alertes.',
    league: 'Suivez une ligue pour être alerté de tous ses matchs.',
    player: 'Suivez un joueur pour ne rien manquer de ses matchs et transferts.',
  },
  guestTitle: 'Retrouvez vos favoris ici',
  guestHint: 'Connectez-vous pour suivre des équipes, des ligues et des joueurs, et recevoir leurs alertes.',
  nextMatch: '{{when}} vs {{opponent}}',
  remove: 'Retirer',
  removed: 'Favori retiré\u00a0: {{name}}',
  undo: 'Annuler',
};
