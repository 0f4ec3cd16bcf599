import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Pogoda',
  location: 'Lokalizacja służy do znalezienia prognozy i najbliższej kamery. Nigdy nie łączymy jej z Tobą.',
  microphone: 'Mikrofon pozwala pytać o pogodę głosem.',
  speechRecognition: 'Rozpoznawanie mowy zamienia Twoje pytanie na tekst.',
};
