import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: '語音提問',
  askHint: '會持續聆聽，直到你停頓或再按一次。',
  status: {
    starting: '請稍候…',
    held: '滑開即可取消',
    leaving: '放開即可取消',
    free: '聆聽中…',
    transcribing: '正在轉成文字…',
  },
  listensIn: (language) => `語音輸入語言：${language}`,
  read: '朗讀',
  stopReading: '停止朗讀',
  checkSound: '沒有聲音嗎？請檢查音量和靜音模式。',
  allow: '允許',
  notices: {
    denied: '若要用語音提問，請到設定中允許麥克風和語音辨識。',
    deniedInBrowser: '若要用語音提問，請到瀏覽器的網站設定中允許麥克風。',
    noMicrophone: '無法使用麥克風，請確認它已連接且未被占用。',
    noRecogniser: '這部裝置無法辨識這種語言的語音，請輸入問題。',
    notRecognised: '語音辨識失敗，請檢查連線或輸入問題。',
    needsConsent: '為了進行辨識，你的語音可能會傳送給這部裝置或瀏覽器的廠商，例如 Apple 或 Google。',
    silence: '沒有聽到說話聲，請靠近麥克風再試一次。',
    noVoice: '這部裝置沒有該語言的語音，因此只以文字回答。',
    notSpoken: '無法朗讀這則回答。',
  },
  spokenReplies: '語音回答',
  spokenRepliesHint: '用語音提問時朗讀回答',
  onlineRecognition: '線上語音辨識',
};
