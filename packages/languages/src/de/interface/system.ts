import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Wetter',
  location: 'Mit deinem Standort findet die App die Vorhersage und die nächste Webcam. Er wird nie mit dir verknüpft.',
  microphone: 'Mit dem Mikrofon kannst du per Sprache nach dem Wetter fragen.',
  speechRecognition: 'Die Spracherkennung wandelt deine gesprochene Frage in Text um.',
};
