import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: '設定',
  units: '単位',
  measures: { units: '気温', windUnit: '風速', clock: '時刻' },
  language: '言語',
  deviceLanguage: '端末の設定に合わせる',
  credits: 'データ提供元',
  creditTopics: { forecasts: '天気予報', air: '空気質と花粉', places: '地名', symbols: '天気マーク' },
  creditsNote:
    'アプリはこれらのデータを換算、端数処理、要約して表示します。警報とライブカメラの提供元は、それぞれの表示箇所に記載しています。',
};
