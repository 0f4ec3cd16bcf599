import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Cuaca',
  location: 'Lokasi dipakai untuk mencari prakiraan dan webcam terdekat, dan tidak pernah dikaitkan dengan Anda.',
  microphone: 'Mikrofon dipakai agar Anda bisa bertanya soal cuaca dengan suara.',
  speechRecognition: 'Pengenalan ucapan mengubah pertanyaan lisan Anda menjadi teks.',
};
