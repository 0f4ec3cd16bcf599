import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: '天気',
  location:
    '現在地の予報と最寄りのライブカメラを表示するために使います。位置情報が個人と結び付けられることはありません。',
  microphone: '音声で天気を質問するためにマイクを使います。',
  speechRecognition: '話した質問を文字にするために音声認識を使います。',
};
