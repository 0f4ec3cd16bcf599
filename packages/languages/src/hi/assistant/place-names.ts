import type { Words } from '../../assistant/lexicon';

export const placeNicknames: Words = `dilli>delhi`;
