import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Hava Durumu',
  location: 'Konumunuz tahmini ve en yakın kamerayı bulmak için kullanılır. Hiçbir zaman sizinle ilişkilendirilmez.',
  microphone: 'Mikrofon, hava durumunu sesli sormanızı sağlar.',
  speechRecognition: 'Konuşma tanıma, sesli sorunuzu yazıya çevirir.',
};
