import type { PlaceWords } from '../../assistant/lexicon';
import { placeNicknames } from './place-names';
import { OF_OR_IN } from './spellings';

export const placeWords: PlaceWords = {
  placeCues: `<(में|मे|mein|mei), <(शहर|ज़िले|गांव) (में|का|के), <के (पास|आसपास|आस पास)?,
    <(का|के|की|के लिए|का क्या|जाना|जाने|जा)?, <(me|mai|main|m|ka|ke|ki|ke liye|ka kya|jana|jaana|ja|jaa)?,
    <${OF_OR_IN} (weather|forecast|temperature|rain|humidity)?`,
  placeForms: '',
  placeNicknames,
  countries: ['IN'],
  here: `यहां, यहा, यहीं, इधर, घर, स्थानीय, आस(| )पास,
    (मेरे|हमारे|अपने|इस) (शहर|इलाके|क्षेत्र|गांव|एरिया|स्थान|यहां|आसपास|आस पास), (मेरी|हमारी|इस) (जगह|लोकेशन),
    गृह(| )नगर, yah(a|an|aan|in), yha, idhar, ghar, (mere|hamare|apne) (sh(e|a)h(a|e)r|area|ga(o|on|nv)|ilake),
    meri (city|location)`,
  spots: `(पूल|क्लब|पार्क|ऑफ़िस|दफ़्तर|स्कूल|कॉलेज|मैदान|स्टेडियम|खेत|बाग|मंदिर|मस्जिद|गुरुद्वारे|बाज़ार|मंडी|मॉल|दुकान),
    (स्टेशन|एयरपोर्ट|अस्पताल|हाईवे|घाट|जिम|साइट|फ़ैक्ट्री|शहर में),
    (pool|club|park|office|school|college|ground|stadium|khet|mandir|masjid|market|bazaar|mall|dukan|station),
    (airport|hospital|highway|gym|site|campus|hostel|coaching),
    (कचहरी|कोर्ट|तहसील|थाने|चौराहे|अड्डे|यूनिवर्सिटी|लाइब्रेरी|आश्रम|दरगाह|चर्च|गोदाम|कारखाने|भट्ठे|खलिहान),
    (मोहल्ले|कॉलोनी|सोसाइटी|गली|नहर|तालाब|जंगल|ननिहाल|हाट|क्लिनिक|फ़ार्म),
    (kach(e|a)hri|court|tehsil|library|university|society|colony|mohalle|factory|farm|clinic|mandi|bazar|daftar)`,
  ordinaryEndings: `ेगा, ेगी, ेंगे, ूंगा, ूंगी, एगा, एगी, ऊं, ूं, ने, ते, ियों, ों, ओं, ियां, ega, egi, enge, unga,
    ungi, iye, iyo, ing`,
};
