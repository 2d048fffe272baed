import type { Translation } from '../translation';

export const account: Translation<'account'> = {
  memberSince: 'Membre depuis {{month}}',
  preferences: 'Préférences',
  aboutSection: 'À propos',
  operator: 'Responsable de Laneside',
  notifications: 'Notifications',
  on: 'Activées',
  off: 'Désactivées',
  appearance: 'Apparence',
  language: 'Langue',
  options: { system: 'Système', light: 'Clair', dark: 'Sombre' },
  spoilers: {
    title: 'Masquer les spoilers',
    hint: 'Touchez l’œil pour voir un score',
    screenTitle: 'Spoilers',
    leagues: 'Ligues à masquer',
    all: 'Toutes',
    none: 'Aucune',
    some: '{{selected}} sur {{total}}',
    contentNote:
      'Sont masqués pour ces ligues\u00a0: les scores, les classements, les statistiques, les titres de résultats et les affiches des playoffs et des rondes suisses.',
    alertsNote:
      'En playoffs et en ronde suisse, la prochaine alerte de votre équipe arrive dès que vous dévoilez son dernier résultat ou son prochain match.',
    deviceNote: 'Ce réglage reste sur ce téléphone.',
  },
  signOut: {
    title: 'Se déconnecter',
    pending: 'Déconnexion…',
    unsentTitle: 'Modifications non enregistrées',
    unsent_one:
      '{{count}} modification de vos favoris ou rappels n’a pas été envoyée. Elle sera perdue si vous vous déconnectez.',
    unsent_other:
      '{{count}} modifications de vos favoris ou rappels n’ont pas été envoyées. Elles seront perdues si vous vous déconnectez.',
    stay: 'Rester connecté',
    discard: 'Se déconnecter quand même',
  },
  deletion: {
    title: 'Supprimer le compte',
    question: 'Supprimer votre compte\u00a0?',
    warning:
      'Votre e-mail, vos favoris, vos rappels et vos réglages de notification sont supprimés aussitôt. Cette action est définitive.',
    field: 'Saisissez {{word}} pour confirmer',
    cancel: 'Garder mon compte',
    offline: 'Vous êtes hors ligne. La suppression du compte nécessite une connexion.',
    failed: 'Nous n’avons pas pu confirmer la suppression. Réessayez.',
  },
};
