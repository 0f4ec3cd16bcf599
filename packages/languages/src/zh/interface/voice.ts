import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: '语音提问',
  askHint: '说完停顿或再按一次即可发送。',
  status: {
    starting: '请稍候…',
    held: '滑开取消',
    leaving: '松开取消',
    free: '正在听…',
    transcribing: '正在转成文字…',
  },
  listensIn: (language) => `语音输入语言：${language}`,
  read: '朗读',
  stopReading: '停止朗读',
  checkSound: '没有声音？请检查音量和静音模式。',
  allow: '允许',
  notices: {
    denied: '要用语音提问，请在设置中允许使用麦克风和语音识别。',
    deniedInBrowser: '要用语音提问，请在浏览器的网站设置中允许使用麦克风。',
    noMicrophone: '无法使用麦克风，请确认它已连接且未被占用。',
    noRecogniser: '此设备无法识别这种语言的语音，请输入问题。',
    notRecognised: '语音识别失败，请检查网络或输入问题。',
    needsConsent: '为了识别，你的语音可能会发送给此设备或浏览器的厂商，例如 Apple 或 Google。',
    silence: '没有听到说话声，请靠近麦克风再试。',
    noVoice: '此设备没有该语言的语音，回答仅以文字显示。',
    notSpoken: '无法朗读这条回答。',
  },
  spokenReplies: '语音回答',
  spokenRepliesHint: '用语音提问时朗读回答',
  onlineRecognition: '在线语音识别',
};
