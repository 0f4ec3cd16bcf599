import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: '空氣品質',
  scales: { european: '歐洲指標', us: '美國指標' },
  pollen: '未來24小時花粉',
  missing: '目前無法取得空氣品質。',
};
