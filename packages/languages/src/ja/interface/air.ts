import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: '空気質',
  scales: { european: '欧州基準', us: '米国基準' },
  pollen: '今後24時間の花粉',
  missing: '現在、空気質の情報を取得できません。',
};
