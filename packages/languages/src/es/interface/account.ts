import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'Cuenta',
  signIn: 'Iniciar sesión',
  signedIn: 'Has iniciado sesión',
  signOut: 'Cerrar sesión',
  signedOut: 'Se ha cerrado tu sesión',
  bounced: 'No pudimos entregar un correo a esta dirección',
  notSynced: 'Tus cambios se sincronizarán cuando haya conexión con el servidor.',

  invitation: {
    title: 'El tiempo en todos tus dispositivos',
    message: 'Sincroniza lugares, ajustes y resúmenes, y recibe los resúmenes por correo. Sin contraseña.',
  },
  confirmIdentity: { title: 'Confirma que eres tú', message: 'Vuelve a iniciar sesión para hacer este cambio.' },
  continueWithPasskey: 'Continuar con llave de acceso',
  email: 'Correo electrónico',
  sendCode: 'Enviarme un código',
  checkMail: 'Revisa tu correo',
  codeSentTo: (email) => `Hemos enviado un código a ${email}. Caduca en 10 minutos.`,
  code: 'Código de 6 dígitos',
  resend: 'Enviar otro código',
  resendIn: (countdown) => `Enviar otro código en ${countdown}`,
  otherWay: 'Usar otro correo o una llave de acceso',
  unavailable: 'No se puede iniciar sesión, inténtalo de nuevo',
  tryAgainAt: (time) => `Demasiados intentos. Podrás volver a probar a esta hora: ${time}`,

  passkeys: 'Llaves de acceso',
  passkey: 'Llave de acceso',
  passkeyOffer: {
    title: 'La próxima vez, sin código',
    message: 'Con una llave de acceso entras con tu cara, tu huella o el bloqueo de pantalla.',
  },
  addPasskey: 'Añadir llave de acceso',
  notNow: 'Ahora no',
  passkeyAdded: 'Llave de acceso añadida',
  addedOn: (date, year, time) => `Añadida el ${date} de ${year}, ${time}`,
  remove: 'Quitar',
  removeNamed: (provider) => `Quitar ${provider}`,
  removeQuestion: 'Ya no podrás iniciar sesión con esta llave.',
  passkeyRemoved: 'Se quitó la llave. Los dispositivos que la usaron siguen con la sesión abierta.',
  signOutOthers: 'Cerrar las demás sesiones',
  othersSignedOut: 'Se han cerrado las demás sesiones',

  deleteAccount: 'Eliminar cuenta',
  cannotBeUndone: 'No se puede deshacer',
  whatIsDeleted: (email) =>
    `La cuenta ${email} se borrará al instante, con sus llaves de acceso, lugares guardados, ajustes y resúmenes.`,
  typeToConfirm: (word) => `Escribe ${word} para confirmar`,
  deleted: 'Tu cuenta se ha eliminado',

  problems: {
    badAddress: 'Escribe una dirección como nombre@example.com.',
    addressRefused: 'No se puede entregar correo a esta dirección. Comprueba que esté bien escrita.',
    wrongCode: 'El código no es correcto. Inténtalo de nuevo.',
    codeLocked: 'Este código se ha bloqueado tras cinco intentos fallidos. Pide otro.',
    codeExpired: 'Este código ha caducado. Pide otro.',
    noPasskey: 'No se ha encontrado una llave de acceso válida. Entra con un código por correo.',
    otherAccount: 'Esa llave de acceso es de otra cuenta.',
    passkeyFailed: 'Las llaves de acceso no funcionan en este dispositivo. Puedes entrar con un código por correo.',
    passkeyExists: 'Este dispositivo ya tiene una llave de acceso para tu cuenta.',
    tooManyPasskeys: 'Quita una llave de acceso antes de añadir otra.',
    lastMethod: 'Es tu única forma de iniciar sesión, así que no se puede quitar.',
  },

  privacy: 'Privacidad',
  privacyTopics: {
    tracking: { title: 'Sin rastreo', text: 'No hay anuncios, analíticas ni diagnósticos, y no necesitas una cuenta.' },
    location: {
      title: 'Tu ubicación',
      text: 'Se redondea a un kilómetro, más o menos, antes de salir del dispositivo, y nunca se asocia a ti.',
    },
    questions: {
      title: 'Tus preguntas',
      text: 'Las respondemos sin guardar texto ni audio. El servicio de voz de tu dispositivo puede oír las que dictes.',
    },
    summaries: {
      title: 'Resúmenes diarios',
      text: 'Para enviarlos guardamos la localidad, la hora, el idioma, las unidades y la dirección de notificaciones de este dispositivo.',
    },
    account: {
      title: 'Tu cuenta',
      text: 'Contiene tu correo, llaves de acceso, ajustes, localidades guardadas y resúmenes. Al eliminarla, todo se borra al instante.',
    },
  },
};
