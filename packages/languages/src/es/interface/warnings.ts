import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Avisos oficiales',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `Hasta: ${end}`,
  from: (start) => `Desde: ${start}`,
  untilFurtherNotice: 'Hasta nuevo aviso',
  more: (count) => `${count} más`,
  severities: { minor: 'Leve', moderate: 'Moderado', severe: 'Grave', extreme: 'Extremo' },
  whatToDo: 'Qué hacer',
  issuedBy: (issuer) => `Emitido por ${issuer}`,
  original: 'Abrir el aviso original',
  none: 'No hay avisos oficiales en vigor.',
  notCovered: 'Los avisos oficiales no están disponibles aquí. Consulta el servicio meteorológico local.',
  missing: 'No se pudieron consultar los avisos oficiales.',
  checking: 'Consultando los avisos oficiales…',
  checkAgain: 'Volver a consultar',
};
