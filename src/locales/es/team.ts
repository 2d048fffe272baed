import type { Translation } from '../translation';

export const team: Translation<'team'> = {
  standing: 'Posición',
  series: 'Series',
  summary: 'la posición y la racha',
  summaryHidden: 'Posición y racha ocultas',
  titles: 'Palmarés',
  titlesHidden: 'Palmarés oculto',
  roster: 'Plantilla',
  noRoster: 'Aún no figura ningún jugador.',
  news: 'En las noticias',
  recentResults: 'Últimos resultados',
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
};
