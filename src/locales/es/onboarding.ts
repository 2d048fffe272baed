import type { Translation } from '../translation';

export const onboarding: Translation<'onboarding'> = {
  title: '¿A quién sigues?',
  hint: 'Elige equipos para ver antes sus partidos.',
  skip: 'Omitir',
  pick: 'Elige tus equipos',
  follow_one: 'Seguir a {{count}} equipo',
  follow_other: 'Seguir a {{count}} equipos',
  emptyTitle: 'Aún no hay equipos anunciados',
  emptyHint: 'Prueba con otra liga o añade equipos más tarde desde Favoritos.',
  spoilers: {
    title: '¿Ves los partidos en diferido?',
    hint: 'Puedes cambiarlo cuando quieras en Cuenta.',
    hide: 'Ocultar resultados',
    hideHint: 'Los marcadores quedan ocultos hasta que tocas el ojo',
    show: 'Mostrar resultados',
    showHint: 'Mira cada marcador al momento',
    next: 'Siguiente: elige tus equipos',
  },
  example: { title: 'Ejemplo', blueTeam: 'Equipo azul', redTeam: 'Equipo rojo' },
};
