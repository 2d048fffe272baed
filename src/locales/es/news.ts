import type { Translation } from '../translation';

export const news: Translation<'news'> = {
  filter: {
    all: 'Todo',
    roster: 'Plantillas',
    announcement: 'Anuncios',
    highlight: 'Destacados',
    result: 'Resultados',
  },
  empty: 'Aún no hay noticias',
  emptyHint: 'Aquí verás fichajes, anuncios y jugadas destacadas.',
  emptyCategory: 'Nada en esta categoría',
  emptyCategoryHint: 'Puede que haya otras noticias para ti.',
  showAll: 'Ver todas las noticias',
  hidden: 'Esta noticia revela un resultado',
  hiddenHint: 'Está oculta porque la protección contra spoilers está activada.',
  reveal: 'Mostrar la noticia',
  openSource: 'Leer el original',
};
