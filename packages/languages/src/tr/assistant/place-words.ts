import type { PlaceWords } from '../../assistant/lexicon';

export const placeWords: PlaceWords = {
  placeCues: `-(de|da|te|ta)?, -(deki|daki|teki|taki)?, <için?, <hava(| )durumu?,
    <(ilinde|ilçesinde|şehrinde|köyünde|kasabasında|beldesinde), <(civarında|yakınlarında|tarafında)?, peki?`,
  placeForms: `-(nde|nda|ndeki|ndaki|ye|ya|e|a|nin|nun|in|un|den|dan|ten|tan|yi|yu|i|u|yle|yla|le|la|ne|na)>,
    -(de|da|te|ta)(yim|yiz|yken)>, -(be|bin)>p, -(ğe|ğa)>k`,
  placeNicknames: `antep>gaziantep, urfa>sanliurfa, maraş>kahramanmaras, afyon>afyonkarahisar, ist>istanbul,
    sakarya>adapazari, kocaeli>izmit, bali>denpasar, mayorka>palma, kapadokya>nevsehir, (abd|amerika)>united states,
    (anadolu|toroslar|alpler|balkanlar|avrupa|asya|afrika|iskandinavya|antarktika)>, karadeniz>samsun, akdeniz>antalya,
    ege>izmir, marmara bölgesi>istanbul, trakya>edirne, iç anadolu>ankara, doğu anadolu>erzurum,
    güneydoğu anadolu>diyarbakir, doğu karadeniz>trabzon, çukurova>adana`,
  countries: ['TR'],
  here: `bura(|sı|da|lar), burda, evde, yerel, (bulunduğum|olduğum|yaşadığım)(|uz) (yer|şehir|konum|bölge)*, konumum,
    şehrim(|iz)(|de|deki), bölgem(|iz)(|de|deki), ülkem(|de), memleket(|im)(|te|de), (|bu )civarda, etrafta,
    şehir merkez*, mahallem, yakınım, yakınlarım, çevrem, bu (bölge|şehir|konum|civar)*, bizim (bura|ora)*`,
  spots: '',
  ordinaryEndings: '',
};
