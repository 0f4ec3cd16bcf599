import type { AccountPhrases } from '../../en/interface/account';
import { atHour } from '../grammar';

export const account: AccountPhrases = {
  title: 'Conta',
  signIn: 'Entrar',
  signedIn: 'Você entrou na conta',
  signOut: 'Sair',
  signedOut: 'Você saiu da conta',
  bounced: 'Nosso e-mail para este endereço voltou',
  notSynced: 'Suas alterações serão sincronizadas quando houver conexão com o servidor.',

  invitation: {
    title: 'Sua previsão em todos os aparelhos',
    message: 'Sincronize locais, ajustes e resumos, e receba os resumos por e-mail. Sem senha.',
  },
  confirmIdentity: { title: 'Confirme que é você', message: 'Entre de novo para fazer esta alteração.' },
  continueWithPasskey: 'Usar chave de acesso',
  email: 'Endereço de e-mail',
  sendCode: 'Receber código por e-mail',
  checkMail: 'Confira seu e-mail',
  codeSentTo: (email) => `Enviamos um código para ${email}. Ele vale por 10 minutos.`,
  code: 'Código de 6 dígitos',
  resend: 'Enviar novo código',
  resendIn: (countdown) => `Enviar novo código em ${countdown}`,
  otherWay: 'Usar outro e-mail ou uma chave de acesso',
  unavailable: 'Não foi possível entrar, tente de novo',
  tryAgainAt: (time) => `Muitas tentativas. Tente de novo ${atHour(time)}.`,

  passkeys: 'Chaves de acesso',
  passkey: 'Chave de acesso',
  passkeyOffer: {
    title: 'Da próxima vez, sem código',
    message: 'Com uma chave de acesso, você entra com o rosto, a digital ou o bloqueio de tela.',
  },
  addPasskey: 'Adicionar chave de acesso',
  notNow: 'Agora não',
  passkeyAdded: 'Chave de acesso adicionada',
  addedOn: (date, year, time) => `Adicionada em ${date} de ${year}, ${time}`,
  remove: 'Remover',
  removeNamed: (provider) => `Remover ${provider}`,
  removeQuestion: 'Você não poderá mais entrar com esta chave de acesso.',
  passkeyRemoved: 'Chave de acesso removida. Os aparelhos que a usaram continuam conectados.',
  signOutOthers: 'Sair dos outros aparelhos',
  othersSignedOut: 'Seus outros aparelhos foram desconectados',

  deleteAccount: 'Excluir conta',
  cannotBeUndone: 'Não é possível desfazer',
  whatIsDeleted: (email) =>
    `A conta ${email} será apagada na hora, com suas chaves de acesso, locais salvos, ajustes e resumos.`,
  typeToConfirm: (word) => `Digite ${word} para confirmar`,
  deleted: 'Sua conta foi excluída',

  problems: {
    badAddress: 'Digite um endereço como nome@example.com.',
    addressRefused: 'Não é possível entregar e-mails neste endereço. Confira se está correto.',
    wrongCode: 'Código incorreto. Tente de novo.',
    codeLocked: 'Este código foi bloqueado após cinco tentativas erradas. Peça outro.',
    codeExpired: 'Este código expirou. Peça outro.',
    noPasskey: 'Nenhuma chave de acesso válida foi encontrada. Entre com um código por e-mail.',
    otherAccount: 'Essa chave de acesso é de outra conta.',
    passkeyFailed:
      'As chaves de acesso não estão funcionando neste aparelho. Você pode entrar com um código por e-mail.',
    passkeyExists: 'Este aparelho já tem uma chave de acesso da sua conta.',
    tooManyPasskeys: 'Remova uma chave de acesso antes de adicionar outra.',
    lastMethod: 'Esta é sua única forma de entrar, por isso não pode ser removida.',
  },

  privacy: 'Privacidade',
  privacyTopics: {
    tracking: {
      title: 'Sem rastreamento',
      text: 'Não há anúncios, análises de uso nem diagnósticos, e você não precisa de conta.',
    },
    location: {
      title: 'Sua localização',
      text: 'Ela é arredondada para cerca de um quilômetro antes de sair deste aparelho e nunca é associada a você.',
    },
    questions: {
      title: 'Suas perguntas',
      text: 'Respondemos sem guardar texto nem gravação. O serviço de voz do seu aparelho pode ouvir as que você fala.',
    },
    summaries: {
      title: 'Resumos diários',
      text: 'Para enviá-los, guardamos a cidade, o horário, o idioma, as unidades e o endereço de notificação deste aparelho.',
    },
    account: {
      title: 'Sua conta',
      text: 'Ela guarda seu e-mail, chaves de acesso, ajustes, cidades salvas e resumos. Ao excluí-la, tudo é apagado na hora.',
    },
  },
};
