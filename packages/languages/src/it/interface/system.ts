import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Meteo',
  location: 'La tua posizione serve a trovare le previsioni e la webcam più vicina. Non è mai associata a te.',
  microphone: 'Il microfono ti permette di chiedere il meteo a voce.',
  speechRecognition: 'Il riconoscimento vocale trasforma la tua domanda in testo.',
};
