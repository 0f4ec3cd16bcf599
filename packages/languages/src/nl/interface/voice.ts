import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Vraag inspreken',
  askHint: 'Luistert tot je even stil bent of nog een keer tikt.',
  status: {
    starting: 'Momentje…',
    held: 'Veeg om te annuleren',
    leaving: 'Loslaten annuleert',
    free: 'Ik luister…',
    transcribing: 'Ik schrijf het op…',
  },
  listensIn: (language) => `Gesproken taal: ${language}`,
  read: 'Voorlezen',
  stopReading: 'Voorlezen stoppen',
  checkSound: 'Geen geluid? Controleer het volume en de stille modus.',
  allow: 'Toestaan',
  notices: {
    denied: 'Sta de microfoon en spraakherkenning toe in je instellingen om een vraag in te spreken.',
    deniedInBrowser: 'Sta in je browser de microfoon toe voor deze site om een vraag in te spreken.',
    noMicrophone: 'De microfoon werkt niet. Controleer of hij is aangesloten en vrij is.',
    noRecogniser: 'Dit apparaat herkent geen spraak in deze taal. Typ je vraag.',
    notRecognised: 'De spraakherkenning is mislukt. Controleer je verbinding of typ je vraag.',
    needsConsent:
      'Voor de herkenning kan je stem naar de maker van dit apparaat of deze browser gaan, zoals Apple of Google.',
    silence: 'Ik heb niets gehoord. Praat wat dichter bij de microfoon.',
    noVoice: 'Dit apparaat heeft geen stem voor die taal, dus het antwoord is alleen tekst.',
    notSpoken: 'Het antwoord kon niet worden voorgelezen.',
  },
  spokenReplies: 'Antwoorden voorlezen',
  spokenRepliesHint: 'Lees het antwoord voor als ik mijn vraag inspreek',
  onlineRecognition: 'Spraak online herkennen',
};
