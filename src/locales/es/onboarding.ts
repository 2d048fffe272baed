import type { Translation } from '../translation';

export const onboarding: Translation<'onboarding'> = {
  title: '¿A quién sigues?',
  hint: 'Elige equipos para ver primero sus partidos.',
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
    hideHint: 'Toca el ojo para ver un marcador',
    show: 'Mostrar resultados',
    showHint: 'Todos los marcadores, al momento',
    next: 'Siguiente: elige tus equipos',
  },
  example: { title: 'Ejemplo', blueTeam: 'Equipo azul', redTeam: 'Equipo rojo' },
};
