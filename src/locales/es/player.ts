import type { Translation } from '../translation';

export const player: Translation<'player'> = {
  age: '{{age}}\u00a0años',
  recentMatches: 'Últimos partidos',
  noMatches: '{{team}} no tiene partidos recientes.',
  freeAgentHint: 'Sus partidos aparecerán aquí cuando {{handle}} fiche por un equipo.',
  standing: 'la posición de {{team}}',
};
