import type { Translation } from '../translation';

export const privacy: Translation<'privacy'> = {
  title: 'Privacidad',
  summary:
    'Laneside no tiene anuncios ni analítica, y no comparte tus datos con nadie. Puedes usarla sin cuenta.',
  account: {
    title: 'En tu cuenta',
    body: 'Tu correo, tu fecha de alta, tus favoritos y el nivel de avisos de cada uno, tus recordatorios y ajustes de notificaciones, y un identificador por cada teléfono que recibe tus notificaciones.',
  },
  technical: {
    title: 'Para que funcione',
    body: 'Los hashes de tu contraseña, tus sesiones y tus enlaces de acceso. Un registro de cada favorito o recordatorio quitado, para sincronizar tus teléfonos. Las notificaciones enviadas en los últimos 7 días.',
  },
  logs: {
    title: 'Registros e intentos de acceso',
    body: 'Los registros no contienen correos, tokens ni direcciones IP. Una eliminación o un cambio de contraseña se anota con el número aleatorio de tu cuenta, para que restaurar una copia de seguridad no lo deshaga. Los intentos de acceso se cuentan con un hash, que se borra al vencer su plazo.',
  },
  phone: {
    title: 'En este teléfono',
    body: 'Tu sesión, los cambios pendientes de conexión, las páginas guardadas para usar sin conexión y tus ajustes de apariencia, idioma y spoilers.',
  },
  twitch: {
    title: 'Twitch',
    body: 'Solo se contacta con Twitch cuando tocas Ver o inicias una repetición. Al vídeo se le aplica su propio aviso de privacidad. Las partidas que has visto solo se guardan en tu teléfono.',
  },
  deletion: {
    title: 'Borrar tus datos',
    body: 'Eliminar la cuenta, en la pantalla Cuenta, borra al instante tu cuenta y todo lo que se guarda con ella.',
  },
};
