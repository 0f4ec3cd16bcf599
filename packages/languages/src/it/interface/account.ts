import type { AccountPhrases } from '../../en/interface/account';
import { atHour } from '../grammar';

export const account: AccountPhrases = {
  title: 'Account',
  signIn: 'Accedi',
  signedIn: 'Accesso effettuato',
  signOut: 'Esci',
  signedOut: 'Disconnessione effettuata',
  bounced: 'La nostra email a questo indirizzo non è stata recapitata',
  notSynced: 'Le modifiche saranno sincronizzate appena il server sarà raggiungibile.',

  invitation: {
    title: 'Il tuo meteo su ogni dispositivo',
    message: 'Sincronizza località, impostazioni e riepiloghi, e ricevi i riepiloghi via email. Senza password.',
  },
  confirmIdentity: { title: 'Conferma la tua identità', message: 'Accedi di nuovo per fare questa modifica.' },
  continueWithPasskey: 'Continua con una passkey',
  email: 'Indirizzo email',
  sendCode: 'Inviami un codice',
  checkMail: 'Controlla la posta',
  codeSentTo: (email) => `Abbiamo inviato un codice a ${email}. È valido per 10 minuti.`,
  code: 'Codice di 6 cifre',
  resend: 'Invia un nuovo codice',
  resendIn: (countdown) => `Nuovo codice tra ${countdown}`,
  otherWay: 'Usa un altro indirizzo o una passkey',
  unavailable: 'Accesso non disponibile, riprova',
  tryAgainAt: (time) => `Troppi tentativi. Riprova ${atHour(time)}.`,

  passkeys: 'Passkey',
  passkey: 'Passkey',
  passkeyOffer: {
    title: 'La prossima volta, senza codice',
    message: 'Con una passkey accedi con il volto, l’impronta o il blocco schermo.',
  },
  addPasskey: 'Aggiungi passkey',
  notNow: 'Non ora',
  passkeyAdded: 'Passkey aggiunta',
  addedOn: (date, year, time) => `Aggiunta: ${date} ${year}, ${time}`,
  remove: 'Rimuovi',
  removeNamed: (provider) => `Rimuovi ${provider}`,
  removeQuestion: 'Non potrai più accedere con questa passkey.',
  passkeyRemoved: 'Passkey rimossa. I dispositivi che l’hanno usata restano connessi.',
  signOutOthers: 'Disconnetti gli altri dispositivi',
  othersSignedOut: 'Gli altri dispositivi sono stati disconnessi',

  deleteAccount: 'Elimina account',
  cannotBeUndone: 'L’operazione è irreversibile',
  whatIsDeleted: (email) =>
    `L’account ${email} sarà cancellato subito, insieme a passkey, località salvate, impostazioni e riepiloghi.`,
  typeToConfirm: (word) => `Scrivi ${word} per confermare`,
  deleted: 'Il tuo account è stato eliminato',

  problems: {
    badAddress: 'Inserisci un indirizzo come nome@example.com.',
    addressRefused: 'Impossibile recapitare email a questo indirizzo. Controlla che sia scritto bene.',
    wrongCode: 'Il codice non è corretto. Riprova.',
    codeLocked: 'Codice bloccato dopo cinque tentativi errati. Richiedine uno nuovo.',
    codeExpired: 'Il codice è scaduto. Richiedine uno nuovo.',
    noPasskey: 'Nessuna passkey valida trovata. Accedi con un codice via email.',
    otherAccount: 'Questa passkey appartiene a un altro account.',
    passkeyFailed: 'Le passkey non funzionano su questo dispositivo. Puoi accedere con un codice via email.',
    passkeyExists: 'Questo dispositivo ha già una passkey per il tuo account.',
    tooManyPasskeys: 'Rimuovi una passkey prima di aggiungerne un’altra.',
    lastMethod: 'È il tuo unico metodo di accesso, quindi non puoi rimuoverlo.',
  },

  privacy: 'Privacy',
  privacyTopics: {
    tracking: {
      title: 'Nessun tracciamento',
      text: 'Niente pubblicità, statistiche o diagnostica, e non serve un account.',
    },
    location: {
      title: 'La tua posizione',
      text: 'Viene arrotondata a circa un chilometro prima di lasciare il dispositivo e non è mai associata a te.',
    },
    questions: {
      title: 'Le tue domande',
      text: 'Rispondiamo senza conservare testi o registrazioni. Il servizio vocale del dispositivo può ascoltare quelle che fai a voce.',
    },
    summaries: {
      title: 'Riepiloghi giornalieri',
      text: 'Per inviarli conserviamo località, orario, lingua, unità e l’indirizzo per le notifiche di questo dispositivo.',
    },
    account: {
      title: 'Il tuo account',
      text: 'Contiene indirizzo email, passkey, impostazioni, località salvate e riepiloghi. Se lo elimini, tutto viene cancellato subito.',
    },
  },
};
