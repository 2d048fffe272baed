import type { Translation } from '../translation';

export const stream: Translation<'stream'> = {
  loading: 'Chargement du direct',
  offline: 'Le direct n’a pas commencé',
  offlineHint: 'Il démarrera ici dès que la chaîne sera en ligne.',
  ended: 'Le direct est terminé',
  endedHint: 'La chaîne n’est plus en ligne.',
  failed: 'Lecture impossible',
  failedHint: 'Réessayez, ou regardez-le sur Twitch.',
  noChannel: 'Pas de diffusion pour ce match',
  noChannelHint: 'Aucune chaîne Twitch n’a été annoncée.',
  reload: 'Recharger',
  openInTwitch: 'Ouvrir dans Twitch',
  alsoLive: 'Aussi en direct',
};
