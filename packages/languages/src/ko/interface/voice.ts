import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: '음성으로 질문',
  askHint: '말을 멈추거나 다시 누를 때까지 듣습니다.',
  status: {
    starting: '준비 중…',
    held: '밀어서 취소',
    leaving: '손을 떼면 취소',
    free: '듣는 중…',
    transcribing: '받아쓰는 중…',
  },
  listensIn: (language) => `음성 언어: ${language}`,
  read: '소리 내어 읽기',
  stopReading: '읽기 중지',
  checkSound: '소리가 나지 않으면 음량과 무음 모드를 확인하세요.',
  allow: '허용',
  notices: {
    denied: '음성으로 질문하려면 설정에서 마이크와 음성 인식을 허용하세요.',
    deniedInBrowser: '음성으로 질문하려면 브라우저의 사이트 설정에서 마이크를 허용하세요.',
    noMicrophone: '마이크를 사용할 수 없습니다. 연결되어 있는지, 다른 앱이 쓰고 있지 않은지 확인하세요.',
    noRecogniser: '이 기기는 이 언어의 음성을 인식하지 못합니다. 질문을 입력해 주세요.',
    notRecognised: '음성을 인식하지 못했습니다. 연결을 확인하거나 질문을 입력하세요.',
    needsConsent: '인식을 위해 음성이 Apple, Google 등 기기나 브라우저 제조사로 전송될 수 있습니다.',
    silence: '말소리를 듣지 못했습니다. 마이크에 더 가까이 대고 말해 보세요.',
    noVoice: '이 기기에 해당 언어의 음성이 없어 답변을 글로만 표시합니다.',
    notSpoken: '답변을 소리 내어 읽지 못했습니다.',
  },
  spokenReplies: '음성 답변',
  spokenRepliesHint: '음성으로 질문하면 답변을 읽어 줍니다',
  onlineRecognition: '온라인 음성 인식',
};
