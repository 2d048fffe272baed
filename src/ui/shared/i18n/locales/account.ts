export const accountMessages = {
  en: {
    memberSince: 'Member since {{month}}',
    preferences: 'Preferences',
    aboutSection: 'About',
    notifications: 'Notification settings',
    on: 'On',
    off: 'Off',
    appearance: 'Appearance',
    language: 'Language',
    options: { system: 'System', light: 'Light', dark: 'Dark' },
    spoilers: {
      title: 'Hide spoilers',
      hint: 'Tap a score to reveal it',
      screenTitle: 'Spoilers',
      leagues: 'Leagues to hide',
      all: 'All',
      none: 'None',
      some: '{{selected}} of {{total}}',
      explanation:
        'For these leagues, Laneside hides scores, standings, form, who reached each playoff round and result headlines, in notifications too. This setting stays on this phone.',
    },
    signOut: {
      title: 'Sign out',
      pending: 'Signing out…',
      unsentTitle: 'Some changes are not saved yet',
      unsent_one:
        "{{count}} change to your favourites or reminders hasn't reached your account. If you sign out now, it will be lost.",
      unsent_other:
        "{{count}} changes to your favourites or reminders haven't reached your account. If you sign out now, they will be lost.",
      stay: 'Stay signed in',
      discard: 'Sign out anyway',
    },
    deletion: {
      title: 'Delete account',
      question: 'Delete your account?',
      warning:
        "Your email, favourites, reminders and notification settings are removed straight away. This can't be undone.",
      field: 'Type {{word}} to confirm',
      cancel: 'Keep my account',
      offline: "You're offline. Deleting your account needs a connection.",
      failed: "We couldn't confirm the deletion. Try again.",
    },
  },
  fr: {
    memberSince: 'Membre depuis {{month}}',
    preferences: 'Préférences',
    aboutSection: 'À propos',
    notifications: 'Notifications',
    on: 'Activées',
    off: 'Désactivées',
    appearance: 'Apparence',
    language: 'Langue',
    options: { system: 'Système', light: 'Clair', dark: 'Sombre' },
    spoilers: {
      title: 'Masquer les spoilers',
      hint: 'Touchez pour révéler',
      screenTitle: 'Spoilers',
      leagues: 'Ligues à masquer',
      all: 'Toutes',
      none: 'Aucune',
      some: '{{selected}} sur {{total}}',
      explanation:
        'Pour ces ligues, Laneside masque les scores, les classements, la forme, les qualifiés de chaque tour et les titres de résultats, y compris dans les notifications. Ce réglage reste sur ce téléphone.',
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
  },
  es: {
    memberSince: 'Miembro desde {{month}}',
    preferences: 'Preferencias',
    aboutSection: 'Información',
    notifications: 'Notificaciones',
    on: 'Activadas',
    off: 'Desactivadas',
    appearance: 'Apariencia',
    language: 'Idioma',
    options: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    spoilers: {
      title: 'Ocultar spoilers',
      hint: 'Toca un resultado para verlo',
      screenTitle: 'Spoilers',
      leagues: 'Ligas ocultas',
      all: 'Todas',
      none: 'Ninguna',
      some: '{{selected}} de {{total}}',
      explanation:
        'En estas ligas, Laneside oculta los resultados, las clasificaciones, las rachas, quién pasa de ronda y los titulares de resultados, también en las notificaciones. Este ajuste se queda en este teléfono.',
    },
    signOut: {
      title: 'Cerrar sesión',
      pending: 'Cerrando sesión…',
      unsentTitle: 'Hay cambios sin guardar',
      unsent_one:
        '{{count}} cambio en tus favoritos o recordatorios no ha llegado a tu cuenta. Si cierras la sesión ahora, se perderá.',
      unsent_other:
        '{{count}} cambios en tus favoritos o recordatorios no han llegado a tu cuenta. Si cierras la sesión ahora, se perderán.',
      stay: 'Mantener la sesión',
      discard: 'Cerrar sesión de todos modos',
    },
    deletion: {
      title: 'Eliminar la cuenta',
      question: '¿Eliminar tu cuenta?',
      warning:
        'Tu correo, tus favoritos, tus recordatorios y tus ajustes de notificaciones se borran al instante. No se puede deshacer.',
      field: 'Escribe {{word}} para confirmar',
      cancel: 'Conservar mi cuenta',
      offline: 'No tienes conexión. Hace falta para eliminar tu cuenta.',
      failed: 'No hemos podido confirmar la eliminación. Vuelve a intentarlo.',
    },
  },
};
