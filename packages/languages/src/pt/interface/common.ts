import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Tempo',
  back: 'Voltar',
  close: 'Fechar',
  cancel: 'Cancelar',
  retry: 'Tentar de novo',
  undo: 'Desfazer',
  loading: 'Carregando',
  openSettings: 'Abrir configurações',
  cannotShow: 'Não foi possível exibir',
  failures: {
    offline: 'Sem conexão. Verifique sua rede.',
    timeout: 'O serviço demorou demais para responder.',
    unavailable: 'O serviço está indisponível no momento.',
    busy: 'O serviço está ocupado. Tente daqui a pouco.',
    refused: 'Não deu certo. Tente de novo.',
  },
};
