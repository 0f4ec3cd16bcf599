import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'El tiempo',
  location: 'Tu ubicación sirve para encontrar el pronóstico y la webcam más cercana. Nunca se vincula contigo.',
  microphone: 'El micrófono te permite preguntar por el tiempo con la voz.',
  speechRecognition: 'El reconocimiento de voz convierte tu pregunta en texto.',
};
