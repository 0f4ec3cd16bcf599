import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Notificações',
  off: 'Desativadas',
  kinds: { today: 'Resumo de hoje', tomorrow: 'Resumo de amanhã' },
  kindHints: { today: 'O tempo do dia que começa', tomorrow: 'O tempo do dia seguinte' },
  time: 'Horário',
  days: 'Dias',
  preview: 'Prévia',
  noPreview: 'Nenhuma prévia disponível no momento.',
  next: (weekday, time, zone) => `Próximo: ${weekday.toLowerCase()}, ${time} (${zone})`,
  sendNow: 'Enviar um agora',
  sent: 'Está a caminho',
  sentTooOften: 'Você chegou ao limite desta hora. Tente mais tarde.',

  sendBy: 'Enviar por',
  channels: { push: 'Notificação', email: 'E-mail', both: 'Ambos' },
  signInForEmail: 'Entre para usar o e-mail',
  emailNotServed: 'Este servidor não envia e-mails.',
  bounced: 'O e-mail está desativado',
  bouncedReason: 'Uma mensagem para seu endereço não pôde ser entregue.',
  resumeEmail: 'Ativar de novo',

  pushHere: 'Este aparelho recebe a notificação',
  noPushHere: 'Este aparelho não vai receber a notificação',
  pushObstacles: {
    unasked: 'Primeiro é preciso dar permissão.',
    denied: 'As notificações estão bloqueadas nas configurações dele.',
    unsupported: 'Este navegador não recebe notificações. No iPhone, adicione antes o app à Tela de Início.',
    notServed: 'Este servidor não envia notificações para este tipo de aparelho.',
    noToken: 'Ele não conseguiu acessar o serviço de notificações.',
    noGoogle: 'Ele não conseguiu acessar o Google Play Services, necessário para as notificações.',
  },
  offerPush: 'Receber seu resumo diário também neste aparelho?',
  allow: 'Permitir notificações',
  useEmail: 'Usar e-mail',

  place: 'Local',
  placeClock: 'Os horários são os deste local.',
  language: 'Idioma do resumo',

  save: 'Salvar',
  saved: 'Salvo',
  savedHere: 'Salvo. Passa a valer quando o app conseguir se conectar.',
  leftOff: 'O resumo continua desativado, porque este aparelho não pode receber notificações.',
  unsaved: 'Suas alterações não foram salvas.',
  discard: 'Descartar',

  travel: {
    title: 'Viajando?',
    question: (town, here) => `O local do seu resumo diário é ${town}. Mudar para ${here}?`,
    move: 'Mudar',
    pause: 'Pausar',
    keep: 'Manter',
    paused: 'Pausado. Ative de novo em Ajustes.',
  },
};
