import type { AdviceWords } from '../../assistant/lexicon';

/** "Can we …?" is an ending of the verb, so these are both an activity and `asks.suitable`. */
export const CAN = '(abilir|ebilir|yebilir|yabilir|ulur|ılır|nür|nır)';
/** "Shall I wash it?" and "will it dry?" likewise. */
export const SHALL_WASH = 'yıka(|t)(sam|sak|ayım|yayım|alım|yalım|malı)';
export const WILL_DRY = 'kuru(r|yacak|maz), as(ayım|sam|alım|sak)';
export const WHEN_TO_WALK = '(ne zaman|kaçta) (gezdir|yürü)(sem|sek|eyim|yeyim|meli)';
export const STARS_VISIBLE = 'yıldızlar(|ı) (görün|gözük|gör)(ür|ecek|ebilir)';
const SHALL = '(sam|sem|sak|sek|ayım|eyim|alım|elim)';
/** "Shall we …?" asks for advice just as "can we …?" does. */
export const SHALL_DO = `(yap|git|gid|çık|bin|gir|yak)${SHALL}, (biç|dik|ek|dök|at|kur|ser)${SHALL},
  (koş|yüz|gez|uçur|otur|açıl|sil)${SHALL}`;
export const CAN_WORK =
  '(dik|ek|dök|at|kur|ser|sil|çalış)(abilir|ebilir|ılır|ulur), boya(nır|yabilir|sam|sak|yayım|yalım)';
export const WHEN_TO_GO = '(ne zaman|kaçta|saat kaçta) dışarı çık(|ar)(sam|sak|ayım|alım|malı)';
export const TABLES_OUT = '(masaları|masalarını|sandalyeleri) … (at|çıkar|koy|kur)(alım|sak|ayım|sam)';
export const DAY_TO_GO = 'hangi gün (gitsem|gitsek|gideyim|gidelim|çıksam|çıksak|çıkalım|yapsak|yapalım|yapayım)';

export const adviceWords: AdviceWords = {
  gear: {
    umbrella: 'şemsiye, şemşiye, şemsye, şemsiyesiz',
    raincoat: 'yağmurlu(k|ğu|ğa), yağmur (ceket|mont|tulum)*, su geçirmez?, kapüşon*?, panço?',
    boots: `yağmur (çizme|bot)*, galoş?, lastik çizme, bot?, çizme?, ayakkabı?, (spor|bez|süet|yazlık) ayakkabı?,
      postal?, süet?, babet?, topuklu?, sneaker?, konvers?`,
    coat: `mont?, ceket?, palto?, kaban?, kaza(k|ğ)?, hırka?, polar?, sweat*?, pardösü?, trençkot?, rüzgârlık,
      (kalın|sıkı) giyin*, kalın (bir şey|bişey|giysi|kıyafet)*?, yele(k|ğ)?, parka giy*?, şişme mont, kot ceket,
      deri ceket, süveter?, svit*?, hoodie?, tulum?, manto?, üst(üme|üne|ümüze) (bir şey|bişey|bişi|bi şey)*?,
      (kalın|sıkı) giydir*, kat kat giy*, kalın mı giy*, takım elbise?`,
    gloves: `eldiven?, bere?, atkı?, kaşkol?, içlik?, termal?, kar (bot|ayakkabı)*, boyunluk?, külotlu çorap?,
      kalın çorap?, kışlıklar*?, yün çorap?`,
    shorts: `şort?, sandalet?, tişört?, t(| )shirt?, kısa kol(|lu)?, terlik?, etek?, elbise?, askılı?, ete(ği|kle)?,
      atlet?, kapri?, (ince|yazlık|hafif) giy*, yazlıklar*?, parmak arası?, tşört?, mayo?, bikini?`,
    clothes: `giy(|in)(meli|mem|mek|eyim|sem|sek|sin|elim|ebilir|ilir|ecek|eceğ|er)*?, giydir*?, giysi?, kıyafet?,
      pantolon?, ayakkabı?, uzun kol(|lu)?, eşofman?, (valize|bavula) ne?, kombin?, gömle(k|ğ)?, kot?, tayt?,
      üst baş?, yanı(ma|mıza) ne(|ler) al*?, (valiz|bavul)?, kılık?, giy(|in)(iyim|im|cem|icem|mesi|sinler)?,
      (peki|ya) (çocuğa|bebeğe)?, (ne|nasıl) giy(|in|dir)(sem|sek|eyim|elim|meli|ilir|sin), (ne|nasıl) giy*,
      üst(üme|ümüze|üne) ne al*?, üzerime ne al*?`,
    sunscreen: `güneş (krem|koruyucu|losyon|yağı)*, spf, güneşte yan*, güneş yanığı, şapka?, krem sür*?,
      koruyucu (krem|sür)*, (|kaç )faktör?, yanar mıyım?, güneşten korun*`,
    sunglasses: 'güneş gözlü*, gözlük (al|tak|gerek|lazım)*?',
    watering: `sula(ma|malı|mam|yayım|sam|mak|yalım)*?, (bahçeyi|çimleri|çiçekleri|bitkileri) sula*?,
      sula(sak|nır|rım|yacağ|mayı|dım)*?, su ver(eyim|sem|meli|elim)?`,
    windows: `pencere?, camları (aç|kapa)*?, pencere(yi|leri) (aç|kapa)*?, havalandır(ayım|sam|malı|abilir)?,
      cam(ı|lar|ları|) açık?, havalandır(mak|ma|alım)?`,
    windscreen: 'ön cam?, (araba|arabanın|aracın) cam*?, cam(|ı|ları) kazı*?, cam(|lar) (buz|don)*, silecek*?',
  },
  activities: {
    outdoors: `dışarı(|ya) çık(mak|maya|sam|ayım|alım), dışarıda (otur|oyna|vakit)*, açık hava*, hayvanat bahçesi,
      gezmek, gezmeye, fotoğraf çekimi, ${WHEN_TO_GO}, ${DAY_TO_GO}, park(a|ta), oyun park*, lunapark,
      (balkonda|bahçede|terasta|dışarıda|dışarda) (kahvaltı|yemek|çay|oturmak|düğün|nişan|parti), kır düğünü,
      dış çekim, şenli(k|ğ), panayır, kermes, gez(me|elim|sek|ilir|ebilir|eceğ*), dolaş(mak|maya|sak|ılır),
      hava al(mak|maya), dışarı(|ya) çık(ılır|abilir|sak), otur(ulur|abilir), mesire, çık(sak|alım) (mı|olur mu),
      yamaç paraşütü, balon tur*, balonlar, bahçede doğum günü, gezmelik,
      açık hava (konser|sinema|tiyatro|düğün|festival|etkinli)*, masaları dışarı (at|çıkar|koy|kur)*, balon,
      ${TABLES_OUT}, salınca(k|ğ),
      (tekne|boğaz|vapur) turu`,
    walking: `yürüyüş, yürü(mek|meye|sem|yerek), yürü${CAN}, köpe(ği|ğimi|k) gezdir*, ${WHEN_TO_WALK}, gezinti,
      yürü(sek|yelim|yeyim|yeceğ*|cem|yüşe), yayan?, yaya, (bebek arabası|puset), gezdir*, tur at*, yürüş, köpeği`,
    running: `koşu, koş(mak|maya|sam|ayım), koş${CAN}, maraton, koş(sak|alım|acağ*|cam|ucam|uya), yarı maraton,
      jogging, tempolu`,
    cycling: 'bisiklet, pedal, scooter, bisklet, bisiklet sür(mek|meye|üşü), skuter',
    motorbike: 'moto(|r)siklet, motor, motorla, motor sür(mek|meye), mobilet, atv, motorcu, moto kurye, motokurye',
    hiking: `(doğa|dağ) yürüyüşü, trekking, tırman*, dağa, dağcılı(k|ğ), zirve, yaylaya, ormana, kanyon, mantar topla*,
      hiking, treking, patika, likya yolu`,
    sport: `(futbol|tenis|golf|basketbol|voleybol), halı saha(| maçı), top oyna*, maç yap*, spor yap*, antrenman,
      halısaha, idman, yoga, pilates, padel, kort, ata bin*, binicilik, beden (dersi|eğitimi), spora, top koştur*,
      spor yap(ılır|abilir), paten, kaykay`,
    picnic: 'pikni(k|ğ)',
    barbecue: 'mangal, barbekü, ızgara, ateş yak*, semaver, sucuk ekmek, mangal keyfi',
    camping: 'kamp, çadır, karavan, kampa, çadır kur(mak|maya)',
    beach: 'plaj, kumsal, güneşlen*, sahile, bronzlaş*, şezlong, deniz keyfi',
    swimming: `yüzme(|k), yüz${CAN}, denize, yüz(meye|sem|sek|elim), havuza gir(mek|sem|sek|ilir|ebilir), dalış,
      çimmek`,
    sailing: 'yelken, yelkenli, yat(|la) (gezi|tur|çık)*, seyir, yelken aç*',
    watersports: `tekne, kano, kürek, kayık, sandal, sup, denize açıl*, vapur, feribot, deniz otobüsü, ido, budo,
      bot(la| turu), rafting, jet ski`,
    surfing: '(|rüzgâr |uçurtma )sörf, (wind|kite)surf, kite, sörf*, kiteboard*',
    fishing: 'balık (tut|av)*, balığa, olta, balık, balıkçı*, ağ at*, palamut, lüfer, istavrit, sazan',
    skiing: 'kaya(k|ğa), snowboard, kızak, kayma(k|ya), pist',
    kite: 'uçurtma',
    drone: 'dron(|e)',
    stargazing: `yıldızlar, yıldız gözlem*, (meteor|göktaşı) yağmuru, teleskop, samanyolu, ${STARS_VISIBLE},
      yıldız (izle|kay|seyret|fotoğraf)*, gözlem, perseid*, yıldız çek*`,
    driving: `(araba|araç) (kullan|sür)*, arabayla, sürüş, uzun yol, otoban, otoyol, direksiyon,
      (tır|kamyon|araç)(la|ıyla), şoför*, yola çık(ılır|abilir)`,
    gardening: `bahçe iş*, bahçede çalış*, çim(|leri) biç(me|mek|sem|eyim), biç(ebilir|ilir), fidan, fide,
      fide dik(mek|meye|imi), dik(mek|meye|im|sem|sek|eyim|elim|ilir|ebilir|eceğ*),
      ek(sem|sek|eyim|elim|ilir|ebilir|eceğ*), ekin, tohum, çapa*, buda(ma|mak|sam|nır|yacağ*), hasa(t|d),
      (zeytin|fındık|kiraz|çay|çilek) topla*, tarla(|yı) sür*, gübre*, biç(mek|meye|sem|sek|eyim|elim|eceğ*),
      çatı(|da|ya), inşaat, şantiye, (dışarıda|dışarda|tarlada) çalış*, taşın(ma|mak|acağ*|ıyor*|sak), nakliye,
      cam(|ları) sil*, tezgâh, sergi aç*, cam(|ları) … sil(eyim|sem|inir|ebilir), kovan, arıcılı(k|ğ), meraya, otlat*,
      tarlaya gir(ilir|ebilir|mek|sek), (mısır|buğday|fasulye|patates|tohum|çim) ek(mek|meye|imi|eceğ*),
      çatı (tamir|onarım|aktar|tadilat)*, oluk temizli*, baca temizli*, odun kes*, anten tak*`,
    painting: `boya, boya(ma|mak|nır|sam|sak|yayım|yalım|yabilir|yacağ*|tacağ*|cam), badana, dış cephe, beton, şap,
      sıva, çimento, harç, vernik*, mantolama, izolasyon, asfalt dök*, ot biç*, saman, balya, yonca,
      (salça|tarhana|biber|kayısı) (kurut|ser)*, sıvası`,
    spraying: 'ilaçla*, ilaç (at|sık|ver)*, zirai ilaç, ot ilacı, ilaç (at|sık)(ılır|abilir|sam|ayım)',
    laundry: `çamaşır, kurutabilir, ${WILL_DRY}, çamaşr, halı(|yı|ları) (yıka|ser|as)*, çarşaf, nevresim,
      kurut(mak|ma|sam), yün yıka*`,
    carWash: `(araba|arabayı|arabamı|aracı|aracımı|oto) yıka(ma|mak|tmak), yıka(nır|yabilir|tabilir), ${SHALL_WASH},
      (araba|arabayı|arabamı|aracı) yıka(|t)(maya|acağ*|yacağ*|cam), yıkamaya`,
  },
};
