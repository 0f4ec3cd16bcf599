import type { AccountPhrases } from '../../en/interface/account';

export const account: AccountPhrases = {
  title: '계정',
  signIn: '로그인',
  signedIn: '로그인되었습니다',
  signOut: '로그아웃',
  signedOut: '로그아웃되었습니다',
  bounced: '이 주소로 보낸 메일이 반송되었습니다',
  notSynced: '서버에 연결되면 변경 사항이 동기화됩니다.',

  invitation: {
    title: '어느 기기에서나 내 날씨',
    message: '지역, 설정, 날씨 요약을 동기화하고 요약을 이메일로도 받아 보세요. 비밀번호는 필요 없습니다.',
  },
  confirmIdentity: { title: '본인 확인', message: '변경하려면 한 번 더 로그인하세요.' },
  continueWithPasskey: '패스키로 계속하기',
  email: '이메일 주소',
  sendCode: '이메일로 코드 받기',
  checkMail: '이메일을 확인하세요',
  codeSentTo: (email) => `${email} 주소로 코드를 보냈습니다. 10분 동안 유효합니다.`,
  code: '6자리 코드',
  resend: '새 코드 받기',
  resendIn: (countdown) => `${countdown} 후 새 코드 받기`,
  otherWay: '다른 주소 또는 패스키 사용',
  unavailable: '로그인할 수 없습니다. 다시 시도하세요',
  tryAgainAt: (time) => `시도 횟수가 너무 많습니다. ${time}에 다시 시도하세요.`,

  passkeys: '패스키',
  passkey: '패스키',
  passkeyOffer: {
    title: '다음부터는 코드 없이',
    message: '패스키가 있으면 얼굴, 지문 또는 화면 잠금으로 로그인할 수 있습니다.',
  },
  addPasskey: '패스키 추가',
  notNow: '나중에',
  passkeyAdded: '패스키를 추가했습니다',
  addedOn: (date, year, time) => `${year}년 ${date} ${time}에 추가됨`,
  remove: '삭제',
  removeNamed: (provider) => `${provider} 삭제`,
  removeQuestion: '이 패스키로는 더 이상 로그인할 수 없게 됩니다.',
  passkeyRemoved: '패스키를 삭제했습니다. 이 패스키를 사용한 기기는 로그인 상태로 유지됩니다.',
  signOutOthers: '다른 기기에서 로그아웃',
  othersSignedOut: '다른 기기에서 로그아웃되었습니다',

  deleteAccount: '계정 삭제',
  cannotBeUndone: '되돌릴 수 없습니다',
  whatIsDeleted: (email) => `${email} 계정이 패스키, 관심 지역, 설정, 날씨 요약과 함께 즉시 삭제됩니다.`,
  typeToConfirm: (word) => `확인하려면 ${word} 입력`,
  deleted: '계정이 삭제되었습니다',

  problems: {
    badAddress: 'name@example.com 형식으로 입력하세요.',
    addressRefused: '이 주소로는 메일을 보낼 수 없습니다. 철자를 확인하세요.',
    wrongCode: '코드가 맞지 않습니다. 다시 입력하세요.',
    codeLocked: '다섯 번 잘못 입력하여 코드가 잠겼습니다. 새 코드를 받으세요.',
    codeExpired: '코드가 만료되었습니다. 새 코드를 받으세요.',
    noPasskey: '사용할 수 있는 패스키가 없습니다. 이메일 코드로 로그인하세요.',
    otherAccount: '다른 계정의 패스키입니다.',
    passkeyFailed: '이 기기에서 패스키가 작동하지 않습니다. 이메일 코드로 로그인할 수 있습니다.',
    passkeyExists: '이 기기에는 이미 이 계정의 패스키가 있습니다.',
    tooManyPasskeys: '패스키를 하나 삭제한 후 추가하세요.',
    lastMethod: '유일한 로그인 방법이므로 삭제할 수 없습니다.',
  },

  privacy: '개인정보 보호',
  privacyTopics: {
    tracking: { title: '추적 없음', text: '광고, 이용 분석, 진단 정보 수집이 없으며 계정도 필요 없습니다.' },
    location: {
      title: '내 위치',
      text: '기기에서 전송되기 전에 약 1km 단위로 반올림되며, 사용자와 연결되지 않습니다.',
    },
    questions: {
      title: '내 질문',
      text: '답변에만 쓰고 글이나 녹음은 보관하지 않습니다. 말로 한 질문은 기기의 음성 인식 서비스에 전달될 수 있습니다.',
    },
    summaries: {
      title: '매일 날씨 요약',
      text: '요약을 보내기 위해 지역, 시간, 언어, 단위와 이 기기의 알림 주소를 보관합니다.',
    },
    account: {
      title: '내 계정',
      text: '이메일 주소, 패스키, 설정, 관심 지역, 날씨 요약이 저장됩니다. 계정을 삭제하면 즉시 지워집니다.',
    },
  },
};
