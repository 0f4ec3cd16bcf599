import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Per Sprache fragen',
  askHint: 'Hört zu, bis du eine Pause machst oder noch einmal tippst.',
  status: {
    starting: 'Einen Moment …',
    held: 'Wegziehen bricht ab',
    leaving: 'Loslassen bricht ab',
    free: 'Ich höre zu …',
    transcribing: 'Ich schreibe mit …',
  },
  listensIn: (language) => `Spracheingabe: ${language}`,
  read: 'Vorlesen',
  stopReading: 'Vorlesen beenden',
  checkSound: 'Kein Ton? Prüfe Lautstärke und Stummmodus.',
  allow: 'Erlauben',
  notices: {
    denied: 'Erlaube Mikrofon und Spracherkennung in den Einstellungen, um per Sprache zu fragen.',
    deniedInBrowser: 'Erlaube dieser Website im Browser das Mikrofon, um per Sprache zu fragen.',
    noMicrophone: 'Das Mikrofon ließ sich nicht nutzen. Prüfe, ob es angeschlossen und frei ist.',
    noRecogniser: 'Dieses Gerät erkennt diese Sprache nicht. Bitte tippe deine Frage ein.',
    notRecognised: 'Die Spracherkennung hat nicht geklappt. Prüfe die Verbindung oder tippe deine Frage ein.',
    needsConsent:
      'Zur Erkennung kann deine Stimme an den Hersteller des Geräts oder Browsers gesendet werden, etwa an Apple oder Google.',
    silence: 'Ich habe nichts gehört. Sprich etwas näher am Mikrofon.',
    noVoice: 'Dieses Gerät hat keine Stimme für diese Sprache. Die Antwort gibt es daher nur als Text.',
    notSpoken: 'Die Antwort ließ sich nicht vorlesen.',
  },
  spokenReplies: 'Antworten vorlesen',
  spokenRepliesHint: 'Wenn ich per Sprache frage, wird die Antwort vorgelesen',
  onlineRecognition: 'Sprache online erkennen',
};
