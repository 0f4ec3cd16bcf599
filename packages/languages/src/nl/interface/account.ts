import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'Account',
  signIn: 'Inloggen',
  signedIn: 'Je bent ingelogd',
  signOut: 'Uitloggen',
  signedOut: 'Je bent uitgelogd',
  bounced: 'Onze e-mail aan dit adres kwam terug',
  notSynced: 'Je wijzigingen worden gesynchroniseerd zodra de server bereikbaar is.',

  invitation: {
    title: 'Jouw weer op elk apparaat',
    message:
      'Synchroniseer je plaatsen, instellingen en weerberichten, en ontvang die berichten per e-mail. Zonder wachtwoord.',
  },
  confirmIdentity: { title: 'Bevestig dat jij het bent', message: 'Log nog een keer in om dit te wijzigen.' },
  continueWithPasskey: 'Doorgaan met passkey',
  email: 'E-mailadres',
  sendCode: 'Mail me een code',
  checkMail: 'Kijk in je mail',
  codeSentTo: (email) => `We hebben een code gestuurd naar ${email}. Die is 10 minuten geldig.`,
  code: 'Code van 6 cijfers',
  resend: 'Nieuwe code sturen',
  resendIn: (countdown) => `Nieuwe code sturen over ${countdown}`,
  otherWay: 'Ander adres of passkey gebruiken',
  unavailable: 'Inloggen lukt nu niet, probeer het opnieuw',
  tryAgainAt: (time) => `Te veel pogingen. Probeer het om ${time} opnieuw.`,

  passkeys: 'Passkeys',
  passkey: 'Passkey',
  passkeyOffer: {
    title: 'Voortaan zonder code',
    message: 'Met een passkey log je in met je gezicht, vingerafdruk of schermvergrendeling.',
  },
  addPasskey: 'Passkey toevoegen',
  notNow: 'Niet nu',
  passkeyAdded: 'Passkey toegevoegd',
  addedOn: (date, year, time) => `Toegevoegd op ${date} ${year}, ${time}`,
  remove: 'Verwijderen',
  removeNamed: (provider) => `${provider} verwijderen`,
  removeQuestion: 'Je kunt dan niet meer inloggen met deze passkey.',
  passkeyRemoved: 'Passkey verwijderd. Apparaten die hem gebruikten, blijven ingelogd.',
  signOutOthers: 'Andere apparaten uitloggen',
  othersSignedOut: 'Je andere apparaten zijn uitgelogd',

  deleteAccount: 'Account verwijderen',
  cannotBeUndone: 'Dit kun je niet ongedaan maken',
  whatIsDeleted: (email) =>
    `Het account ${email} wordt meteen gewist, met alle passkeys, bewaarde plaatsen, instellingen en weerberichten.`,
  typeToConfirm: (word) => `Typ ${word} om te bevestigen`,
  deleted: 'Je account is verwijderd',

  problems: {
    badAddress: 'Vul een adres in zoals naam@example.com.',
    addressRefused: 'Op dit adres komt geen e-mail aan. Controleer de spelling.',
    wrongCode: 'Die code klopt niet. Probeer het opnieuw.',
    codeLocked: 'Deze code is na vijf foute pogingen geblokkeerd. Vraag een nieuwe aan.',
    codeExpired: 'Deze code is verlopen. Vraag een nieuwe aan.',
    noPasskey: 'Geen werkende passkey gevonden. Log in met een code per e-mail.',
    otherAccount: 'Die passkey hoort bij een ander account.',
    passkeyFailed: 'Passkeys werken niet op dit apparaat. Je kunt inloggen met een code per e-mail.',
    passkeyExists: 'Dit apparaat heeft al een passkey voor je account.',
    tooManyPasskeys: 'Verwijder eerst een passkey voordat je er een toevoegt.',
    lastMethod: 'Dit is je enige manier om in te loggen, dus die kun je niet verwijderen.',
  },

  privacy: 'Privacy',
  privacyTopics: {
    tracking: {
      title: 'Geen tracking',
      text: 'Er zijn geen advertenties, statistieken of diagnosegegevens, en je hebt geen account nodig.',
    },
    location: {
      title: 'Je locatie',
      text: 'Die wordt al op dit apparaat afgerond op ongeveer een kilometer en nooit aan jou gekoppeld.',
    },
    questions: {
      title: 'Je vragen',
      text: 'We beantwoorden ze en bewaren geen tekst of opname. De spraakdienst van je apparaat kan horen wat je hardop vraagt.',
    },
    summaries: {
      title: 'Dagelijkse weerberichten',
      text: 'Om er een te sturen bewaren we de plaats, tijd, taal en eenheden, en het pushadres van dit apparaat.',
    },
    account: {
      title: 'Je account',
      text: 'Daarin staan je e-mailadres, passkeys, instellingen, bewaarde plaatsen en weerberichten. Verwijder je het, dan is alles meteen gewist.',
    },
  },
};
