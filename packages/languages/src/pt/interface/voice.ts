import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Perguntar por voz',
  askHint: 'Ouve até você fazer uma pausa ou tocar de novo.',
  status: {
    starting: 'Um momento…',
    held: 'Deslize para cancelar',
    leaving: 'Solte para cancelar',
    free: 'Ouvindo…',
    transcribing: 'Transcrevendo…',
  },
  listensIn: (language) => `Idioma da voz: ${language}`,
  read: 'Ler em voz alta',
  stopReading: 'Parar a leitura',
  checkSound: 'Sem som? Verifique o volume e o modo silencioso.',
  allow: 'Permitir',
  notices: {
    denied: 'Para perguntar por voz, permita o microfone e o reconhecimento de fala nas configurações.',
    deniedInBrowser: 'Para perguntar por voz, permita o microfone para este site nas configurações do navegador.',
    noMicrophone: 'Não foi possível usar o microfone. Verifique se ele está conectado e livre.',
    noRecogniser: 'Este aparelho não reconhece fala neste idioma. Digite sua pergunta.',
    notRecognised: 'O reconhecimento de fala falhou. Verifique a conexão ou digite sua pergunta.',
    needsConsent:
      'Para ser reconhecida, sua voz pode ser enviada ao fabricante deste aparelho ou navegador, como a Apple ou o Google.',
    silence: 'Não ouvi nada. Tente falar mais perto do microfone.',
    noVoice: 'Este aparelho não tem voz para esse idioma, então a resposta fica só em texto.',
    notSpoken: 'Não foi possível ler a resposta em voz alta.',
  },
  spokenReplies: 'Respostas faladas',
  spokenRepliesHint: 'Ler a resposta quando eu perguntar por voz',
  onlineRecognition: 'Reconhecimento de fala on-line',
};
