import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'Konto',
  signIn: 'Zaloguj się',
  signedIn: 'Zalogowano',
  signOut: 'Wyloguj się',
  signedOut: 'Wylogowano',
  bounced: 'Nasz e-mail nie dotarł na ten adres',
  notSynced: 'Zmiany zsynchronizują się, gdy wróci połączenie z serwerem.',

  invitation: {
    title: 'Twoja pogoda na każdym urządzeniu',
    message: 'Synchronizuj miejsca, ustawienia i podsumowania oraz odbieraj podsumowania e-mailem. Bez hasła.',
  },
  confirmIdentity: { title: 'Potwierdź, że to Ty', message: 'Aby wprowadzić tę zmianę, zaloguj się jeszcze raz.' },
  continueWithPasskey: 'Użyj klucza dostępu',
  email: 'Adres e-mail',
  sendCode: 'Wyślij mi kod',
  checkMail: 'Sprawdź pocztę',
  codeSentTo: (email) => `Wysłaliśmy kod na adres ${email}. Jest ważny przez 10 minut.`,
  code: '6-cyfrowy kod',
  resend: 'Wyślij nowy kod',
  resendIn: (countdown) => `Nowy kod za ${countdown}`,
  otherWay: 'Inny adres lub klucz dostępu',
  unavailable: 'Logowanie niedostępne, spróbuj ponownie',
  tryAgainAt: (time) => `Zbyt wiele prób. Spróbuj ponownie o ${time}.`,

  passkeys: 'Klucze dostępu',
  passkey: 'Klucz dostępu',
  passkeyOffer: {
    title: 'Następnym razem bez kodu',
    message: 'Z kluczem dostępu logujesz się twarzą, odciskiem palca lub blokadą ekranu.',
  },
  addPasskey: 'Dodaj klucz dostępu',
  notNow: 'Nie teraz',
  passkeyAdded: 'Dodano klucz dostępu',
  addedOn: (date, year, time) => `Dodano ${date} ${year}, ${time}`,
  remove: 'Usuń',
  removeNamed: (provider) => `Usuń: ${provider}`,
  removeQuestion: 'Tym kluczem dostępu już się nie zalogujesz.',
  passkeyRemoved: 'Usunięto klucz dostępu. Urządzenia, które go używały, są nadal zalogowane.',
  signOutOthers: 'Wyloguj inne urządzenia',
  othersSignedOut: 'Wylogowano pozostałe urządzenia',

  deleteAccount: 'Usuń konto',
  cannotBeUndone: 'Tego nie można cofnąć',
  whatIsDeleted: (email) =>
    `Konto ${email} zostanie od razu usunięte wraz z kluczami dostępu, zapisanymi miejscami, ustawieniami i podsumowaniami.`,
  typeToConfirm: (word) => `Wpisz ${word}, aby potwierdzić`,
  deleted: 'Twoje konto zostało usunięte',

  problems: {
    badAddress: 'Wpisz adres w formacie nazwa@example.com.',
    addressRefused: 'Na ten adres nie można dostarczyć poczty. Sprawdź pisownię.',
    wrongCode: 'Nieprawidłowy kod. Spróbuj ponownie.',
    codeLocked: 'Kod został zablokowany po pięciu błędnych próbach. Poproś o nowy.',
    codeExpired: 'Ten kod wygasł. Poproś o nowy.',
    noPasskey: 'Nie znaleziono działającego klucza dostępu. Zaloguj się kodem z e-maila.',
    otherAccount: 'Ten klucz dostępu należy do innego konta.',
    passkeyFailed: 'Klucze dostępu nie działają na tym urządzeniu. Możesz zalogować się kodem z e-maila.',
    passkeyExists: 'To urządzenie ma już klucz dostępu do Twojego konta.',
    tooManyPasskeys: 'Usuń jeden klucz dostępu, zanim dodasz kolejny.',
    lastMethod: 'To Twój jedyny sposób logowania, więc nie można go usunąć.',
  },

  privacy: 'Prywatność',
  privacyTopics: {
    tracking: {
      title: 'Bez śledzenia',
      text: 'Nie ma tu reklam, analityki ani diagnostyki, a konto nie jest potrzebne.',
    },
    location: {
      title: 'Twoja lokalizacja',
      text: 'Zanim opuści urządzenie, jest zaokrąglana do około kilometra. Nigdy nie łączymy jej z Tobą.',
    },
    questions: {
      title: 'Twoje pytania',
      text: 'Odpowiadamy na nie i nie przechowujemy tekstu ani nagrań. Pytania zadane głosem może słyszeć usługa mowy Twojego urządzenia.',
    },
    summaries: {
      title: 'Codzienne podsumowania',
      text: 'Aby je wysyłać, przechowujemy miejscowość, godzinę, język i jednostki oraz adres powiadomień tego urządzenia.',
    },
    account: {
      title: 'Twoje konto',
      text: 'Zawiera adres e-mail, klucze dostępu, ustawienia, zapisane miejscowości i podsumowania. Usunięcie konta od razu je kasuje.',
    },
  },
};
