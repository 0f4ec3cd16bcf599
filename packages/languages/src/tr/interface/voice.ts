import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Sesli sor',
  askHint: 'Siz susana veya yeniden basana kadar dinler.',
  status: {
    starting: 'Bir saniye…',
    held: 'İptal için kaydırın',
    leaving: 'İptal için bırakın',
    free: 'Dinliyorum…',
    transcribing: 'Yazıya döküyorum…',
  },
  listensIn: (language) => `Konuşma dili: ${language}`,
  read: 'Sesli oku',
  stopReading: 'Okumayı durdur',
  checkSound: 'Ses yok mu? Ses düzeyini ve sessiz modu kontrol edin.',
  allow: 'İzin ver',
  notices: {
    denied: 'Sesli sormak için ayarlardan mikrofona ve konuşma tanımaya izin verin.',
    deniedInBrowser: 'Sesli sormak için tarayıcı ayarlarından bu siteye mikrofon izni verin.',
    noMicrophone: 'Mikrofon kullanılamadı. Bağlı ve boşta olduğundan emin olun.',
    noRecogniser: 'Bu cihaz bu dilde konuşmayı tanıyamıyor. Lütfen sorunuzu yazın.',
    notRecognised: 'Konuşma tanınamadı. Bağlantınızı kontrol edin veya sorunuzu yazın.',
    needsConsent:
      'Sesiniz, tanınması için bu cihazın veya tarayıcının üreticisine (örneğin Apple ya da Google) gönderilebilir.',
    silence: 'Bir şey duyamadım. Mikrofona daha yakın konuşmayı deneyin.',
    noVoice: 'Bu cihazda o dil için ses bulunmadığından yanıt yalnızca yazılı.',
    notSpoken: 'Yanıt sesli okunamadı.',
  },
  spokenReplies: 'Sesli yanıtlar',
  spokenRepliesHint: 'Sesli sorduğumda yanıtı sesli oku',
  onlineRecognition: 'Çevrimiçi konuşma tanıma',
};
