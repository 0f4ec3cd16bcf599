import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Chiedi a voce',
  askHint: 'Ascolta finché non fai una pausa o premi di nuovo.',
  status: {
    starting: 'Un attimo…',
    held: 'Scorri per annullare',
    leaving: 'Rilascia per annullare',
    free: 'Ti ascolto…',
    transcribing: 'Trascrivo…',
  },
  listensIn: (language) => `Lingua di dettatura: ${language}`,
  read: 'Leggi ad alta voce',
  stopReading: 'Interrompi la lettura',
  checkSound: 'Non senti nulla? Controlla il volume e la modalità silenziosa.',
  allow: 'Consenti',
  notices: {
    denied: 'Per chiedere a voce, consenti il microfono e il riconoscimento vocale nelle impostazioni.',
    deniedInBrowser: 'Per chiedere a voce, consenti il microfono per questo sito nelle impostazioni del browser.',
    noMicrophone: 'Impossibile usare il microfono. Controlla che sia collegato e libero.',
    noRecogniser: 'Questo dispositivo non riconosce il parlato in questa lingua. Scrivi la domanda.',
    notRecognised: 'Riconoscimento vocale non riuscito. Controlla la connessione o scrivi la domanda.',
    needsConsent:
      'Per essere riconosciuta, la tua voce può essere inviata al produttore del dispositivo o del browser, come Apple o Google.',
    silence: 'Non ho sentito nulla. Prova a parlare più vicino al microfono.',
    noVoice: 'Questo dispositivo non ha una voce per quella lingua, quindi la risposta è solo scritta.',
    notSpoken: 'Impossibile leggere la risposta ad alta voce.',
  },
  spokenReplies: 'Risposte vocali',
  spokenRepliesHint: 'Leggi la risposta quando chiedo a voce',
  onlineRecognition: 'Riconoscimento vocale online',
};
