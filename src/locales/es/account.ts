import type { Translation } from '../translation';

export const account: Translation<'account'> = {
  memberSince: 'Miembro desde {{month}}',
  preferences: 'Preferencias',
  aboutSection: 'Información',
  operator: 'Responsable de Laneside',
  notifications: 'Notificaciones',
  on: 'Activadas',
  off: 'Desactivadas',
  appearance: 'Apariencia',
  language: 'Idioma',
  options: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  spoilers: {
    title: 'Ocultar spoilers',
    hint: 'Toca el ojo para ver un marcador',
    screenTitle: 'Spoilers',
    leagues: 'Ligas sin spoilers',
    all: 'Todas',
    none: 'Ninguna',
    some: '{{selected}} de {{total}}',
    contentNote:
      'En estas ligas se ocultan los marcadores, las clasificaciones, las estadísticas, los titulares de resultados y los cruces de playoffs y de fase suiza.',
    alertsNote:
      'En playoffs y en fase suiza, el siguiente aviso de tu equipo llega cuando desvelas su último resultado o su próximo partido.',
    deviceNote: 'Este ajuste solo se aplica a este teléfono.',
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
};
