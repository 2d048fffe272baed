export const leaguesMessages = {
  en: {
    internationalEvents: 'International events',
    now: 'Now',
    noNextMatch: 'No match scheduled',
    empty: { title: 'No leagues yet', hint: 'Pull down to check again.' },
    regions: { korea: 'Korea', china: 'China', northAmerica: 'North America', asiaPacific: 'Asia-Pacific' },
    split: { title: 'Choose a split', label: 'Split: {{name}}' },
    noSplit: {
      title: 'No season yet',
      hint: '{{league}} standings and matches appear once its schedule is out.',
    },
    tabs: { standings: 'Standings', results: 'Results', upcoming: 'Upcoming', playoffs: 'Playoffs' },
    standings: {
      overall: 'Overall',
      team: 'Team',
      wins: 'W',
      losses: 'L',
      spokenRow: '{{rank}}, {{team}}, won {{wins}}, lost {{losses}}, game difference {{gameDiff}}',
      favourite: 'favourite',
      footnote: 'Ranked by series won, then game difference (+/−). Official tiebreakers may differ.',
      emptyTitle: 'No standings',
      emptyHint: 'A table appears when this split has regular-season matches.',
      hiddenTitle: 'Standings hidden',
      hiddenHint: 'The table would give away recent results.',
      reveal: 'Show standings',
    },
    results: { emptyTitle: 'No results yet', emptyHint: 'Finished matches of this split appear here.' },
    upcoming: { emptyTitle: 'No upcoming matches', emptyHint: 'Nothing more is scheduled in this split.' },
    playoffs: {
      upper: 'Upper bracket',
      lower: 'Lower bracket',
      emptyTitle: 'No playoffs yet',
      emptyHint: 'The bracket appears once its matches are scheduled.',
    },
    calendarFeed: {
      description:
        '{{name}} matches appear in your calendar and move when the schedule does. No scores are shown.',
      spoilerWarning: 'Your calendar will show who plays in each playoff round.',
      subscribe: 'Subscribe',
      shareLink: 'Share link',
      noCalendarApp:
        'No app on this phone can subscribe. Share the link, then add it to your calendar by URL.',
    },
  },
  fr: {
    internationalEvents: 'Tournois internationaux',
    now: 'En ce moment',
    noNextMatch: 'Aucun match programmé',
    empty: { title: 'Aucune ligue', hint: 'Tirez vers le bas pour actualiser.' },
    regions: {
      korea: 'Corée',
      china: 'Chine',
      northAmerica: 'Amérique du Nord',
      asiaPacific: 'Asie-Pacifique',
    },
    split: { title: 'Choisir un segment', label: 'Segment : {{name}}' },
    noSplit: {
      title: 'Pas encore de saison',
      hint: 'Le classement et les matchs {{league}} apparaîtront dès la sortie du calendrier.',
    },
    tabs: { standings: 'Classement', results: 'Résultats', upcoming: 'À venir', playoffs: 'Playoffs' },
    standings: {
      overall: 'Général',
      team: 'Équipe',
      wins: 'V',
      losses: 'D',
      spokenRow:
        '{{rank}}, {{team}}, victoires : {{wins}}, défaites : {{losses}}, différence de parties : {{gameDiff}}',
      favourite: 'favori',
      footnote:
        'Classement par séries gagnées, puis par différence de parties (+/−). Le départage officiel peut différer.',
      emptyTitle: 'Pas de classement',
      emptyHint: 'Il apparaît quand ce segment compte des matchs de saison régulière.',
      hiddenTitle: 'Classement masqué',
      hiddenHint: 'Il dévoilerait les derniers résultats.',
      reveal: 'Afficher le classement',
    },
    results: {
      emptyTitle: 'Pas encore de résultat',
      emptyHint: 'Les matchs terminés de ce segment apparaîtront ici.',
    },
    upcoming: { emptyTitle: 'Aucun match à venir', emptyHint: 'Plus rien n’est programmé dans ce segment.' },
    playoffs: {
      upper: 'Tableau supérieur',
      lower: 'Tableau inférieur',
      emptyTitle: 'Pas encore de playoffs',
      emptyHint: 'Le tableau apparaîtra dès que ses matchs seront programmés.',
    },
    calendarFeed: {
      description:
        '{{name}} : les matchs s’affichent dans votre agenda et suivent les changements d’horaire, sans les scores.',
      spoilerWarning: 'Votre agenda indiquera qui joue chaque tour des playoffs.',
      subscribe: 'S’abonner',
      shareLink: 'Partager le lien',
      noCalendarApp:
        'Aucune application de ce téléphone ne peut s’abonner. Partagez le lien, puis ajoutez-le à votre agenda par URL.',
    },
  },
  es: {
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
    tabs: { standings: 'Clasificación', results: 'Resultados', upcoming: 'Próximos', playoffs: 'Playoffs' },
    standings: {
      overall: 'General',
      team: 'Equipo',
      wins: 'V',
      losses: 'D',
      spokenRow:
        '{{rank}}, {{team}}, victorias: {{wins}}, derrotas: {{losses}}, diferencia de partidas: {{gameDiff}}',
      favourite: 'favorito',
      footnote:
        'Orden por series ganadas y luego por diferencia de partidas (+/−). El desempate oficial puede variar.',
      emptyTitle: 'Sin clasificación',
      emptyHint: 'Aparece cuando este split tiene partidos de fase regular.',
      hiddenTitle: 'Clasificación oculta',
      hiddenHint: 'Desvelaría los últimos resultados.',
      reveal: 'Mostrar clasificación',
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
      spoilerWarning: 'Tu calendario mostrará quién juega cada ronda de los playoffs.',
      subscribe: 'Suscribirse',
      shareLink: 'Compartir enlace',
      noCalendarApp:
        'Ninguna aplicación de este teléfono puede suscribirse. Comparte el enlace y añádelo a tu calendario por URL.',
    },
  },
};
