import type { WeatherWords } from '../../assistant/lexicon';

/** Said of rain, snow and hail alike. Alone it means rain. */
export const FALLS = 'yağ(acak|acağını|cak|ar|ıyor|ıyo|abilir|mayacak|mıyor|maz|ma|ması|maya|dı|mış)';
const WARMING = 'ısın(acak|ır|ıyor)';
const COOLING = 'soğu(yacak|r|yor), serinle(yecek|r)';
const CLEARING = 'hava (açacak|açar|açılacak), ne zaman (açacak|açar|açılacak)';
const BEST_DAY = 'en (iyi|güzel|uygun) gün';

/** "Can we …?" is an ending of the verb, so these are both an activity and `asks.suitable`. */
const CAN = '(abilir|ebilir|yebilir|yabilir|ulur|ılır|nür|nır)';
const CAN_DO = `(koş|yürü|yüz|kurut|yıka|yıkat|yap|gid|çık|bin|gir|oyna|as|sür|uçur|tut|gör|biç|otur|gez|ed|yak|açıl)${CAN}`;
/** "Shall I wash it?" and "will it dry?" likewise. */
const SHALL_WASH = 'yıka(|t)(sam|sak|ayım|yayım|alım|yalım|malı)';
const WILL_DRY = 'kuru(r|yacak|maz), as(ayım|sam|alım|sak)';
const WHEN_TO_WALK = '(ne zaman|kaçta) (gezdir|yürü)(sem|sek|eyim|yeyim|meli)';
const SUN_COMES_OUT = 'güneş ne zaman (açacak|açar|çıkacak|çıkar)';
/** Asked to learn whether frost is on its way. */
const WINTER_TYRES = '(kış|kar) lasti(ği|kleri)';
const STARS_VISIBLE = 'yıldızlar(|ı) (görün|gözük|gör)(ür|ecek|ebilir)';

export const weatherWords: WeatherWords = {
  topics: {
    weather: `hava, hava(| )durumu, hava (durum|tahmin|rapor|şart|koşul)*, hava(| durumu) haberleri, meteoroloji*, tahmin?, iklim?, (güzel|nasıl) olacak?, ${BEST_DAY}?,
      hva, daha güzel?`,
    temperature: 'sıcaklı(k|ğ)?, hava sıcaklı(ğı|kları), derece?, kaç derece?, ısı?, termometre?, dereceydi?',
    high: '(en yüksek|maksimum|azami) (|hava )sıcaklı(k|ğı), en yüksek kaç?, en yükseği?, en yüksek ve?, maksimum?, en (fazla|çok) kaç derece',
    low: '(en düşük|minimum|asgari) (|hava )sıcaklı(k|ğı), en düşük kaç?, en düşüğü?, en düşük ve?, minimum?, en az kaç derece, kaç dereceye (düş|in)*',
    feelsLike: 'hissedilen, hissedil*?, hissettir*?',
    hot: `sıcak?, sıcağ?, sıcak (mı|olacak), sıcaklar, ılık?, ılıman?, kavurucu?, terle(r|yecek)?, sıcak (|hava )dalgası, ${WARMING}?`,
    cold: `soğu(k|ğ)?, soğuk (mu|olacak), soğuklar, serin?, üşü(r|yecek|yeceğ|t|yor)*?, buz gibi?, dondurucu?, ${COOLING}`,
    rain: `yağmur, yağmurlu, yamur, yağış, yağışlı, ${FALLS}, sağanak, sağanağ, sağnak, çise*, ahmak ıslatan, ıslan*?, ıslak?`,
    dry: 'kuru?, kurak?, yağışsız, yağmursuz',
    snow: 'kar, karlı, kar yağış(ı|lı), tipi?, sulu (kar|sepken), karla karışık(| yağmur), kar fırtınası, lapa lapa, zincir?',
    thunder:
      'gök(| )gür(ültü|le)*, gök gürültülü (sağanak|fırtına|sağanak yağış), şimşek?, yıldırım?, dolu?, dolu (yağışı|ihtimali|riski)',
    storm: 'fırtına, fırtınalı',
    fog: 'sis, sisli, pus?, puslu',
    frost: `don?, don (olacak|olur|var|olayı|riski|tehlikesi|bekleniyor), zirai don, ayaz, kırağı, donma(| noktası)?, donacak?, sıfırın (altı|üstü|üzeri)*, eksi(ye|lere) (düş|in)*,
      ${WINTER_TYRES}?, ört(eyim|sem|meli|mem)?`,
    ice: 'buzlan*, buz?, buzlu?, gizli buz, kaygan?, buz tut*?, donan yağmur, yol (durumu|koşulları|şartları)?, gizli buzlanma',
    sun: `güneşli, güneş?, güneş (açacak|açar|çıkacak|çıkar|var|olacak), hava açık, açık (olacak|mı olacak)?, gök(| )yüzü?, bulutsuz,
      ${SUN_COMES_OUT}`,
    cloud: `bulutlu, bulut?, bulutluluk, hava kapalı, kapalı (olacak|mı olacak)?, kasvetli?, ${CLEARING}`,
    wind: 'rüzgâr, rüzgârlı, esinti, es(iyor|ecek)?, lodos, poyraz, karayel, meltem?, imbat',
    gusts: 'hamle?, rüzgâr hamle*, ani rüzgâr',
    calm: 'rüzgârsız, hava sakin, hava durgun',
    humidity: 'nem, nemli, nem oran*, rutubet?, bunaltıcı?, boğucu?, yapış yapış?',
    uv: 'ultraviyole, mor(| )ötesi, güneş (ışın|yak)*',
    sunrise: `gün(| )doğ(umu|uşu), güneş(|in) doğ*, doğ(acak|uyor|ar)?, şafak?, (hava|gün) (aydınlan|ağar)*, aydınlan(acak|ır|ıyor)?,
      ağar(acak|ır|ıyor)?, tan yeri`,
    sunset:
      'gün(| )bat(ımı|ışı), güneş(|in) bat*, bat(acak|ıyor|ar)?, hava karar*, karar(acak|ır|ıyor)?, alaca(| )karanlık?',
    daylight: '(gün|gündüz) (uzunluğu|süresi), gün ışığı?, gündüz kaç saat, kutup (gecesi|gündüzü)',
    air: 'hava(|nın) (kalite|kirlili)*, hava (temiz|kirli), kirlili(k|ğ)?, ozon?, partikül?, toz taşınımı',
    pollen: 'polen, alerji?, saman nezlesi',
    warnings: `uyarı?, (meteorolojik|meteoroloji|hava|hava durumu|fırtına|sel|kar|yağış|don) uyarı*, (sarı|turuncu|kırmızı) (kod|alarm|uyarı)*, kasırga?, hortum?, tayfun?, sel?, su baskını?, taşkın?,
      afad?, akom?`,
    beaufort: 'bofor, kuvvetinde?, şiddetinde rüzgâr',
    lacking: `basın(ç|cı)?, (hava|atmosfer) basıncı, barometre, gel(| )git?, radar?, (yağış|yağmur|hava) (radarı|haritası), uydu görüntüsü, çi(y|ğ) noktası, görüş mesafesi, dalga?, dalga (boyu|yüksekliği), deniz dalgalı,
      dolunay, ayın evre*, (deniz|deniz suyu|su|suyun) (sıcaklığı|kaç derece), kar (kalınlığı|derinliği), kuzey ışıkları, gök(| )kuşağı?, çığ?, (kum|toz) fırtınası, mevsim normal*`,
  },
  gear: {
    umbrella: 'şemsiye, şemşiye',
    raincoat: 'yağmurlu(k|ğu|ğa), yağmur (çizme|bot|ceket|mont)*, su geçirmez?, galoş?, lastik çizme',
    coat: `mont?, ceket?, palto?, kaban?, kaza(k|ğ)?, hırka?, polar?, sweat*?, pardösü?, trençkot?, rüzgârlık, (kalın|sıkı) giyin*,
      kalın (bir şey|bişey|giysi|kıyafet)*?`,
    gloves: 'eldiven?, şapka?, bere?, atkı?, kaşkol?, bot?, çizme?, içlik?, termal?, kar (bot|ayakkabı)*',
    shorts: 'şort?, sandalet?, tişört?, t(| )shirt?, kısa kol(|lu)?, terlik?, etek?, elbise?',
    clothes:
      'giy(|in)(meli|mem|mek|eyim|sem|sek|sin|elim|ebilir|ilir|ecek|eceğ|er)*?, giydir*?, giysi?, kıyafet?, pantolon?, ayakkabı?, uzun kol(|lu)?, eşofman?, (valize|bavula) ne?',
    sunscreen: 'güneş (krem|koruyucu|losyon|yağı)*, spf, güneşte yan*, güneş yanığı',
    sunglasses: 'güneş gözlü*',
    watering: 'sula(ma|malı|mam|yayım|sam|mak|yalım)*?, (bahçeyi|çimleri|çiçekleri|bitkileri) sula*?',
    windows: 'pencere?, camları (aç|kapa)*?, pencere(yi|leri) (aç|kapa)*?, havalandır(ayım|sam|malı|abilir)?',
    windscreen: 'ön cam?, (araba|arabanın|aracın) cam*?, cam(|ı|ları) kazı*?',
  },
  activities: {
    outdoors:
      'dışarı(|ya) çık(mak|maya|sam|ayım|alım), dışarıda (otur|oyna|vakit)*, açık hava*, hayvanat bahçesi, gezmek, gezmeye, fotoğraf çekimi',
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
    laundry: `çamaşır, kurutabilir, ${WILL_DRY}`,
    carWash: `(araba|arabayı|arabamı|aracı|aracımı|oto) yıka(ma|mak|tmak), yıka(nır|yabilir|tabilir), ${SHALL_WASH}`,
  },
  asks: {
    when: `ne(| )zaman, (|saat )kaçta, hangi saat*, saat kaç gibi, ne vakit, kaç saat sonra, ${SUN_COMES_OUT}`,
    whichDay: `hangi gün(|ü|ler|lerde), ${BEST_DAY}`,
    starts: `başla(r|yacak|yor), başlıyor, gel(iyor|ir), yaklaşıyor, bastır*, ${WINTER_TYRES}`,
    stops: `dur(acak|ur|cak), din(ecek|er), bit(ecek|er|iyor), kesil*, sona er*, hafifle*, dağıl*, kalk(acak|ar), ne kadar (sürecek|sürer|devam), ne zamana kadar, (|saat )kaça kadar, ${CLEARING}`,
    byHour: 'saatlik, saat saat, saat başı',
    above: '<(üstü|üzeri)(|ne|nde), <geç(ecek|er), <aş(acak|ar), <bul(acak|ur)',
    below: '<altı(na|nda)',
    minus: 'eksi, sıfırın altında',
    howMuch: 'ne kadar, miktar, kaç (mm|cm|milimetre|santim|santimetre), kaç (kilo|kg)',
    best: `en (iyi|güzel|uygun), ideal, ${BEST_DAY}, ${WHEN_TO_WALK}`,
    most: 'en, en (çok|fazla|kötü), sıcak (|hava )dalgası',
    least: 'en (az|hafif|kötü)',
    more: `daha, daha (iyi|güzel|fazla|çok|kötü), art(acak|ar), düzel(ecek|ir), ${WARMING}, ${COOLING}`,
    less: 'daha (az|hafif|düşük|kötü), azal(acak|ır)',
    than: 'kıyasla*, karşılaştır*, nazaran, oranla, fark, bugünden, bugüne göre',
    suitable: `uygun, doğru (gün|zaman), müsait, elverişli, iyi, güzel, güvenli, mümkün, olur mu, yeterli, yeterince, fazla, mantıklı, değer mi, ${CAN_DO},
      ${SHALL_WASH}, ${WILL_DRY}, ${STARS_VISIBLE}`,
    outside: 'dışar(ı|da|ıda|ısı|sı|daki)',
    why: 'neden, niye, niçin, nasıl yani, emin misin, sebebi',
    followUp: 'peki, peki ya, ya',
  },
  units: {
    metric: 'santigra(t|d), selsiyus',
    imperial: 'fahren(hayt|heit), fahrenayt, f derece',
    kmh: 'km (sa|s|saat), kilometre(| saat)',
    mph: 'mil',
    ms: 'm sn, metre (|bölü )saniye',
    kn: 'knot, deniz mili',
    millimetres: 'mm, cm, milimetre, santim(|etre)',
    inches: 'inç',
    degrees: 'derece, yüzde',
  },
};
