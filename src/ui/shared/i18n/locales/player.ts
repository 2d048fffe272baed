export const playerMessages = {
  en: {
    recentMatches: 'Recent matches',
    noMatches: '{{team}} has no recent matches.',
    freeAgentHint: 'Matches appear here once {{handle}} joins a team.',
    standing: 'the standing of {{team}}',
  },
  fr: {
    recentMatches: 'Derniers matchs',
    noMatches: 'Aucun match récent pour {{team}}.',
    freeAgentHint: 'Ses matchs apparaîtront ici quand {{handle}} rejoindra une équipe.',
    standing: 'le classement de {{team}}',
  },
  es: {
    recentMatches: 'Últimos partidos',
    noMatches: '{{team}} no tiene partidos recientes.',
    freeAgentHint: 'Sus partidos aparecerán aquí cuando {{handle}} fiche por un equipo.',
    standing: 'la posición de {{team}}',
  },
};
