import type { Translation } from '../translation';

export const stages: Translation<'stages'> = {
  regularSeason: 'Temporada regular',
  groupStage: 'Fase de grupos',
  swissStage: 'Fase suiza',
  knockoutStage: 'Fase eliminatoria',
  playoffs: 'Playoffs',
  promotion: 'Promoción',
  group: 'Grupo',
  week: 'Semana',
  round: 'Ronda',
  quarterfinal: 'Cuartos de final',
  semifinal: 'Semifinal',
  final: 'Final',
  grandFinal: 'Gran final',
  regionalFinals: 'Finales regionales',
  tiebreaker: 'Desempate',
  elimination: 'Eliminación',
  qualifying: 'Clasificatorio',
  upperBracket: 'Cuadro superior, {{round}}',
  lowerBracket: 'Cuadro inferior, {{round}}',
  numberedMatch: '{{round}}, partido {{number}}',
};
