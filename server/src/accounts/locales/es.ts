import type { Locale } from './en.js';

export const spanishText: Locale = {
  name: 'Español',
  mail: {
    tagline: 'Laneside · Esports de League of Legends',
    buttonFallback: 'Si el botón no funciona, abre esta dirección:',
    linkInstructions:
      'Abre este correo en el teléfono que lo pidió. El enlace sirve una sola vez, durante 15 minutos.',
    unconfirmedWarning:
      'Esta dirección aún no está confirmada, así que el enlace borra la contraseña de la cuenta y cierra la sesión en sus otros teléfonos. Para evitarlo, ábrelo antes en un teléfono con la sesión ya iniciada.',
    'sign-in': {
      subject: 'Tu enlace de acceso a Laneside',
      heading: 'Inicia sesión en Laneside',
      introduction: 'Aquí tienes tu enlace.',
      button: 'Iniciar sesión',
      note: '¿No lo has pedido? Puedes ignorarlo. Nadie puede entrar sin este enlace, así que no lo reenvíes.',
    },
    'sign-up': {
      subject: 'Termina de crear tu cuenta de Laneside',
      heading: 'Te damos la bienvenida a Laneside',
      introduction: 'Estás a un toque de seguir a tus equipos.',
      button: 'Crear mi cuenta',
      note: '¿No lo has pedido? Puedes ignorarlo. Sin este enlace no se crea ninguna cuenta.',
    },
    'reset-password': {
      subject: 'Elige una contraseña nueva para Laneside',
      heading: '¿Has olvidado tu contraseña?',
      introduction: 'Con este enlace inicias sesión y eliges una nueva.',
      button: 'Elegir una contraseña',
      note: '¿No lo has pedido? Puedes ignorarlo. Tu contraseña no cambia.',
    },
    'confirm-email': {
      subject: 'Confirma tu correo para Laneside',
      heading: 'Confirma tu correo',
      introduction:
        'Abre este correo en un teléfono con tu sesión de Laneside iniciada. El enlace sirve durante 24 horas. Hasta que lo confirmes, entrar con un enlace borra tu contraseña y cierra la sesión en tus otros teléfonos.',
      button: 'Confirmar mi correo',
      note: '¿No has creado esta cuenta? Para recuperar tu dirección, pide un enlace de acceso en la aplicación.',
    },
    unknownAddress: {
      subject: 'No hay cuenta de Laneside con esta dirección',
      heading: 'Aún no tienes cuenta',
      introduction:
        'Alguien ha pedido entrar en Laneside con esta dirección, pero no tiene cuenta. Si has sido tú, crea una cuenta en la aplicación o prueba con la dirección con la que te registraste.',
      note: '¿No lo has pedido? Puedes ignorarlo. No se ha creado nada.',
    },
  },
  linkPage: {
    heading: 'Ya casi está',
    introduction: 'Abre la aplicación para terminar.',
    button: 'Abrir Laneside',
    note: 'Usa el teléfono que pidió este enlace.',
    incompleteHeading: 'Este enlace está incompleto',
    incompleteHint: 'Vuelve a tocar el botón del correo o pide otro enlace en la aplicación.',
    noScriptHeading: 'JavaScript está desactivado',
    noScriptHint: 'Actívalo y recarga esta página para abrir Laneside.',
  },
  deletionPage: {
    title: 'Eliminar tu cuenta',
    summary:
      'Al eliminar tu cuenta de Laneside se borra al instante con todo lo que guarda. No se puede deshacer.',
    inApp: {
      title: 'En la aplicación',
      body: 'Inicia sesión, abre Cuenta, toca Eliminar la cuenta y escribe DELETE. Si has olvidado tu contraseña, pide un enlace de acceso.',
    },
    byMail: {
      title: 'Sin la aplicación',
      body: 'Escribe a la dirección de abajo desde el correo de tu cuenta. Respondemos a ese correo para comprobar que eres tú y eliminamos la cuenta en un plazo de 30 días.',
    },
  },
};
