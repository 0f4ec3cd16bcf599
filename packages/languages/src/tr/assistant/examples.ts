import type { Examples } from '../../assistant/language';

export const examples: Examples = {
  'Hava nasıl?': 'weather now',
};
