import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Temperatura',
  rain: 'Lluvia',
  wind: 'Viento',
  open: 'Ver el pronóstico por horas',
  credit: (source) => `Datos meteorológicos: ${source}`,
  change: 'Cambiar tus resúmenes',
  unsubscribe: 'Darse de baja',
  confirmStop: '¿Dejar de recibir el tiempo por correo?',
  stopped: 'Ya no recibirás resúmenes por correo.',
  brokenLink: 'Este enlace está incompleto. También puedes desactivar los correos en la app.',
};
