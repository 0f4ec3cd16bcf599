import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'Hesap',
  signIn: 'Giriş yap',
  signedIn: 'Giriş yaptınız',
  signOut: 'Çıkış yap',
  signedOut: 'Çıkış yaptınız',
  bounced: 'Bu adrese gönderdiğimiz e-posta geri döndü',
  notSynced: 'Değişiklikleriniz sunucuya ulaşılınca eşitlenecek.',

  invitation: {
    title: 'Hava durumunuz her cihazda',
    message: 'Yerlerinizi, ayarlarınızı ve özetlerinizi eşitleyin, özetleri e-postayla alın. Parola gerekmez.',
  },
  confirmIdentity: { title: 'Kimliğinizi doğrulayın', message: 'Bu değişiklik için bir kez daha giriş yapın.' },
  continueWithPasskey: 'Geçiş anahtarıyla devam et',
  email: 'E-posta adresi',
  sendCode: 'E-postayla kod gönder',
  checkMail: 'E-postanızı kontrol edin',
  codeSentTo: (email) => `${email} adresine bir kod gönderdik. Kod 10 dakika geçerli.`,
  code: '6 haneli kod',
  resend: 'Yeni kod gönder',
  resendIn: (countdown) => `Yeni kod için kalan süre: ${countdown}`,
  otherWay: 'Başka adres veya geçiş anahtarı',
  unavailable: 'Giriş yapılamıyor, tekrar deneyin',
  tryAgainAt: (time) => `Çok fazla deneme yapıldı. Saat ${time} olunca tekrar deneyin.`,

  passkeys: 'Geçiş anahtarları',
  passkey: 'Geçiş anahtarı',
  passkeyOffer: {
    title: 'Bir dahaki sefere kodsuz girin',
    message: 'Geçiş anahtarı yüzünüzle, parmak izinizle veya ekran kilidinizle giriş yapmanızı sağlar.',
  },
  addPasskey: 'Geçiş anahtarı ekle',
  notNow: 'Şimdi değil',
  passkeyAdded: 'Geçiş anahtarı eklendi',
  addedOn: (date, year, time) => `Eklenme: ${date} ${year}, ${time}`,
  remove: 'Kaldır',
  removeNamed: (provider) => `Kaldır: ${provider}`,
  removeQuestion: 'Bu geçiş anahtarıyla artık giriş yapamayacaksınız.',
  passkeyRemoved: 'Geçiş anahtarı kaldırıldı. Onu kullanan cihazlarda oturum hâlâ açık.',
  signOutOthers: 'Diğer cihazlardan çıkış yap',
  othersSignedOut: 'Diğer cihazlarınızdan çıkış yapıldı',

  deleteAccount: 'Hesabı sil',
  cannotBeUndone: 'Bu işlem geri alınamaz',
  whatIsDeleted: (email) =>
    `${email} hesabı; geçiş anahtarları, kayıtlı yerleri, ayarları ve özetleriyle birlikte hemen silinecek.`,
  typeToConfirm: (word) => `Onaylamak için ${word} yazın`,
  deleted: 'Hesabınız silindi',

  problems: {
    badAddress: 'ad@example.com biçiminde bir adres girin.',
    addressRefused: 'Bu adrese e-posta iletilemiyor. Yazımını kontrol edin.',
    wrongCode: 'Kod yanlış. Tekrar deneyin.',
    codeLocked: 'Bu kod beş yanlış denemeden sonra kilitlendi. Yeni kod isteyin.',
    codeExpired: 'Bu kodun süresi doldu. Yeni kod isteyin.',
    noPasskey: 'Geçerli bir geçiş anahtarı bulunamadı. E-posta koduyla giriş yapın.',
    otherAccount: 'Bu geçiş anahtarı başka bir hesaba ait.',
    passkeyFailed: 'Geçiş anahtarları bu cihazda çalışmıyor. E-posta koduyla giriş yapabilirsiniz.',
    passkeyExists: 'Bu cihazda hesabınız için zaten bir geçiş anahtarı var.',
    tooManyPasskeys: 'Yenisini eklemeden önce bir geçiş anahtarını kaldırın.',
    lastMethod: 'Bu, tek giriş yönteminiz olduğu için kaldırılamaz.',
  },

  privacy: 'Gizlilik',
  privacyTopics: {
    tracking: { title: 'Takip yok', text: 'Reklam, analiz veya tanılama verisi yok; hesap açmanız da gerekmez.' },
    location: {
      title: 'Konumunuz',
      text: 'Bu cihazdan çıkmadan önce yaklaşık bir kilometreye yuvarlanır ve hiçbir zaman sizinle ilişkilendirilmez.',
    },
    questions: {
      title: 'Sorularınız',
      text: 'Sorularınızı yanıtlarız; metin veya ses kaydı saklamayız. Sesli sorduklarınızı cihazınızın konuşma hizmeti duyabilir.',
    },
    summaries: {
      title: 'Günlük özetler',
      text: 'Özeti gönderebilmek için şehrini, saatini, dilini, birimlerini ve bu cihazın bildirim adresini saklarız.',
    },
    account: {
      title: 'Hesabınız',
      text: 'E-posta adresinizi, geçiş anahtarlarınızı, ayarlarınızı, kayıtlı şehirlerinizi ve özetlerinizi içerir. Hesabı silince hepsi hemen silinir.',
    },
  },
};
