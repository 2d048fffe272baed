import type { Translation } from '../translation';

export const home: Translation<'home'> = {
  title: 'Laneside',
  liveNow: 'En directo',
  nextMatches: 'Próximos partidos',
  yourNextMatches: 'Tus próximos partidos',
  catchUp: {
    title: 'Mientras no estabas',
    clear: 'Borrar',
    cleared: 'Ya estás al día',
    earlier: 'Series anteriores ({{seriesCount}})',
    elimination: 'Partido eliminatorio',
    ranks: '{{rankA}} contra {{rankB}}',
    play: 'Reproducir {{match}}',
  },
  latestNews: 'Últimas noticias',
  yourNews: 'Noticias para ti',
  allNews: 'Ver todas',
  recentResults: 'Últimos resultados',
  personalise: 'Añade favoritos para personalizar',
  personaliseHint: 'Sigue a equipos, ligas y jugadores para ver aquí sus partidos y noticias.',
  browse: 'Explorar',
  offSeason: 'Aún no hay partidos programados',
  offSeasonHint: 'Las fechas del próximo split aparecerán aquí en cuanto se anuncien.',
  noFavouriteMatches: 'Nada programado para tus favoritos',
  noFavouriteMatchesHint: 'Sus próximos partidos aparecerán aquí en cuanto se anuncien.',
};
