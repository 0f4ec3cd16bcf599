import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Avisos oficiales',
  until: (end) => `Hasta: ${end}`,
  from: (start) => `Desde: ${start}`,
  untilFurtherNotice: 'Hasta nuevo aviso',
  more: (count) => `${count} más`,
  severities: { minor: 'Leve', moderate: 'Moderado', severe: 'Grave', extreme: 'Extremo' },
  whatToDo: 'Qué hacer',
  issuedBy: (issuer) => `Emitido por ${issuer}`,
  original: 'Abrir el aviso original',
  none: 'No hay avisos oficiales en vigor.',
  notCovered: 'Esta app no recibe los avisos oficiales de este lugar. Consulta su servicio meteorológico.',
  missing: 'No se pudieron consultar los avisos oficiales.',
  checking: 'Consultando los avisos oficiales…',
  checkAgain: 'Volver a consultar',
};
