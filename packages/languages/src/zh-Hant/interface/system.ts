import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: '天氣',
  location: '你的位置會用來取得天氣預報和最近的即時影像，絕不會與你的身分連結。',
  microphone: '麥克風可讓你用語音詢問天氣。',
  speechRecognition: '語音辨識會將你說出的問題轉成文字。',
};
