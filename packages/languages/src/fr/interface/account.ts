import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'Compte',
  signIn: 'Se connecter',
  signedIn: 'Connexion réussie',
  signOut: 'Se déconnecter',
  signedOut: 'Déconnexion effectuée',
  bounced: 'Notre e-mail à cette adresse n’a pas été distribué',
  notSynced: 'Vos modifications seront synchronisées dès que le serveur sera joignable.',

  invitation: {
    title: 'Votre météo sur tous vos appareils',
    message: 'Synchronisez vos lieux, réglages et bulletins, et recevez les bulletins par e-mail. Sans mot de passe.',
  },
  confirmIdentity: { title: 'Confirmez votre identité', message: 'Reconnectez-vous pour faire cette modification.' },
  continueWithPasskey: 'Utiliser une clé d’accès',
  email: 'Adresse e-mail',
  sendCode: 'Recevoir un code',
  checkMail: 'Consultez vos e-mails',
  codeSentTo: (email) => `Nous avons envoyé un code à ${email}. Il est valable 10 minutes.`,
  code: 'Code à 6 chiffres',
  resend: 'Renvoyer un code',
  resendIn: (countdown) => `Renvoyer un code dans ${countdown}`,
  otherWay: 'Utiliser une autre adresse ou une clé d’accès',
  unavailable: 'Connexion indisponible, réessayez',
  tryAgainAt: (time) => `Trop de tentatives. Réessayez à ${time}.`,

  passkeys: 'Clés d’accès',
  passkey: 'Clé d’accès',
  passkeyOffer: {
    title: 'La prochaine fois, sans code',
    message: 'Une clé d’accès vous connecte avec votre visage, votre empreinte ou le code de l’appareil.',
  },
  addPasskey: 'Ajouter une clé d’accès',
  notNow: 'Plus tard',
  passkeyAdded: 'Clé d’accès ajoutée',
  addedOn: (date, year, time) => `Ajoutée le ${date} ${year} à ${time}`,
  remove: 'Supprimer',
  removeNamed: (provider) => `Supprimer ${provider}`,
  removeQuestion: 'Cette clé d’accès ne permettra plus de vous connecter.',
  passkeyRemoved: 'Clé d’accès supprimée. Les appareils qui l’ont utilisée restent connectés.',
  signOutOthers: 'Déconnecter les autres appareils',
  othersSignedOut: 'Vos autres appareils sont déconnectés',

  deleteAccount: 'Supprimer le compte',
  cannotBeUndone: 'Cette action est définitive',
  whatIsDeleted: (email) =>
    `Le compte ${email} sera effacé immédiatement, avec ses clés d’accès, lieux favoris, réglages et bulletins.`,
  typeToConfirm: (word) => `Saisissez ${word} pour confirmer`,
  deleted: 'Votre compte a été supprimé',

  problems: {
    badAddress: 'Saisissez une adresse du type nom@example.com.',
    addressRefused: 'Impossible d’écrire à cette adresse. Vérifiez son orthographe.',
    wrongCode: 'Ce code est incorrect. Réessayez.',
    codeLocked: 'Ce code est bloqué après cinq erreurs. Demandez-en un nouveau.',
    codeExpired: 'Ce code a expiré. Demandez-en un nouveau.',
    noPasskey: 'Aucune clé d’accès valide n’a été trouvée. Connectez-vous avec un code reçu par e-mail.',
    otherAccount: 'Cette clé d’accès appartient à un autre compte.',
    passkeyFailed:
      'Les clés d’accès ne fonctionnent pas sur cet appareil. Vous pouvez utiliser un code reçu par e-mail.',
    passkeyExists: 'Cet appareil a déjà une clé d’accès pour votre compte.',
    tooManyPasskeys: 'Supprimez une clé d’accès avant d’en ajouter une autre.',
    lastMethod: 'C’est votre seul moyen de connexion, il ne peut donc pas être supprimé.',
  },

  privacy: 'Confidentialité',
  privacyTopics: {
    tracking: {
      title: 'Aucun pistage',
      text: 'Ni publicité, ni mesure d’audience, ni diagnostic, et aucun compte n’est nécessaire.',
    },
    location: {
      title: 'Votre position',
      text: 'Elle est arrondie à environ un kilomètre avant de quitter cet appareil, et n’est jamais associée à votre identité.',
    },
    questions: {
      title: 'Vos questions',
      text: 'Nous y répondons sans garder de texte ni d’enregistrement. Le service vocal de votre appareil peut entendre celles que vous dictez.',
    },
    summaries: {
      title: 'Bulletins quotidiens',
      text: 'Pour les envoyer, nous conservons la ville, l’heure, la langue, les unités et l’adresse de notification de cet appareil.',
    },
    account: {
      title: 'Votre compte',
      text: 'Il contient votre adresse e-mail, vos clés d’accès, réglages, villes favorites et bulletins. Le supprimer efface tout immédiatement.',
    },
  },
};
