import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: '空气质量',
  scales: { european: '欧洲标准', us: '美国标准' },
  pollen: '未来24小时花粉',
  missing: '暂时无法获取空气质量。',
};
