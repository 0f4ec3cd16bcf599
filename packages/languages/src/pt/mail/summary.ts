import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Temperatura',
  rain: 'Chuva',
  wind: 'Vento',
  open: 'Ver a previsão por hora',
  credit: (source) => `Dados do tempo: ${source}`,
  change: 'Alterar seus resumos',
  unsubscribe: 'Cancelar inscrição',
  confirmStop: 'Parar de receber a previsão por e-mail?',
  stopped: 'Você não vai mais receber resumos por e-mail.',
  brokenLink: 'Este link está incompleto. Você também pode desativar os e-mails no app.',
};
