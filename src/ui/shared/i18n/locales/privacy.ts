export const privacyMessages = {
  en: {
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
  fr: {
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
  es: {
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
};
