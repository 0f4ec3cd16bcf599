import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Météo',
  location:
    'Votre position sert à trouver les prévisions et la webcam la plus proche. Elle n’est jamais associée à votre identité.',
  microphone: 'Le micro vous permet de poser vos questions météo à voix haute.',
  speechRecognition: 'La reconnaissance vocale transforme votre question en texte.',
};
