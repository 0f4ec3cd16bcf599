import type { PlaceWords } from '../../assistant/lexicon';
import { placeNicknames } from './place-names';

export const placeWords: PlaceWords = {
  placeCues: `<(में|मे|mein|mei), <(शहर|ज़िले|गांव) (में|का|के), <के (पास|आसपास|आस पास)?, <(का|के|की|के लिए|का क्या|जाना|जाने|जा)?,
    <(me|mai|main|m|ka|ke|ki|ke liye|ka kya|jana|jaana|ja|jaa)?`,
  placeForms: '',
  placeNicknames,
  countries: ['IN'],
  here: `यहां, यहा, यहीं, इधर, घर, स्थानीय, आस(| )पास, (मेरे|हमारे|अपने|इस) (शहर|इलाके|क्षेत्र|गांव|एरिया|स्थान|यहां|आसपास|आस पास), (मेरी|हमारी|इस) (जगह|लोकेशन), गृह(| )नगर,
    yah(a|an|aan|in), yha, idhar, ghar, (mere|hamare|apne) (sh(e|a)h(a|e)r|area|ga(o|on|nv)|ilake), meri (city|location)`,
  spots: '',
  ordinaryEndings: '',
};
