import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: 'アカウント',
  signIn: 'ログイン',
  signedIn: 'ログインしました',
  signOut: 'ログアウト',
  signedOut: 'ログアウトしました',
  bounced: 'このアドレスにメールを届けられませんでした',
  notSynced: '変更はサーバーに接続でき次第、同期されます。',

  invitation: {
    title: 'どの端末でも、いつもの天気を',
    message: '地点、設定、天気のお知らせを同期し、お知らせをメールでも受け取れます。パスワードは不要です。',
  },
  confirmIdentity: { title: '本人確認', message: 'この変更を行うには、もう一度ログインしてください。' },
  continueWithPasskey: 'パスキーで続ける',
  email: 'メールアドレス',
  sendCode: 'コードをメールで受け取る',
  checkMail: 'メールをご確認ください',
  codeSentTo: (email) => `${email} にコードを送信しました。有効期限は10分です。`,
  code: '6桁のコード',
  resend: 'コードを再送信',
  resendIn: (countdown) => `再送信まであと${countdown}`,
  otherWay: '別のアドレスかパスキーを使う',
  unavailable: 'ログインできません。もう一度お試しください',
  tryAgainAt: (time) => `試行回数が上限に達しました。${time}以降にお試しください。`,

  passkeys: 'パスキー',
  passkey: 'パスキー',
  passkeyOffer: {
    title: '次回からコード入力を省略',
    message: 'パスキーなら、顔認証、指紋認証、画面ロックでログインできます。',
  },
  addPasskey: 'パスキーを追加',
  notNow: 'あとで',
  passkeyAdded: 'パスキーを追加しました',
  addedOn: (date, year, time) => `${year}年${date} ${time}に追加`,
  remove: '削除',
  removeNamed: (provider) => `${provider}を削除`,
  removeQuestion: 'このパスキーではログインできなくなります。',
  passkeyRemoved: 'パスキーを削除しました。これを使った端末はログインしたままです。',
  signOutOthers: 'ほかの端末からログアウト',
  othersSignedOut: 'ほかの端末からログアウトしました',

  deleteAccount: 'アカウントを削除',
  cannotBeUndone: 'この操作は取り消せません',
  whatIsDeleted: (email) => `アカウント ${email} は、パスキー、登録地点、設定、お知らせとともに直ちに消去されます。`,
  typeToConfirm: (word) => `確認のため ${word} と入力してください`,
  deleted: 'アカウントを削除しました',

  problems: {
    badAddress: 'name@example.com の形式で入力してください。',
    addressRefused: 'このアドレスにはメールを送れません。入力内容をご確認ください。',
    wrongCode: 'コードが正しくありません。もう一度お試しください。',
    codeLocked: '5回間違えたため、このコードは無効になりました。再送信してください。',
    codeExpired: 'コードの有効期限が切れました。再送信してください。',
    noPasskey: '使えるパスキーが見つかりません。メールのコードでログインしてください。',
    otherAccount: 'このパスキーは別のアカウントのものです。',
    passkeyFailed: 'この端末ではパスキーを使えません。メールのコードでログインできます。',
    passkeyExists: 'この端末には、このアカウントのパスキーがすでにあります。',
    tooManyPasskeys: '追加するには、パスキーを1つ削除してください。',
    lastMethod: 'ほかにログイン方法がないため、削除できません。',
  },

  privacy: 'プライバシー',
  privacyTopics: {
    tracking: {
      title: '追跡しません',
      text: '広告も、利用状況の分析も、診断データの収集もありません。アカウントも不要です。',
    },
    location: {
      title: '位置情報',
      text: '端末から送信する前に約1km単位に丸められ、個人と結び付けられることはありません。',
    },
    questions: {
      title: '質問の内容',
      text: '回答にのみ使い、文章も録音も保存しません。音声での質問は、端末の音声認識サービスに送られることがあります。',
    },
    summaries: {
      title: '毎日のお知らせ',
      text: '配信のために、地点、時刻、言語、単位と、この端末の通知の宛先を保存します。',
    },
    account: {
      title: 'アカウント',
      text: 'メールアドレス、パスキー、設定、登録地点、お知らせを保存します。アカウントを削除すると直ちに消去されます。',
    },
  },
};
