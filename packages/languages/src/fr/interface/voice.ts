import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Demander à voix haute',
  askHint: 'Écoute jusqu’à ce que vous fassiez une pause ou appuyiez de nouveau.',
  status: {
    starting: 'Un instant…',
    held: 'Glissez pour annuler',
    leaving: 'Relâchez pour annuler',
    free: 'Je vous écoute…',
    transcribing: 'Transcription…',
  },
  listensIn: (language) => `Langue de dictée\u00a0: ${language}`,
  read: 'Lire à voix haute',
  stopReading: 'Arrêter la lecture',
  checkSound: 'Pas de son\u00a0? Vérifiez le volume et le mode silencieux.',
  allow: 'Autoriser',
  notices: {
    denied: 'Pour dicter une question, autorisez le micro et la reconnaissance vocale dans les réglages.',
    deniedInBrowser: 'Pour dicter une question, autorisez le micro pour ce site dans les réglages du navigateur.',
    noMicrophone: 'Impossible d’utiliser le micro. Vérifiez qu’il est branché et disponible.',
    noRecogniser: 'Cet appareil ne reconnaît pas la parole dans cette langue. Écrivez votre question.',
    notRecognised: 'La reconnaissance vocale a échoué. Vérifiez votre connexion ou écrivez votre question.',
    needsConsent:
      'Pour être reconnue, votre voix peut être envoyée au fabricant de cet appareil ou de ce navigateur, comme Apple ou Google.',
    silence: 'Je n’ai rien entendu. Essayez de parler plus près du micro.',
    noVoice: 'Cet appareil n’a pas de voix pour cette langue. La réponse est donc seulement écrite.',
    notSpoken: 'La réponse n’a pas pu être lue à voix haute.',
  },
  spokenReplies: 'Réponses vocales',
  spokenRepliesHint: 'Lire la réponse quand je dicte ma question',
  onlineRecognition: 'Reconnaissance vocale en ligne',
};
