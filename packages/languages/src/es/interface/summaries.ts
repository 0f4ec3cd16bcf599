import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Notificaciones',
  off: 'Desactivadas',
  kinds: { today: 'Resumen de hoy', tomorrow: 'Resumen de mañana' },
  kindHints: { today: 'El tiempo del día que empieza', tomorrow: 'El tiempo del día siguiente' },
  time: 'Hora',
  days: 'Días',
  preview: 'Vista previa',
  noPreview: 'Ahora mismo no hay vista previa.',
  next: (weekday, time, zone) => `Próximo: ${weekday.toLowerCase()}, ${time} (${zone})`,
  sendNow: 'Enviar uno ahora',
  sent: 'Ya está en camino',
  sentTooOften: 'Has llegado al límite de esta hora. Inténtalo más tarde.',

  sendBy: 'Enviar por',
  channels: { push: 'Notificación', email: 'Correo', both: 'Ambos' },
  signInForEmail: 'Inicia sesión para usar el correo',
  emailNotServed: 'Este servidor no envía correos.',
  bounced: 'El correo está desactivado',
  bouncedReason: 'Un mensaje a tu dirección no se pudo entregar.',
  resumeEmail: 'Volver a activarlo',

  pushHere: 'Este dispositivo recibe la notificación',
  noPushHere: 'Este dispositivo no recibirá la notificación',
  pushObstacles: {
    unasked: 'Antes necesita tu permiso.',
    denied: 'Las notificaciones están bloqueadas en sus ajustes.',
    unsupported: 'Este navegador no admite notificaciones. En un iPhone, añade antes la app a la pantalla de inicio.',
    notServed: 'Este servidor no envía notificaciones a este tipo de dispositivo.',
    noToken: 'No ha podido conectar con su servicio de notificaciones.',
    noGoogle: 'No ha podido conectar con los servicios de Google Play, que son necesarios.',
  },
  offerPush: '¿Quieres recibir tu resumen diario también aquí?',
  allow: 'Permitir notificaciones',
  useEmail: 'Usar el correo',

  place: 'Lugar',
  placeClock: 'Las horas son las de este lugar.',
  language: 'Idioma del resumen',

  save: 'Guardar',
  saved: 'Guardado',
  savedHere: 'Guardado. Se aplicará cuando la app pueda conectarse.',
  leftOff: 'El resumen sigue desactivado, porque este dispositivo no puede recibir notificaciones.',
  unsaved: 'Tienes cambios sin guardar.',
  discard: 'Descartar',

  travel: {
    title: '¿De viaje?',
    question: (town, here) => `Tu resumen diario es de ${town}. ¿Lo cambias a ${here}?`,
    move: 'Cambiar',
    pause: 'Pausar',
    keep: 'Mantener',
    paused: 'En pausa. Puedes reactivarlo en Ajustes.',
  },
};
