import type { Translation } from '../translation';

export const stream: Translation<'stream'> = {
  loading: 'Cargando la emisión',
  offline: 'La emisión aún no ha empezado',
  offlineHint: 'Empezará aquí cuando el canal esté en directo.',
  ended: 'La emisión ha terminado',
  endedHint: 'El canal ya no está en directo.',
  failed: 'No se pudo reproducir',
  failedHint: 'Vuelve a intentarlo o mírala en Twitch.',
  noChannel: 'Este partido no tiene emisión',
  noChannelHint: 'No se ha anunciado ningún canal de Twitch.',
  reload: 'Recargar',
  openInTwitch: 'Abrir en Twitch',
  alsoLive: 'También en directo',
};
