import type { Translation } from '../translation';

export const leagues: Translation<'leagues'> = {
  internationalEvents: 'Torneos internacionales',
  now: 'Ahora',
  noNextMatch: 'Sin partidos programados',
  empty: { title: 'Aún no hay ligas', hint: 'Desliza hacia abajo para actualizar.' },
  regions: { korea: 'Corea', china: 'China', northAmerica: 'Norteamérica', asiaPacific: 'Asia-Pacífico' },
  split: { title: 'Elige un split', label: 'Split: {{name}}' },
  noSplit: {
    title: 'Aún no hay temporada',
    hint: 'La clasificación y los partidos de {{league}} aparecerán cuando salga su calendario.',
  },
  moreTabs: 'Más pestañas',
  tabs: {
    standings: 'Clasificación',
    results: 'Resultados',
    upcoming: 'Próximos',
    playoffs: 'Playoffs',
    statistics: 'Estadísticas',
  },
  standings: {
    record: 'V–D',
    remaining: 'Pend.',
    groups: 'Grupos',
    numberedPhase: '{{name}} {{number}}',
    spokenRow: '{{team}}, victorias: {{wins}}, derrotas: {{losses}}',
    spokenGameDiff: 'diferencia de partidas: {{gameDiff}}',
    spokenRemaining: 'partidos por jugar: {{number}}',
    qualified: 'Clasificados',
    eliminated: 'Eliminados',
    qualifyingLine_one: '1.er puesto · {{stage}}',
    qualifyingLine_other: 'Top {{count}} · {{stage}}',
    swissRound: 'Ronda {{number}} de {{total}}',
    favourite: 'favorito',
    footnote:
      'Orden por series ganadas y luego por diferencia de partidas (+/−). El desempate oficial puede variar.',
    unrankedFootnote: 'Los puestos aparecerán cuando el calendario muestre qué equipos comparten grupo.',
    emptyTitle: 'Sin clasificación',
    emptyHint: 'Aparece cuando este split tiene partidos de fase regular.',
    hiddenTitle: 'Clasificación oculta',
    hiddenHint: 'Desvelaría los últimos resultados.',
    reveal: 'Mostrar clasificación',
  },
  champion: {
    title: 'Campeones',
    finalScore: '{{score}} contra {{team}}',
    hidden: 'Campeones ocultos',
  },
  results: {
    emptyTitle: 'Aún no hay resultados',
    emptyHint: 'Los partidos terminados de este split aparecerán aquí.',
  },
  upcoming: {
    emptyTitle: 'No hay próximos partidos',
    emptyHint: 'No queda nada programado en este split.',
  },
  playoffs: {
    upper: 'Cuadro superior',
    lower: 'Cuadro inferior',
    emptyTitle: 'Aún no hay playoffs',
    emptyHint: 'El cuadro aparecerá cuando se programen sus partidos.',
  },
  calendarFeed: {
    description:
      'Los partidos de {{name}} aparecen en tu calendario y siguen los cambios de horario, sin marcadores.',
    subscribe: 'Suscribirse',
    shareLink: 'Compartir enlace',
    openInApp: 'Abrir en otra app',
    googleSteps:
      'Google Calendar solo añade enlaces desde su web. Envía este enlace a tu ordenador y elige Otros calendarios › Desde URL en calendar.google.com.',
    noCalendarApp:
      'Ninguna aplicación de este teléfono puede suscribirse. Comparte el enlace y añádelo a tu calendario por URL.',
  },
};
