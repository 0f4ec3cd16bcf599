import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: '대기질',
  scales: { european: '유럽 기준', us: '미국 기준' },
  pollen: '향후 24시간 꽃가루',
  missing: '지금은 대기질 정보를 가져올 수 없습니다.',
};
