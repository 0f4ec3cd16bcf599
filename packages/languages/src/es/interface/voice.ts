import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Preguntar por voz',
  askHint: 'Escucha hasta que hagas una pausa o vuelvas a pulsar.',
  status: {
    starting: 'Un momento…',
    held: 'Desliza para cancelar',
    leaving: 'Suelta para cancelar',
    free: 'Te escucho…',
    transcribing: 'Transcribiendo…',
  },
  listensIn: (language) => `Idioma de voz: ${language}`,
  read: 'Leer en voz alta',
  stopReading: 'Dejar de leer',
  checkSound: '¿No se oye? Revisa el volumen y el modo silencio.',
  allow: 'Permitir',
  notices: {
    denied: 'Para preguntar por voz, permite el micrófono y el reconocimiento de voz en los ajustes.',
    deniedInBrowser: 'Para preguntar por voz, permite el micrófono para este sitio en los ajustes del navegador.',
    noMicrophone: 'No se pudo usar el micrófono. Comprueba que esté conectado y libre.',
    noRecogniser: 'Este dispositivo no reconoce la voz en este idioma. Escribe tu pregunta.',
    notRecognised: 'Falló el reconocimiento de voz. Revisa la conexión o escribe tu pregunta.',
    needsConsent:
      'Para reconocerla, tu voz puede enviarse al fabricante de este dispositivo o navegador, como Apple o Google.',
    silence: 'No he oído ninguna palabra. Prueba a hablar más cerca del micrófono.',
    noVoice: 'Este dispositivo no tiene voz para ese idioma, así que la respuesta es solo de texto.',
    notSpoken: 'No se pudo leer la respuesta en voz alta.',
  },
  spokenReplies: 'Respuestas habladas',
  spokenRepliesHint: 'Leer la respuesta cuando pregunto por voz',
  onlineRecognition: 'Reconocimiento de voz en línea',
};
