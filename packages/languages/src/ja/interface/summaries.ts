import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: '通知',
  off: 'オフ',
  kinds: { today: '今日の天気', tomorrow: '明日の天気' },
  kindHints: { today: 'その日の天気をお知らせします', tomorrow: '翌日の天気をお知らせします' },
  time: '時刻',
  days: '曜日',
  preview: 'プレビュー',
  noPreview: '現在、プレビューを表示できません。',
  next: (weekday, time, zone) => `次回：${weekday} ${time}（${zone}）`,
  sendNow: '今すぐ送信',
  sent: '送信しました',
  sentTooOften: '1時間あたりの上限に達しました。しばらくしてからお試しください。',

  sendBy: '受け取り方法',
  channels: { push: 'プッシュ', email: 'メール', both: '両方' },
  signInForEmail: 'ログインしてメールで受け取る',
  emailNotServed: 'このサーバーはメールを送信しません。',
  bounced: 'メール配信を停止しています',
  bouncedReason: 'お使いのアドレスにメールを届けられませんでした。',
  resumeEmail: '配信を再開',

  pushHere: 'この端末に通知が届きます',
  noPushHere: 'この端末には通知が届きません',
  pushObstacles: {
    unasked: '先に通知の許可が必要です。',
    denied: '端末の設定で通知がオフになっています。',
    unsupported: 'このブラウザはプッシュ通知に対応していません。iPhoneでは、先にアプリをホーム画面に追加してください。',
    notServed: 'このサーバーは、この種類の端末には通知を送りません。',
    noToken: 'プッシュ通知サービスに接続できませんでした。',
    noGoogle: '通知に必要なGoogle Play開発者サービスに接続できませんでした。',
  },
  offerPush: 'この端末でも毎日のお知らせを受け取りますか？',
  allow: '通知を許可',
  useEmail: 'メールで受け取る',

  place: '地点',
  placeClock: '時刻はこの地点の現地時間です。',
  language: 'お知らせの言語',

  save: '保存',
  saved: '保存しました',
  savedHere: '保存しました。接続でき次第、反映されます。',
  leftOff: 'この端末ではプッシュ通知を使えないため、お知らせはオフのままです。',
  unsaved: '変更が保存されていません。',
  discard: '破棄',

  travel: {
    title: 'ご旅行中ですか？',
    question: (town, here) => `毎日のお知らせの地点は${town}です。${here}に変更しますか？`,
    move: '変更',
    pause: '一時停止',
    keep: 'そのまま',
    paused: '一時停止しました。設定から再開できます。',
  },
};
