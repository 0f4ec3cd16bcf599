import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Weer',
  location:
    'Met je locatie vindt de app de verwachting en de dichtstbijzijnde webcam. Je locatie wordt nooit aan jou gekoppeld.',
  microphone: 'Met de microfoon kun je hardop naar het weer vragen.',
  speechRecognition: 'Spraakherkenning zet je gesproken vraag om in tekst.',
};
