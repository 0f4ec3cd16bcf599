import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: '设置',
  units: '单位',
  measures: { units: '温度', windUnit: '风速', clock: '时间' },
  language: '语言',
  deviceLanguage: '跟随系统',
  credits: '数据来源',
  creditTopics: { forecasts: '天气预报', air: '空气质量和花粉', places: '地名', symbols: '天气图标' },
  creditsNote: '本应用对这些数据进行了换算、取整和汇总。预警和摄像头的来源标注在各自的显示位置。',
};
