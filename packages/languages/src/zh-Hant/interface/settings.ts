import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: '設定',
  units: '單位',
  measures: { units: '溫度', windUnit: '風速', clock: '時間' },
  language: '語言',
  deviceLanguage: '與裝置相同',
  credits: '資料來源',
  creditTopics: { forecasts: '天氣預報', air: '空氣品質與花粉', places: '地名', symbols: '天氣圖示' },
  creditsNote: '這些資料經過 App 換算、四捨五入與彙整。警特報和即時影像的來源標示在各自的畫面上。',
};
