import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: '날씨',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  retry: '다시 시도',
  undo: '실행 취소',
  loading: '불러오는 중',
  openSettings: '설정 열기',
  cannotShow: '표시할 수 없습니다',
  failures: {
    offline: '연결되어 있지 않습니다. 네트워크를 확인하세요.',
    timeout: '서비스 응답 시간이 초과되었습니다.',
    unavailable: '지금은 서비스를 이용할 수 없습니다.',
    busy: '요청이 많습니다. 잠시 후 다시 시도하세요.',
    refused: '처리하지 못했습니다. 다시 시도하세요.',
  },
};
