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
    privacy: {
      title: 'Privacy',
      summary:
        'Laneside has no ads and no analytics, and shares your data with nobody. You can browse without an account.',
      account: {
        title: 'In your account',
        body: 'Your email, the date you joined, your favourites, reminders and notification settings, and an identifier for each phone that gets your notifications.',
      },
      technical: {
        title: 'To make it work',
        body: 'Hashes of your password, sessions and sign-in links. A note of each favourite or reminder you removed, so your phones agree. The notifications sent to you in the last 7 days.',
      },
      logs: {
        title: 'Logs and sign-in attempts',
        body: 'Logs hold no email, token or IP address. Sign-in attempts are counted under a hash, which is deleted when its time limit ends.',
      },
      phone: {
        title: 'On this phone',
        body: 'Your session, changes waiting for a connection, pages saved for offline use, and your appearance, language and spoiler settings.',
      },
      twitch: {
        title: 'Twitch',
        body: 'Twitch is contacted only after you tap Watch. Its own privacy notice applies to the stream.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Delete account, on the Account screen, removes your account and everything stored with it straight away.',
      },
    },
    about: {
      title: 'About Laneside',
      tagline: 'League of Legends esports: schedules, standings, news and live streams.',
      version: 'Version {{version}}',
      credits: 'Credits',
      data: 'Match data',
      fonts: 'Fonts',
      fontsCredit:
        'Inter by The Inter Project Authors and Barlow Condensed by The Barlow Project Authors, under the SIL Open Font License 1.1.',
      icons: 'Icons',
      iconsCredit: 'Material Design Icons by Pictogrammers, under the Apache License 2.0.',
      disclaimer:
        'Laneside is not endorsed by Riot Games. League of Legends is a trademark of Riot Games, Inc.',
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
    privacy: {
      title: 'Confidentialité',
      summary:
        'Laneside ne contient ni publicité ni mesure d’audience, et ne partage vos données avec personne. Vous pouvez l’utiliser sans compte.',
      account: {
        title: 'Dans votre compte',
        body: 'Votre e-mail, votre date d’inscription, vos favoris, rappels et réglages de notification, et un identifiant par téléphone qui reçoit vos notifications.',
      },
      technical: {
        title: 'Pour son fonctionnement',
        body: 'Les empreintes de votre mot de passe, de vos sessions et de vos liens de connexion. Une trace de chaque favori ou rappel retiré, pour synchroniser vos téléphones. Les notifications envoyées ces 7 derniers jours.',
      },
      logs: {
        title: 'Journaux et tentatives de connexion',
        body: 'Les journaux ne contiennent ni e-mail, ni jeton, ni adresse IP. Les tentatives de connexion sont comptées sous une empreinte, supprimée à la fin de son délai.',
      },
      phone: {
        title: 'Sur ce téléphone',
        body: 'Votre session, les modifications en attente de connexion, les pages gardées hors ligne, et vos réglages d’apparence, de langue et de spoilers.',
      },
      twitch: {
        title: 'Twitch',
        body: 'Twitch n’est contacté qu’une fois que vous touchez Regarder. Sa propre politique de confidentialité s’applique au direct.',
      },
      deletion: {
        title: 'Supprimer vos données',
        body: 'Supprimer le compte, dans l’écran Compte, efface aussitôt votre compte et tout ce qui s’y rattache.',
      },
    },
    about: {
      title: 'À propos de Laneside',
      tagline: 'L’esport League of Legends\u00a0: calendrier, classements, actus et directs.',
      version: 'Version {{version}}',
      credits: 'Crédits',
      data: 'Données des matchs',
      fonts: 'Polices',
      fontsCredit:
        'Inter, par The Inter Project Authors, et Barlow Condensed, par The Barlow Project Authors, sous licence SIL Open Font 1.1.',
      icons: 'Icônes',
      iconsCredit: 'Material Design Icons, par Pictogrammers, sous licence Apache 2.0.',
      disclaimer:
        'Laneside n’est pas approuvé par Riot Games. League of Legends est une marque de Riot Games, Inc.',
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
    privacy: {
      title: 'Privacidad',
      summary:
        'Laneside no tiene anuncios ni analítica, y no comparte tus datos con nadie. Puedes usarla sin cuenta.',
      account: {
        title: 'En tu cuenta',
        body: 'Tu correo, tu fecha de alta, tus favoritos, recordatorios y ajustes de notificaciones, y un identificador por cada teléfono que recibe tus notificaciones.',
      },
      technical: {
        title: 'Para que funcione',
        body: 'Los hashes de tu contraseña, tus sesiones y tus enlaces de acceso. Un registro de cada favorito o recordatorio quitado, para sincronizar tus teléfonos. Las notificaciones enviadas en los últimos 7 días.',
      },
      logs: {
        title: 'Registros e intentos de acceso',
        body: 'Los registros no contienen correos, tokens ni direcciones IP. Los intentos de acceso se cuentan con un hash, que se borra al vencer su plazo.',
      },
      phone: {
        title: 'En este teléfono',
        body: 'Tu sesión, los cambios pendientes de conexión, las páginas guardadas para usar sin conexión y tus ajustes de apariencia, idioma y spoilers.',
      },
      twitch: {
        title: 'Twitch',
        body: 'Solo se contacta con Twitch cuando tocas Ver. Al directo se le aplica su propio aviso de privacidad.',
      },
      deletion: {
        title: 'Borrar tus datos',
        body: 'Eliminar la cuenta, en la pantalla Cuenta, borra al instante tu cuenta y todo lo que se guarda con ella.',
      },
    },
    about: {
      title: 'Acerca de Laneside',
      tagline: 'Esports de League of Legends: calendario, clasificaciones, noticias y directos.',
      version: 'Versión {{version}}',
      credits: 'Créditos',
      data: 'Datos de los partidos',
      fonts: 'Tipografías',
      fontsCredit:
        'Inter, de The Inter Project Authors, y Barlow Condensed, de The Barlow Project Authors, con licencia SIL Open Font 1.1.',
      icons: 'Iconos',
      iconsCredit: 'Material Design Icons, de Pictogrammers, con licencia Apache 2.0.',
      disclaimer:
        'Laneside no cuenta con el respaldo de Riot Games. League of Legends es una marca de Riot Games, Inc.',
    },
  },
};
