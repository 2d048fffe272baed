export const teamMessages = {
  en: {
    standing: 'Standing',
    series: 'Series',
    summary: 'standing and form',
    summaryHidden: 'Standing and form hidden',
    roster: 'Roster',
    noRoster: 'No players are listed yet.',
    news: 'In the news',
    recentResults: 'Recent results',
    omittedMatches: 'Playoff matches that would give away a result are left out. Find them in the bracket.',
    upcoming: {
      title: 'Upcoming',
      emptyTitle: 'No upcoming matches',
      emptyHint: 'The next match is not scheduled yet.',
    },
    results: { title: 'Results', emptyTitle: 'No results yet', emptyHint: 'Finished matches appear here.' },
  },
  fr: {
    standing: 'Classement',
    series: 'Séries',
    summary: 'le classement et la forme',
    summaryHidden: 'Classement et forme masqués',
    roster: 'Effectif',
    noRoster: 'Aucun joueur n’est encore indiqué.',
    news: 'Dans l’actualité',
    recentResults: 'Derniers résultats',
    omittedMatches:
      'Les matchs de playoffs qui dévoileraient un résultat sont omis. Retrouvez-les dans le tableau.',
    upcoming: {
      title: 'À venir',
      emptyTitle: 'Aucun match à venir',
      emptyHint: 'Le prochain match n’est pas encore programmé.',
    },
    results: {
      title: 'Résultats',
      emptyTitle: 'Pas encore de résultat',
      emptyHint: 'Les matchs terminés apparaîtront ici.',
    },
  },
  es: {
    standing: 'Posición',
    series: 'Series',
    summary: 'la posición y la racha',
    summaryHidden: 'Posición y racha ocultas',
    roster: 'Plantilla',
    noRoster: 'Aún no figura ningún jugador.',
    news: 'En las noticias',
    recentResults: 'Últimos resultados',
    omittedMatches:
      'Se omiten los partidos de playoffs que desvelarían un resultado. Los tienes en el cuadro.',
    upcoming: {
      title: 'Próximos',
      emptyTitle: 'No hay próximos partidos',
      emptyHint: 'El próximo partido aún no está programado.',
    },
    results: {
      title: 'Resultados',
      emptyTitle: 'Aún no hay resultados',
      emptyHint: 'Los partidos terminados aparecerán aquí.',
    },
  },
};
