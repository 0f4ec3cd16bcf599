import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: '알림',
  off: '꺼짐',
  kinds: { today: '오늘 날씨 요약', tomorrow: '내일 날씨 요약' },
  kindHints: { today: '그날 하루의 날씨', tomorrow: '다음 날의 날씨' },
  time: '시간',
  days: '요일',
  preview: '미리보기',
  noPreview: '지금은 미리 볼 수 없습니다.',
  next: (weekday, time, zone) => `다음 알림: ${weekday} ${time} (${zone})`,
  sendNow: '지금 받아 보기',
  sent: '요약을 보냈습니다',
  sentTooOften: '한 시간에 보낼 수 있는 횟수를 넘었습니다. 나중에 다시 시도하세요.',

  sendBy: '받는 방법',
  channels: { push: '푸시', email: '이메일', both: '둘 다' },
  signInForEmail: '로그인하고 이메일로 받기',
  emailNotServed: '이 서버는 이메일을 보내지 않습니다.',
  bounced: '이메일 수신이 꺼졌습니다',
  bouncedReason: '등록된 주소로 보낸 메일이 반송되었습니다.',
  resumeEmail: '다시 켜기',

  pushHere: '이 기기로 푸시 알림을 받습니다',
  noPushHere: '이 기기로는 푸시 알림이 오지 않습니다',
  pushObstacles: {
    unasked: '먼저 알림을 허용해야 합니다.',
    denied: '기기 설정에서 알림이 차단되어 있습니다.',
    unsupported: '이 브라우저는 푸시 알림을 지원하지 않습니다. iPhone에서는 먼저 앱을 홈 화면에 추가하세요.',
    notServed: '이 서버는 이런 종류의 기기에 푸시 알림을 보내지 않습니다.',
    noToken: '푸시 서비스에 연결하지 못했습니다.',
    noGoogle: '푸시 알림에 필요한 Google Play 서비스에 연결하지 못했습니다.',
  },
  offerPush: '이 기기에서도 매일 날씨 요약을 받으시겠습니까?',
  allow: '알림 허용',
  useEmail: '이메일로 받기',

  place: '지역',
  placeClock: '시간은 이 지역의 현지 시간입니다.',
  language: '요약 언어',

  save: '저장',
  saved: '저장했습니다',
  savedHere: '저장했습니다. 앱이 연결되면 적용됩니다.',
  leftOff: '이 기기에서 푸시 알림을 쓸 수 없어 요약이 꺼진 상태로 유지됩니다.',
  unsaved: '변경 사항이 저장되지 않았습니다.',
  discard: '저장 안 함',

  travel: {
    title: '여행 중이신가요?',
    question: (town, here) => `지금은 ${town} 날씨 요약을 받고 있습니다. ${here} 날씨로 바꾸시겠습니까?`,
    move: '변경',
    pause: '일시 중지',
    keep: '유지',
    paused: '일시 중지했습니다. 설정에서 다시 켤 수 있습니다.',
  },
};
