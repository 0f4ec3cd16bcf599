import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Alertas oficiais',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `Até ${end}`,
  from: (start) => `Início: ${start}`,
  untilFurtherNotice: 'Até novo aviso',
  more: (count) => `Mais ${count}`,
  severities: { minor: 'Leve', moderate: 'Moderado', severe: 'Severo', extreme: 'Extremo' },
  whatToDo: 'O que fazer',
  issuedBy: (issuer) => `Emitido por ${issuer}`,
  original: 'Abrir o alerta original',
  none: 'Nenhum alerta oficial em vigor.',
  notCovered: 'Os alertas oficiais não estão disponíveis aqui. Consulte o serviço de meteorologia local.',
  missing: 'Não foi possível verificar os alertas oficiais.',
  checking: 'Verificando os alertas oficiais…',
  checkAgain: 'Verificar de novo',
};
