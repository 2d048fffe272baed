import type { Translation } from '../translation';

export const stages: Translation<'stages'> = {
  regularSeason: 'Saison régulière',
  groupStage: 'Phase de groupes',
  swissStage: 'Phase suisse',
  knockoutStage: 'Phase finale',
  playoffs: 'Playoffs',
  promotion: 'Promotion',
  group: 'Groupe',
  week: 'Semaine',
  round: 'Tour',
  quarterfinal: 'Quart de finale',
  semifinal: 'Demi-finale',
  final: 'Finale',
  grandFinal: 'Grande finale',
  regionalFinals: 'Finales régionales',
  tiebreaker: 'Départage',
  elimination: 'Élimination',
  qualifying: 'Qualification',
  upperBracket: 'Tableau supérieur, {{round}}',
  lowerBracket: 'Tableau inférieur, {{round}}',
  numberedMatch: '{{round}}, match {{number}}',
};
