import type { Translation } from '../translation';

export const privacy: Translation<'privacy'> = {
  title: 'Confidentialité',
  summary:
    'Laneside ne contient ni publicité ni mesure d’audience, et ne partage vos données avec personne. Vous pouvez l’utiliser sans compte.',
  account: {
    title: 'Dans votre compte',
    body: 'Votre e-mail, votre date d’inscription, vos favoris et le niveau d’alerte de chacun, vos rappels et réglages de notification, et un identifiant par téléphone qui reçoit vos notifications.',
  },
  technical: {
    title: 'Pour son fonctionnement',
    body: 'Les empreintes de votre mot de passe, de vos sessions et de vos liens de connexion. Une trace de chaque favori ou rappel retiré, pour synchroniser vos téléphones. Les notifications envoyées ces 7 derniers jours.',
  },
  logs: {
    title: 'Journaux et tentatives de connexion',
    body: 'Les journaux ne contiennent ni e-mail, ni jeton, ni adresse IP. Une suppression ou un changement de mot de passe y est noté sous le numéro aléatoire de votre compte, pour qu’une sauvegarde restaurée ne l’annule pas. Les tentatives de connexion sont comptées sous une empreinte, supprimée à la fin de son délai.',
  },
  phone: {
    title: 'Sur ce téléphone',
    body: 'Votre session, les modifications en attente de connexion, les pages gardées hors ligne, et vos réglages d’apparence, de langue et de spoilers.',
  },
  twitch: {
    title: 'Twitch',
    body: 'Twitch n’est contacté qu’une fois que vous touchez Regarder ou lancez une rediffusion. Sa propre politique de confidentialité s’applique à la vidéo. Les parties vues ne sont mémorisées que sur votre téléphone.',
  },
  deletion: {
    title: 'Supprimer vos données',
    body: 'Supprimer le compte, dans l’écran Compte, efface aussitôt votre compte et tout ce qui s’y rattache.',
  },
};
