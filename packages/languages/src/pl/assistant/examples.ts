import type { Examples } from '../../assistant/language';

export const examples: Examples = {
  'Jaka jest pogoda?': 'weather now',
};
