import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: '天气',
  location: '你的位置用于获取天气预报和最近的实景摄像头，不会与你的身份关联。',
  microphone: '麦克风用于通过语音询问天气。',
  speechRecognition: '语音识别用于将你说出的问题转成文字。',
};
