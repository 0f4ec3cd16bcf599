import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: '날씨',
  location: '현재 위치의 예보와 가장 가까운 웹캠을 찾는 데 위치를 사용합니다. 위치는 사용자와 연결되지 않습니다.',
  microphone: '음성으로 날씨를 물어볼 때 마이크를 사용합니다.',
  speechRecognition: '말로 한 질문을 글로 바꾸는 데 음성 인식을 사용합니다.',
};
