import type { Translation } from '../translation';

export const leagues: Translation<'leagues'> = {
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
  split: { title: 'Choisir un split', label: 'Split : {{name}}' },
  noSplit: {
    title: 'Pas encore de saison',
    hint: 'Le classement et les matchs {{league}} apparaîtront dès la sortie du calendrier.',
  },
  moreTabs: 'Autres onglets',
  tabs: {
    standings: 'Classement',
    results: 'Résultats',
    upcoming: 'À venir',
    playoffs: 'Playoffs',
    statistics: 'Statistiques',
  },
  standings: {
    record: 'V–D',
    remaining: 'Reste',
    groups: 'Groupes',
    numberedPhase: '{{name}} {{number}}',
    spokenRow: '{{team}}, victoires : {{wins}}, défaites : {{losses}}',
    spokenGameDiff: 'différence de parties : {{gameDiff}}',
    spokenRemaining: 'matchs à jouer : {{number}}',
    qualified: 'Qualifiés',
    eliminated: 'Éliminés',
    qualifyingLine_one: '1re place · {{stage}}',
    qualifyingLine_other: 'Top {{count}} · {{stage}}',
    swissRound: 'Tour {{number}} sur {{total}}',
    favourite: 'favori',
    footnote:
      'Classement par séries gagnées, puis par différence de parties (+/−). Le départage officiel peut différer.',
    unrankedFootnote:
      'Les rangs apparaîtront quand le calendrier montrera quelles équipes sont dans le même groupe.',
    emptyTitle: 'Pas de classement',
    emptyHint: 'Il apparaît quand ce split compte des matchs de saison régulière.',
    hiddenTitle: 'Classement masqué',
    hiddenHint: 'Il dévoilerait les derniers résultats.',
    reveal: 'Afficher le classement',
  },
  champion: {
    title: 'Champions',
    finalScore: '{{score}} contre {{team}}',
    hidden: 'Champions masqués',
  },
  results: {
    emptyTitle: 'Pas encore de résultat',
    emptyHint: 'Les matchs terminés de ce split apparaîtront ici.',
  },
  upcoming: { emptyTitle: 'Aucun match à venir', emptyHint: 'Plus rien n’est programmé dans ce split.' },
  playoffs: {
    upper: 'Tableau supérieur',
    lower: 'Tableau inférieur',
    emptyTitle: 'Pas encore de playoffs',
    emptyHint: 'Le tableau apparaîtra dès que ses matchs seront programmés.',
  },
  calendarFeed: {
    description:
      '{{name}} : les matchs s’affichent dans votre agenda et suivent les changements d’horaire, sans les scores.',
    subscribe: 'S’abonner',
    shareLink: 'Partager le lien',
    openInApp: 'Ouvrir dans une autre app',
    googleSteps:
      'Google Agenda n’ajoute un lien que sur son site. Envoyez ce lien à votre ordinateur, puis choisissez Autres agendas › À partir de l’URL sur calendar.google.com.',
    noCalendarApp:
      'Aucune application de ce téléphone ne peut s’abonner. Partagez le lien, puis ajoutez-le à votre agenda par URL.',
  },
};
