import type { Examples } from '../../assistant/language';

export const examples: Examples = {
  'Какая погода?': 'weather now',
};
