import type { Translation } from '../translation';

export const spoilers: Translation<'spoilers'> = {
  revealed: 'Dévoilé',
  undo: 'Annuler',
  hideAgain: 'Masquer à nouveau',
  teams: 'les équipes',
  omitted:
    'Les matchs dont les équipes dévoileraient un résultat précédent sont omis, tout comme leurs alertes.',
  omittedSubject: 'les matchs omis',
  omittedNews: 'Les articles de résultats et les temps forts sont omis.',
  omittedNewsSubject: 'les articles omis',
  calendarFeed: {
    teams: 'Omet les playoffs, les tournois internationaux et les groupes issus de résultats.',
    leagues:
      'Ne nomme pas les équipes des playoffs, des tournois internationaux et des groupes issus de résultats.',
  },
  noneListed: 'Aucun match à afficher',
  noneOmitted: 'Aucun match n’est omis',
  international: 'Masqué, car des matchs internationaux, que vous masquez, peuvent y figurer.',
  internationalHint:
    'Toute équipe peut disputer un tournoi international. Tant que ces tournois sont cochés, la forme, le palmarès et les statistiques de toutes les équipes restent masqués, tout comme les titres de résultats pendant un tournoi.',
};
