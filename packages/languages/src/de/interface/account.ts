import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'Konto',
  signIn: 'Anmelden',
  signedIn: 'Du bist angemeldet',
  signOut: 'Abmelden',
  signedOut: 'Du bist abgemeldet',
  bounced: 'Unsere E-Mail an diese Adresse kam zurück',
  notSynced: 'Deine Änderungen werden synchronisiert, sobald der Server erreichbar ist.',

  invitation: {
    title: 'Dein Wetter auf jedem Gerät',
    message:
      'Synchronisiere Orte, Einstellungen und Wetterberichte und erhalte die Berichte per E-Mail. Ganz ohne Passwort.',
  },
  confirmIdentity: { title: 'Bestätige, dass du es bist', message: 'Melde dich für diese Änderung noch einmal an.' },
  continueWithPasskey: 'Weiter mit Passkey',
  email: 'E-Mail-Adresse',
  sendCode: 'Code per E-Mail senden',
  checkMail: 'Schau in dein Postfach',
  codeSentTo: (email) => `Wir haben einen Code an ${email} gesendet. Er gilt 10 Minuten.`,
  code: '6-stelliger Code',
  resend: 'Neuen Code senden',
  resendIn: (countdown) => `Neuer Code in ${countdown} möglich`,
  otherWay: 'Andere Adresse oder Passkey nutzen',
  unavailable: 'Anmeldung nicht möglich, versuch es erneut',
  tryAgainAt: (time) => `Zu viele Versuche. Versuch es um ${time} wieder.`,

  passkeys: 'Passkeys',
  passkey: 'Passkey',
  passkeyOffer: {
    title: 'Nächstes Mal ohne Code',
    message: 'Mit einem Passkey meldest du dich per Gesicht, Fingerabdruck oder Displaysperre an.',
  },
  addPasskey: 'Passkey hinzufügen',
  notNow: 'Nicht jetzt',
  passkeyAdded: 'Passkey hinzugefügt',
  addedOn: (date, year, time) => `Hinzugefügt am ${date} ${year}, ${time}`,
  remove: 'Entfernen',
  removeNamed: (provider) => `${provider} entfernen`,
  removeQuestion: 'Mit diesem Passkey kannst du dich dann nicht mehr anmelden.',
  passkeyRemoved: 'Passkey entfernt. Geräte, die ihn genutzt haben, bleiben angemeldet.',
  signOutOthers: 'Andere Geräte abmelden',
  othersSignedOut: 'Deine anderen Geräte sind abgemeldet',

  deleteAccount: 'Konto löschen',
  cannotBeUndone: 'Das lässt sich nicht rückgängig machen',
  whatIsDeleted: (email) =>
    `Das Konto ${email} wird sofort gelöscht, samt Passkeys, gespeicherten Orten, Einstellungen und Wetterberichten.`,
  typeToConfirm: (word) => `Gib zur Bestätigung ${word} ein`,
  deleted: 'Dein Konto wurde gelöscht',

  problems: {
    badAddress: 'Gib eine Adresse wie name@example.com ein.',
    addressRefused: 'An diese Adresse lässt sich nichts zustellen. Prüfe die Schreibweise.',
    wrongCode: 'Der Code stimmt nicht. Versuch es noch einmal.',
    codeLocked: 'Dieser Code ist nach fünf Fehlversuchen gesperrt. Fordere einen neuen an.',
    codeExpired: 'Dieser Code ist abgelaufen. Fordere einen neuen an.',
    noPasskey: 'Kein gültiger Passkey gefunden. Melde dich mit einem E-Mail-Code an.',
    otherAccount: 'Dieser Passkey gehört zu einem anderen Konto.',
    passkeyFailed: 'Passkeys funktionieren auf diesem Gerät nicht. Du kannst dich mit einem E-Mail-Code anmelden.',
    passkeyExists: 'Dieses Gerät hat schon einen Passkey für dein Konto.',
    tooManyPasskeys: 'Entferne einen Passkey, bevor du einen weiteren hinzufügst.',
    lastMethod: 'Nur damit kannst du dich anmelden, deshalb lässt es sich nicht entfernen.',
  },

  privacy: 'Datenschutz',
  privacyTopics: {
    tracking: {
      title: 'Kein Tracking',
      text: 'Es gibt keine Werbung, keine Analyse und keine Diagnosedaten, und du brauchst kein Konto.',
    },
    location: {
      title: 'Dein Standort',
      text: 'Er wird auf etwa einen Kilometer gerundet, bevor er das Gerät verlässt, und nie mit dir verknüpft.',
    },
    questions: {
      title: 'Deine Fragen',
      text: 'Wir beantworten sie und speichern weder Text noch Aufnahme. Gesprochene Fragen kann der Sprachdienst deines Geräts hören.',
    },
    summaries: {
      title: 'Tägliche Berichte',
      text: 'Für den Versand speichern wir Ort, Uhrzeit, Sprache und Einheiten sowie die Push-Adresse dieses Geräts.',
    },
    account: {
      title: 'Dein Konto',
      text: 'Es enthält deine E-Mail-Adresse, Passkeys, Einstellungen, Orte und Wetterberichte. Löschst du es, ist all das sofort weg.',
    },
  },
};
