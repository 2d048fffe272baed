import type { Locale } from './en.js';

export const frenchText: Locale = {
  name: 'Français',
  mail: {
    tagline: 'Laneside · L’esport League of Legends',
    buttonFallback: 'Si le bouton ne fonctionne pas, ouvrez cette adresse\u00a0:',
    linkInstructions:
      'Ouvrez cet e-mail sur le téléphone qui l’a demandé. Le lien sert une seule fois, pendant 15 minutes.',
    unconfirmedWarning:
      'Cette adresse n’étant pas encore confirmée, le lien supprime le mot de passe du compte et déconnecte ses autres téléphones. Pour les garder, ouvrez-le d’abord sur un téléphone déjà connecté.',
    'sign-in': {
      subject: 'Votre lien de connexion à Laneside',
      heading: 'Connexion à Laneside',
      introduction: 'Voici votre lien.',
      button: 'Se connecter',
      note: 'Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Personne ne peut se connecter sans ce lien, ne le transférez donc pas.',
    },
    'sign-up': {
      subject: 'Terminez la création de votre compte Laneside',
      heading: 'Bienvenue sur Laneside',
      introduction: 'Plus qu’un geste pour suivre vos équipes.',
      button: 'Créer mon compte',
      note: 'Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Aucun compte n’est créé sans ce lien.',
    },
    'reset-password': {
      subject: 'Choisissez un nouveau mot de passe Laneside',
      heading: 'Mot de passe oublié\u00a0?',
      introduction: 'Ce lien vous connecte et vous permet d’en choisir un nouveau.',
      button: 'Choisir un mot de passe',
      note: 'Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Votre mot de passe ne change pas.',
    },
    'confirm-email': {
      subject: 'Confirmez votre e-mail pour Laneside',
      heading: 'Confirmez votre e-mail',
      introduction:
        'Ouvrez cet e-mail sur un téléphone connecté à votre compte Laneside. Le lien est valable 24 heures. Sans cette confirmation, une connexion par lien supprime votre mot de passe et déconnecte vos autres téléphones.',
      button: 'Confirmer mon e-mail',
      note: 'Vous n’avez pas créé ce compte\u00a0? Pour reprendre votre adresse, demandez un lien de connexion dans l’application.',
    },
    unknownAddress: {
      subject: 'Aucun compte Laneside pour cette adresse',
      heading: 'Pas encore de compte',
      introduction:
        'Quelqu’un a voulu se connecter à Laneside avec cette adresse, mais elle n’a pas de compte. Si c’était vous, créez un compte dans l’application, ou essayez l’adresse de votre inscription.',
      note: 'Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Rien n’a été créé.',
    },
  },
  linkPage: {
    heading: 'Vous y êtes presque',
    introduction: 'Ouvrez l’application pour terminer.',
    button: 'Ouvrir Laneside',
    note: 'Utilisez le téléphone qui a demandé ce lien.',
    incompleteHeading: 'Ce lien est incomplet',
    incompleteHint: 'Touchez de nouveau le bouton de l’e-mail, ou demandez un autre lien dans l’application.',
    noScriptHeading: 'JavaScript est désactivé',
    noScriptHint: 'Activez-le et rechargez cette page pour ouvrir Laneside.',
  },
  deletionPage: {
    title: 'Supprimer votre compte',
    summary:
      'La suppression de votre compte Laneside efface aussitôt ce compte et tout ce qui s’y rattache. Elle est définitive.',
    inApp: {
      title: 'Dans l’application',
      body: 'Connectez-vous, ouvrez Compte, touchez Supprimer le compte et saisissez DELETE. Si vous avez oublié votre mot de passe, demandez un lien de connexion.',
    },
    byMail: {
      title: 'Sans l’application',
      body: 'Écrivez à l’adresse ci-dessous depuis l’e-mail de votre compte. Nous y répondons pour vérifier que c’est bien vous, puis supprimons le compte sous 30 jours.',
    },
  },
};
