import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'Akun',
  signIn: 'Masuk',
  signedIn: 'Anda sudah masuk',
  signOut: 'Keluar',
  signedOut: 'Anda sudah keluar',
  bounced: 'Email kami ke alamat ini gagal terkirim',
  notSynced: 'Perubahan Anda akan disinkronkan begitu server terhubung.',

  invitation: {
    title: 'Cuaca Anda di semua perangkat',
    message: 'Sinkronkan tempat, pengaturan, dan ringkasan, serta terima ringkasan lewat email. Tanpa kata sandi.',
  },
  confirmIdentity: { title: 'Pastikan ini Anda', message: 'Masuk sekali lagi untuk membuat perubahan ini.' },
  continueWithPasskey: 'Lanjut dengan kunci sandi',
  email: 'Alamat email',
  sendCode: 'Kirim kode lewat email',
  checkMail: 'Periksa email Anda',
  codeSentTo: (email) => `Kami mengirim kode ke ${email}. Kode berlaku 10 menit.`,
  code: 'Kode 6 digit',
  resend: 'Kirim kode baru',
  resendIn: (countdown) => `Kirim kode baru dalam ${countdown}`,
  otherWay: 'Pakai alamat lain atau kunci sandi',
  unavailable: 'Belum bisa masuk, coba lagi',
  tryAgainAt: (time) => `Terlalu banyak percobaan. Coba lagi pukul ${time}.`,

  passkeys: 'Kunci sandi',
  passkey: 'Kunci sandi',
  passkeyOffer: {
    title: 'Lain kali tanpa kode',
    message: 'Dengan kunci sandi, Anda masuk memakai wajah, sidik jari, atau kunci layar.',
  },
  addPasskey: 'Tambah kunci sandi',
  notNow: 'Nanti saja',
  passkeyAdded: 'Kunci sandi ditambahkan',
  addedOn: (date, year, time) => `Ditambahkan ${date} ${year}, ${time}`,
  remove: 'Hapus',
  removeNamed: (provider) => `Hapus ${provider}`,
  removeQuestion: 'Kunci sandi ini tidak akan bisa dipakai lagi untuk masuk.',
  passkeyRemoved: 'Kunci sandi dihapus. Perangkat yang pernah memakainya masih tetap masuk.',
  signOutOthers: 'Keluarkan perangkat lain',
  othersSignedOut: 'Perangkat Anda yang lain sudah keluar',

  deleteAccount: 'Hapus akun',
  cannotBeUndone: 'Tindakan ini tidak bisa dibatalkan',
  whatIsDeleted: (email) =>
    `Akun ${email} akan langsung dihapus, beserta kunci sandi, tempat tersimpan, pengaturan, dan ringkasannya.`,
  typeToConfirm: (word) => `Ketik ${word} untuk konfirmasi`,
  deleted: 'Akun Anda telah dihapus',

  problems: {
    badAddress: 'Masukkan alamat seperti nama@example.com.',
    addressRefused: 'Email tidak bisa dikirim ke alamat ini. Periksa ejaannya.',
    wrongCode: 'Kode salah. Coba lagi.',
    codeLocked: 'Kode ini dikunci setelah lima kali salah. Minta kode baru.',
    codeExpired: 'Kode ini sudah kedaluwarsa. Minta kode baru.',
    noPasskey: 'Tidak ada kunci sandi yang bisa dipakai. Masuk dengan kode email.',
    otherAccount: 'Kunci sandi itu milik akun lain.',
    passkeyFailed: 'Kunci sandi tidak berfungsi di perangkat ini. Anda bisa masuk dengan kode email.',
    passkeyExists: 'Perangkat ini sudah punya kunci sandi untuk akun Anda.',
    tooManyPasskeys: 'Hapus satu kunci sandi sebelum menambah yang baru.',
    lastMethod: 'Ini satu-satunya cara Anda masuk, jadi tidak bisa dihapus.',
  },

  privacy: 'Privasi',
  privacyTopics: {
    tracking: {
      title: 'Tanpa pelacakan',
      text: 'Tidak ada iklan, analitik, atau diagnostik, dan Anda tidak perlu akun.',
    },
    location: {
      title: 'Lokasi Anda',
      text: 'Lokasi dibulatkan hingga sekitar satu kilometer sebelum dikirim dari perangkat ini, dan tidak pernah dikaitkan dengan Anda.',
    },
    questions: {
      title: 'Pertanyaan Anda',
      text: 'Kami menjawabnya tanpa menyimpan teks atau rekaman. Layanan suara di perangkat Anda mungkin mendengar pertanyaan yang diucapkan.',
    },
    summaries: {
      title: 'Ringkasan harian',
      text: 'Untuk mengirimnya, kami menyimpan kota, waktu, bahasa, dan satuannya, serta alamat notifikasi perangkat ini.',
    },
    account: {
      title: 'Akun Anda',
      text: 'Isinya alamat email, kunci sandi, pengaturan, kota tersimpan, dan ringkasan. Jika akun dihapus, semuanya langsung terhapus.',
    },
  },
};
