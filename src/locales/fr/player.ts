import type { Translation } from '../translation';

export const player: Translation<'player'> = {
  age: '{{age}}\u00a0ans',
  recentMatches: 'Derniers matchs',
  noMatches: 'Aucun match récent pour {{team}}.',
  freeAgentHint: 'Ses matchs apparaîtront ici quand {{handle}} rejoindra une équipe.',
  standing: 'le classement de {{team}}',
};
