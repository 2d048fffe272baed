import type { Translation } from '../translation';

export const notifications: Translation<'notifications'> = {
  title: 'Ajustes de notificaciones',
  sections: { favourites: 'Tus favoritos', matches: 'Partidos', news: 'Noticias' },
  prefs: {
    enabled: 'Permitir notificaciones',
    matchStart: 'Inicio del partido',
    results: 'Resultados',
    highlights: 'Mejores jugadas',
    news: 'Plantillas y noticias',
    players: 'Novedades de jugadores',
  },
  leadTime: { label: 'Cuándo avisarte', atStart: 'Al empezar', before: '{{minutes}} min antes' },
  quietHours: {
    title: 'Horas de silencio',
    hint: 'Los avisos llegan sin sonido. Los recordatorios sí suenan.',
    period: 'De {{start}} a {{end}}',
    scope: 'Todos los días, en este teléfono y en su hora local.',
    startMinute: { label: 'Inicio', earlier: 'Empezar antes', later: 'Empezar después' },
    endMinute: { label: 'Fin', earlier: 'Terminar antes', later: 'Terminar después' },
    done: 'Listo',
  },
  alertLevel: {
    all: 'Todos los avisos',
    results: 'Solo resultados',
    playoffs: 'Solo partidos de playoffs',
    muted: 'Silenciado',
  },
  footnote:
    'Para tus favoritos y los partidos con campana. Con Laneside cerrada, los resultados y las noticias pueden llegar tarde.',
  saveFailed: 'No se ha podido guardar el ajuste. Inténtalo de nuevo.',
  saveOffline: 'No tienes conexión, así que el ajuste no se ha guardado.',
  blocked: {
    status: 'Bloqueadas',
    title: 'Notificaciones bloqueadas',
    hint: 'Tu teléfono no permite que Laneside envíe avisos.',
    action: 'Abrir ajustes del sistema',
  },
  notAsked: {
    title: 'Falta tu permiso',
    hint: 'Tu teléfono te preguntará antes de que Laneside pueda enviar avisos.',
    action: 'Activar avisos',
  },
  inexact: {
    title: 'Los avisos pueden llegar tarde',
    hint: 'Permite las alarmas y los recordatorios para recibirlos a tiempo.',
    action: 'Permitir alarmas',
  },
  guest: {
    title: 'No te pierdas ningún partido',
    hint: 'Inicia sesión para recibir avisos de los equipos, ligas y jugadores que sigues.',
    action: 'Iniciar sesión',
  },
  text: {
    startsAt: 'Hora de inicio: {{time}}',
    upNext: 'A continuación, aprox. {{time}}',
    live: 'En directo',
    won: 'Victoria de {{team}} por {{score}}',
    wonByForfeit: 'Victoria de {{team}} por incomparecencia',
    finished: 'La serie ha terminado',
    cancelled: 'Partido cancelado',
    correction: 'Corrección: {{result}}',
    summary: '{{total}} novedades durante tu ausencia',
    playerUpdate: 'Fichaje',
    joinedTeam: '{{handle}} ficha por {{team}}',
    leftTeam: '{{handle}} ya es agente libre',
  },
};
