import type { Examples } from '../../assistant/language';

export const examples: Examples = {
  '明天會下雨嗎？': 'rain Tue',
};
