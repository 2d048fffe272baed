import type { Translation } from '../translation';

export const notifications: Translation<'notifications'> = {
  title: 'Réglages des notifications',
  sections: { favourites: 'Vos favoris', matches: 'Matchs', news: 'Actualités' },
  prefs: {
    enabled: 'Autoriser les notifications',
    matchStart: 'Début de match',
    results: 'Résultats',
    highlights: 'Temps forts',
    news: 'Effectifs et actualités',
    players: 'Actualités des joueurs',
  },
  leadTime: { label: 'Quand vous prévenir', atStart: 'Au début', before: '{{minutes}} min avant' },
  quietHours: {
    title: 'Heures silencieuses',
    hint: 'Les alertes arrivent sans son. Les rappels sonnent toujours.',
    period: 'De {{start}} à {{end}}',
    scope: 'Tous les jours, sur ce téléphone, à son heure locale.',
    startMinute: { label: 'Début', earlier: 'Commencer plus tôt', later: 'Commencer plus tard' },
    endMinute: { label: 'Fin', earlier: 'Finir plus tôt', later: 'Finir plus tard' },
    done: 'Terminé',
  },
  alertLevel: {
    all: 'Toutes les alertes',
    results: 'Résultats uniquement',
    playoffs: 'Playoffs uniquement',
    muted: 'Aucune alerte',
  },
  footnote:
    'Pour vos favoris et les matchs avec une cloche. Quand Laneside est fermée, les résultats et les actualités peuvent arriver en retard.',
  saveFailed: 'Impossible d’enregistrer ce réglage. Réessayez.',
  saveOffline: 'Vous êtes hors ligne : ce réglage n’a pas été enregistré.',
  blocked: {
    status: 'Bloquées',
    title: 'Notifications bloquées',
    hint: 'Votre téléphone empêche Laneside d’envoyer des alertes.',
    action: 'Ouvrir les réglages système',
  },
  notAsked: {
    title: 'Autorisation requise',
    hint: 'Votre téléphone vous demandera d’autoriser les alertes de Laneside.',
    action: 'Activer les alertes',
  },
  inexact: {
    title: 'Les alertes peuvent être en retard',
    hint: 'Autorisez les alarmes et rappels pour les recevoir à l’heure.',
    action: 'Autoriser les alarmes',
  },
  guest: {
    title: 'Ne manquez aucun match',
    hint: 'Connectez-vous pour recevoir des alertes sur les équipes, ligues et joueurs que vous suivez.',
    action: 'Se connecter',
  },
  text: {
    startsAt: 'Début à {{time}}',
    upNext: 'À suivre, vers {{time}}',
    live: 'En direct',
    won: 'Victoire de {{team}} {{score}}',
    wonByForfeit: 'Victoire de {{team}} par forfait',
    finished: 'La série est terminée',
    cancelled: 'Match annulé',
    correction: 'Correction : {{result}}',
    summary: '{{total}} alertes pendant votre absence',
    playerUpdate: 'Transfert',
    joinedTeam: '{{handle}} rejoint {{team}}',
    leftTeam: '{{handle}} est désormais agent libre',
  },
};
