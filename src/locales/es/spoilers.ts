import type { Translation } from '../translation';

export const spoilers: Translation<'spoilers'> = {
  revealed: 'Desvelado',
  undo: 'Deshacer',
  hideAgain: 'Volver a ocultar',
  teams: 'los equipos',
  omitted: 'Se omiten los partidos cuyos equipos desvelarían un resultado anterior, y también sus avisos.',
  omittedSubject: 'los partidos omitidos',
  omittedNews: 'Se omiten las noticias de resultados y los momentos destacados.',
  omittedNewsSubject: 'las noticias omitidas',
  calendarFeed: {
    teams: 'Omite los playoffs, los torneos internacionales y los grupos que dependen de resultados.',
    leagues:
      'No nombra a los equipos de playoffs, torneos internacionales y grupos que dependen de resultados.',
  },
  noneListed: 'No hay partidos que mostrar',
  noneOmitted: 'No se omite ningún partido',
  international: 'Oculto porque puede incluir partidos internacionales, que tienes ocultos.',
  internationalHint:
    'Cualquier equipo puede jugar torneos internacionales. Mientras estén marcados, se ocultan la forma, el palmarés y las estadísticas de todos los equipos, y los titulares de resultados durante un torneo.',
};
