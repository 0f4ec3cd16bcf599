import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: '音声で質問',
  askHint: '話し終えるか、もう一度押すまで聞き取ります。',
  status: {
    starting: '準備中…',
    held: 'スライドで取り消し',
    leaving: '離すと取り消し',
    free: '聞いています…',
    transcribing: '文字に変換中…',
  },
  listensIn: (language) => `音声入力の言語：${language}`,
  read: '読み上げる',
  stopReading: '読み上げを停止',
  checkSound: '音が出ないときは、音量と消音モードをご確認ください。',
  allow: '許可',
  notices: {
    denied: '音声で質問するには、設定でマイクと音声認識を許可してください。',
    deniedInBrowser: '音声で質問するには、ブラウザのサイト設定でマイクを許可してください。',
    noMicrophone: 'マイクを使えません。接続されているか、ほかで使用中でないかご確認ください。',
    noRecogniser: 'この端末は、この言語の音声認識に対応していません。質問を入力してください。',
    notRecognised: '音声を認識できませんでした。接続を確かめるか、質問を入力してください。',
    needsConsent: '認識のため、音声がAppleやGoogleなど、端末やブラウザの提供元に送信されることがあります。',
    silence: '聞き取れませんでした。マイクに近づいてお話しください。',
    noVoice: 'この端末にはその言語の音声がないため、回答は文字のみです。',
    notSpoken: '回答を読み上げられませんでした。',
  },
  spokenReplies: '音声で回答',
  spokenRepliesHint: '音声で質問したときに回答を読み上げます',
  onlineRecognition: 'オンライン音声認識',
};
