export const englishText = {
  name: 'English',
  mail: {
    tagline: 'Laneside · League of Legends esports',
    buttonFallback: 'If the button does nothing, open this address:',
    linkInstructions: 'Open this email on the phone that asked for it. The link works once, for 15 minutes.',
    unconfirmedWarning:
      'This address isn’t confirmed yet, so the link removes the account’s password and signs out its other phones. To keep them, open it first on a phone that is already signed in.',
    'sign-in': {
      subject: 'Your Laneside sign-in link',
      heading: 'Sign in to Laneside',
      introduction: 'Here is your link.',
      button: 'Sign in',
      note: 'Didn’t ask for this? You can ignore it. Nobody can sign in without this link, so don’t forward it.',
    },
    'sign-up': {
      subject: 'Finish creating your Laneside account',
      heading: 'Welcome to Laneside',
      introduction: 'You’re one tap from following your teams.',
      button: 'Create my account',
      note: 'Didn’t ask for this? You can ignore it. No account is created without this link.',
    },
    'reset-password': {
      subject: 'Choose a new Laneside password',
      heading: 'Forgot your password?',
      introduction: 'This link signs you in and lets you choose a new one.',
      button: 'Choose a new password',
      note: 'Didn’t ask for this? You can ignore it. Your password stays as it is.',
    },
    'confirm-email': {
      subject: 'Confirm your email for Laneside',
      heading: 'Confirm your email',
      introduction:
        'Open this email on a phone where you’re signed in to Laneside. The link works for 24 hours. Until you confirm, signing in by link removes your password and signs out your other phones.',
      button: 'Confirm my email',
      note: 'Didn’t create this account? You can take the address back: in the app, ask for a sign-in link.',
    },
    unknownAddress: {
      subject: 'No Laneside account for this address',
      heading: 'No account yet',
      introduction:
        'Someone asked to sign in to Laneside with this address, but it has no account. If that was you, open the app and create an account, or try the address you signed up with.',
      note: 'Didn’t ask for this? You can ignore it. Nothing has been created.',
    },
  },
  linkPage: {
    heading: 'Almost there',
    introduction: 'Open the app to finish.',
    button: 'Open Laneside',
    note: 'Use the phone that asked for this link.',
    incompleteHeading: 'This link is incomplete',
    incompleteHint: 'Tap the button in the email again, or ask for a new link in the app.',
    noScriptHeading: 'JavaScript is off',
    noScriptHint: 'Turn it on and reload this page to open Laneside.',
  },
  deletionPage: {
    title: 'Delete your account',
    summary:
      'Deleting your Laneside account removes it and everything stored with it straight away. This can’t be undone.',
    inApp: {
      title: 'In the app',
      body: 'Sign in, open Account, tap Delete account and type DELETE. If you forgot your password, ask for a sign-in link.',
    },
    byMail: {
      title: 'Without the app',
      body: 'Write to the address below from your account’s email. We reply to that email to check that it’s you, and delete the account within 30 days.',
    },
  },
};

export type Locale = typeof englishText;
