import type { Translation } from '../translation';

export const favourites: Translation<'favourites'> = {
  star: {
    add: 'Añadir {{name}} a favoritos',
    remove: 'Quitar {{name}} de favoritos',
    unavailable: 'No se pudo añadir {{name}} a tus favoritos',
  },
  limit: {
    team: 'No se pudo añadir {{name}}: puedes seguir hasta {{limit}} equipos',
    league: 'No se pudo añadir {{name}}: puedes seguir hasta {{limit}} ligas',
    player: 'No se pudo añadir a {{name}}: puedes seguir hasta {{limit}} jugadores',
  },
  bell: {
    add: 'Recordarme {{match}}',
    remove: 'Quitar el recordatorio de {{match}}',
    set: 'Recordatorio activado',
    blocked: 'Recordatorio activado, pero las notificaciones están bloqueadas',
    alertsOff: 'Recordatorio activado, pero los avisos de inicio están desactivados',
    settings: 'Ajustes',
    unavailable: 'No se pudo activar el recordatorio',
  },
  tabs: { team: 'Equipos', league: 'Ligas', player: 'Jugadores' },
  add: { team: 'Añadir equipos', league: 'Añadir ligas', player: 'Añadir jugadores' },
  emptyTitle: { team: 'Aún no hay equipos', league: 'Aún no hay ligas', player: 'Aún no hay jugadores' },
  emptyHint: {
    team: 'Sigue a un equipo para ver primero sus partidos y recibir sus avisos.',
    league: 'Sigue una liga para recibir avisos de todos sus partidos.',
    player: 'Sigue a un jugador para estar al día de sus partidos y fichajes.',
  },
  guestTitle: 'Guarda aquí tus favoritos',
  guestHint: 'Inicia sesión para seguir equipos, ligas y jugadores, y recibir sus avisos.',
  nextMatch: '{{when}} vs {{opponent}}',
  remove: 'Quitar',
  removed: '{{name}} ya no está en favoritos',
  undo: 'Deshacer',
};
