import type { AdviceWords } from '../../assistant/lexicon';

/** "Can we …?" is an ending of the verb, so these are both an activity and `asks.suitable`. */
export const CAN = '(abilir|ebilir|yebilir|yabilir|ulur|ılır|nür|nır)';
/** "Shall I wash it?" and "will it dry?" likewise. */
export const SHALL_WASH = 'yıka(|t)(sam|sak|ayım|yayım|alım|yalım|malı)';
export const WILL_DRY = 'kuru(r|yacak|maz), as(ayım|sam|alım|sak)';
export const WHEN_TO_WALK = '(ne zaman|kaçta) (gezdir|yürü)(sem|sek|eyim|yeyim|meli)';
export const STARS_VISIBLE = 'yıldızlar(|ı) (görün|gözük|gör)(ür|ecek|ebilir)';

export const adviceWords: AdviceWords = {
  gear: {
    umbrella: 'şemsiye, şemşiye',
    raincoat: 'yağmurlu(k|ğu|ğa), yağmur (çizme|bot|ceket|mont)*, su geçirmez?, galoş?, lastik çizme',
    boots: '',
    coat: `mont?, ceket?, palto?, kaban?, kaza(k|ğ)?, hırka?, polar?, sweat*?, pardösü?, trençkot?, rüzgârlık,
      (kalın|sıkı) giyin*, kalın (bir şey|bişey|giysi|kıyafet)*?`,
    gloves: 'eldiven?, şapka?, bere?, atkı?, kaşkol?, bot?, çizme?, içlik?, termal?, kar (bot|ayakkabı)*',
    shorts: 'şort?, sandalet?, tişört?, t(| )shirt?, kısa kol(|lu)?, terlik?, etek?, elbise?',
    clothes: `giy(|in)(meli|mem|mek|eyim|sem|sek|sin|elim|ebilir|ilir|ecek|eceğ|er)*?, giydir*?, giysi?, kıyafet?,
      pantolon?, ayakkabı?, uzun kol(|lu)?, eşofman?, (valize|bavula) ne?`,
    sunscreen: 'güneş (krem|koruyucu|losyon|yağı)*, spf, güneşte yan*, güneş yanığı',
    sunglasses: 'güneş gözlü*',
    watering: 'sula(ma|malı|mam|yayım|sam|mak|yalım)*?, (bahçeyi|çimleri|çiçekleri|bitkileri) sula*?',
    windows: 'pencere?, camları (aç|kapa)*?, pencere(yi|leri) (aç|kapa)*?, havalandır(ayım|sam|malı|abilir)?',
    windscreen: 'ön cam?, (araba|arabanın|aracın) cam*?, cam(|ı|ları) kazı*?',
  },
  activities: {
    outdoors: `dışarı(|ya) çık(mak|maya|sam|ayım|alım), dışarıda (otur|oyna|vakit)*, açık hava*, hayvanat bahçesi,
      gezmek, gezmeye, fotoğraf çekimi`,
    walking: `yürüyüş, yürü(mek|meye|sem|yerek), yürü${CAN}, köpe(ği|ğimi|k) gezdir*, ${WHEN_TO_WALK}, gezinti`,
    running: `koşu, koş(mak|maya|sam|ayım), koş${CAN}, maraton`,
    cycling: 'bisiklet, pedal, scooter, paten',
    motorbike: 'moto(|r)siklet, motor',
    hiking: '(doğa|dağ) yürüyüşü, trekking, tırman*, dağa',
    sport: '(futbol|tenis|golf|basketbol|voleybol), halı saha(| maçı), top oyna*, maç yap*, spor yap*, antrenman',
    picnic: 'pikni(k|ğ)',
    barbecue: 'mangal, barbekü',
    camping: 'kamp, çadır',
    beach: 'plaj, kumsal, güneşlen*, sahile',
    swimming: `yüzme(|k), yüz${CAN}, denize`,
    sailing: 'yelken, yelkenli',
    watersports: 'tekne, kano, kürek, kayık, sandal, sup, denize açıl*',
    surfing: '(|rüzgâr |uçurtma )sörf, (wind|kite)surf',
    fishing: 'balık (tut|av)*, balığa, olta',
    skiing: 'kaya(k|ğa), snowboard, kızak',
    kite: 'uçurtma',
    drone: 'dron(|e)',
    stargazing: `yıldızlar, yıldız gözlem*, (meteor|göktaşı) yağmuru, teleskop, samanyolu, ${STARS_VISIBLE}`,
    driving: '(araba|araç) (kullan|sür)*, arabayla, sürüş, yola',
    gardening: 'bahçe iş*, bahçede çalış*, çim(|leri) biç(me|mek|sem|eyim), biç(ebilir|ilir), fidan, boya yap*',
    painting: '',
    spraying: '',
    laundry: `çamaşır, kurutabilir, ${WILL_DRY}`,
    carWash: `(araba|arabayı|arabamı|aracı|aracımı|oto) yıka(ma|mak|tmak), yıka(nır|yabilir|tabilir), ${SHALL_WASH}`,
  },
};
