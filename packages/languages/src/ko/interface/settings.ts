import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: '설정',
  units: '단위',
  measures: { units: '기온', windUnit: '풍속', clock: '시간' },
  language: '언어',
  deviceLanguage: '기기 설정과 같게',
  credits: '데이터 출처',
  creditTopics: { forecasts: '일기예보', air: '대기질 및 꽃가루', places: '지명', symbols: '날씨 아이콘' },
  creditsNote: '앱은 이 데이터를 환산, 반올림, 요약하여 보여 줍니다. 특보와 웹캠의 출처는 각 화면에 표시됩니다.',
};
