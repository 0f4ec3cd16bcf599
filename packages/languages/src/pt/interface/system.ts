import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Tempo',
  location: 'Sua localização serve para encontrar a previsão e a webcam mais próxima. Ela nunca é associada a você.',
  microphone: 'O microfone permite perguntar sobre o tempo por voz.',
  speechRecognition: 'O reconhecimento de fala transforma sua pergunta em texto.',
};
