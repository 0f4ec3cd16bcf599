import type { OtherWords } from '../../assistant/lexicon';
import { FALLS } from './weather-words';

/** Folding makes ı and i, and ü and u, the same letter, so two spellings cover a suffix's four. */
const NOUN_SUFFIXES = `-(ler|lar|i|u|e|a|yi|yu|ye|ya|si|su|in|un|nin|nun|ni|nu|ne|na|nde|nda|nden|ndan|den|dan|ten|tan|de|da|te|ta|ki|le|la|yle|yla),
  -(m|im|um|miz|muz|imiz|umuz|yim|yum|yiz|yuz|iz|uz|sin|sun|siniz|sunuz|siz|suz|dir|dur|tir|tur|mi|mu|sa|se|ysa|yse|ken|yken)`;
const VERB_SUFFIXES = `-(acak|ecek|yacak|yecek|acağ|eceğ|yacağ|yeceğ|cak|cek|ıyor|uyor|yor|malı|meli|abilir|ebilir|yabilir|yebilir|mak|mek|ma|me|maz|mez),
  -(ayım|eyim|yayım|yeyim|alım|elim|ır|ur|arken|erken|ınca|ince|ıp|up|dığ|duğ|tığ)`;

export const otherWords: OtherWords = {
  scripts: ['latin'],
  letters: 'çğıöşüâ',
  placeCues:
    '-(de|da|te|ta)?, -(deki|daki|teki|taki)?, <için?, <hava(| )durumu?, <(ilinde|ilçesinde|şehrinde|köyünde|kasabasında|beldesinde), <(civarında|yakınlarında|tarafında)?, peki?',
  placeForms: `-(nde|nda|ndeki|ndaki|ye|ya|e|a|nin|nun|in|un|den|dan|ten|tan|yi|yu|i|u|yle|yla|le|la|ne|na)>, -(de|da|te|ta)(yim|yiz|yken)>, -(be|bin)>p, -(ğe|ğa)>k`,
  placeNicknames: `antep>gaziantep, urfa>sanliurfa, maraş>kahramanmaras, afyon>afyonkarahisar, ist>istanbul, sakarya>adapazari, kocaeli>izmit, bali>denpasar, mayorka>palma, kapadokya>nevsehir, (abd|amerika)>united states,
    (anadolu|toroslar|alpler|balkanlar|avrupa|asya|afrika|iskandinavya|antarktika)>,
    karadeniz>samsun, akdeniz>antalya, ege>izmir, marmara bölgesi>istanbul, trakya>edirne, iç anadolu>ankara,
    doğu anadolu>erzurum, güneydoğu anadolu>diyarbakir, doğu karadeniz>trabzon, çukurova>adana`,
  countries: ['TR'],
  how: 'nasıl',
  here: `bura(|sı|da|lar), burda, evde, yerel, (bulunduğum|olduğum|yaşadığım)(|uz) (yer|şehir|konum|bölge)*, konumum, şehrim(|iz)(|de|deki), bölgem(|iz)(|de|deki), ülkem(|de), memleket(|im)(|te|de), (|bu )civarda, etrafta, şehir merkez*, mahallem, yakınım, yakınlarım, çevrem, bu (bölge|şehir|konum|civar)*, bizim (bura|ora)*`,
  courtesies: {
    greeting:
      'merhaba(|lar), mrb, selam(|lar), slm, selamün aleyküm, günaydın, iyi (günler|akşamlar), hey, nasılsın(|ız), naber, ne haber',
    thanks: `teşekkür(|ler| ederim), tşk(|ler), sağ(| )ol(|un|asın), eyvallah, mersi,
      (eline|ellerine|ağzına) sağlık, yardımın için (sağ ol|teşekkürler)`,
    farewell: 'görüşürüz, görüşmek üzere, hoşça(| )kal(|ın), güle güle, bay bay, iyi geceler, kendine iyi bak',
    agreement: 'evet, hayır, tamam(|dır), tmm, peki, olur, anladım, harika, süper, güzel, iyi, pekâlâ, boş(| )ver',
    complaint: 'yanlış, yanılıyorsun, yanıldın, yalan*, saçma*, aptal*, salak*, işe yaramaz*',
    source:
      'kayna(k|ğ)*, (veri|bilgi|tahmin)(ler|leri|yi|i|) nere(den|nin), nereden (biliyorsun|alıyorsun), güvenilir, güvenebilir*, ne kadar (doğru|isabetli|güvenilir), güncellendi',
    help: 'yardım(| et), ne(|ler) yapabilirsin, ne(|ler) sorabilirim, (|sen )kimsin, nesin, adın ne, nasıl çalışıyor*, hangi dil*, ne işe yar*',
  },
  offTopic: `çal, çal(ar|sana|abilir|ma|maya|an|ıyor|sın), oynat*, dinle*, şarkı*, türkü*, müzi(k|ğ)*, albüm*, parça(|yı|sını)?, radyo*, podcast*, kita(p|b)*?, film*, dizi*, sinema*?, şiir, masal*, fıkra*, şaka, espri*, oyun*?, rock, caz, rap, bölüm*?,
    alarm, uyandır*, zamanlayıcı*, hatırlat*, anımsat*, takvim*, ajanda*, toplantı*?, randevu*?, etkinli*?, program?, planla?, planım*?, liste?, not(|u|lar)?, bildirim*,
    ekle*, sil?, sil(er|ebilir|in), kaldır, kaldır(ır|abilir|ın), temizle?, oluştur*, iptal?, kaydet*, ayarla*, kur?, kurul*?, değiştir*?, yap?, aç?, kapat?, dünya*?, (|sıra)dağ(|ı|ları) (hangi|neler)*, en yüksek (|sıra)dağ*, mağaza*?, dükkân*?, yıl(| )dönüm*, buluş*?, (şu anki|şimdiki|yerel|güncel) saat, tahmin (et|edemezsin), meşhur?, başlat*, durdur*, kıs?, azalt*, art(|t)ır*, yükselt*, söndür*, ses(|i|ini|li|siz|size),
    ışı(k|ğ)*?, lamba*, parlaklı*, ren(k|gi)*?, priz*, süpürge*, termostat*, klima*?, kombi*?, kalorifer*?, ısıtıcı*?, vantilatör*?, fırın*, buzdolab*, çamaşır makine*, (oda|salon|mutfa|banyo)*?, evin (sıcaklığı|ısısı)*, içeri(|si|de)?, akıllı?,
    e(| )posta*, e(| )mail, mail, mesaj*, sms, gönder*, yolla, yaz?, yanıtla?, cevapla?, ara?, tweet*, tvit*, twit, paylaş*, şikâyet*, kişi*?, rehber*?, telefon?, numara*?, adres*?, müşteri*,
    sipariş*, satın?, alışveriş*?, paket*?, teslimat*, fiyat*, kaç (para|lira|tl), hisse(|si|leri|ler|lerin|sinin), borsa*, döviz*, dolar*, euro, avro, lira*, altın fiyat*, enflasyon*, ekonomi*, faiz*, satış*, banka*?, hesa(p|b)*?, havale*, kâr (payı|marjı|oranı|zarar),
    bilet*, rezervasyon*, ayırt*, tren*?, uçuş*?, uçak?, taksi(yi|ye), taksi (çağır|bul|iste|durağ)*, otobüs*?, trafi(k|ğ)*?, yol tarifi, otel*?, restoran*?, lokanta*?, hava(| )yol*, hava (kuvvet|temizle|yastı|filtre|fritöz|savunma)*, oyun hava*,
    haber*?, manşet*, gündem*, maç (tahmin|sonuc|özet)*, kazan(dı|ır|acak)?, eyalet*?, insanlar*?, zorunlu*?, gezegen*, volkan*?, okyanus*?, skor*, iddaa, burç*, burcu*, seçim*, cumhurbaşkan*, başkent*?, nüfus*, kim(|dir|in)?, nere(de|si|dedir)?, uzak*?, kaç yaşında,
    tarif*, pişir*, piş(er|meli), haşla*, kızart*, kayna(r|ma|t), kahve*?, çay?, pizza*, çorba*, tavu(k|ğ)*, kek, yemek?, dondurma?, kalori*, sıcak (çikolata|su), soğuk (algınlığı|savaş),
    (vücut|oda|işlemci|motor) (sıcaklığı|ısısı), ateş*?, tansiyon*, lastik*?, kardan adam, karı(m|sı|cığım)*?, küresel ısınma*, iklim değişik*, güneş (sistem|panel|enerji|tutul)*, bulut (depolama|bilişim), beyin fırtınası, (mars|venüs)(ta|te),
    saat kaç, saat (dilim|fark)*, ayın kaçı*, günlerden ne, tarih(|i|ini)?, saati(|ni)?, tatil mi, çevir*?, tanım*, anlamı*?, kelime*, nasıl (yazılır|yapılır), hesapla*, çarpı, artı?, neler oluyor?, oku?, bahset?,
    donut*, ekspres*,
    seans*, roman(|ı|ına|ını), puan*, ertele, kaza?, sıcaklığı … (çıkar|indir|düşür),
    (ingiliz|alman|fransız)(ce|ca)?`,
  filler: `${NOUN_SUFFIXES}, ${VERB_SUFFIXES}, ${FALLS},
    ben, bana, benim, biz, sen, sana, sence, siz, sizce, o, ona, onu, onun, ondan, onlar, bu, bun(u|a|un|dan|lar), şu, şun(u|a|lar), ora(|sı|da), orda, kendi, şey, bi, bir, hiç, her, hep, tüm, bütün, bazı, başka, diğer, aynı, herhangi,
    mı(yım|yız|sın|dır), mu(yum|yuz|sun|dur), ne, neler, nedir, nasıl, nası, hangi, hangisi, kaç, kaça, nereden, acaba, ki, ama, fakat, eğer, çünkü, yani, ise, diye, bile, sadece, yine, gene, tekrar, hâlâ, artık, henüz, zaten, belki, galiba, herhalde, gerçekten, kesin, cidden, böyle, öyle,
    çok, az, biraz, pek, epey, bayağı, aşırı, oldukça, tam, yaklaşık, genel, genelde, hemen, erken, geç, ilk, için, gibi, göre, kadar, ile, hakkında, ilgili, dair, olarak, karşı, doğru, beri, boyu, sırasında, zaman, vakit, vakti, süre, günü, günkü, saatleri, saatlerinde, başı, sonu, ortası,
    lütfen, ltf, rica, zahmet, hadi, haydi, bakalım, bakayım, abi, abla, kanka, dostum, hocam, kardeşim, yahu, be, asistan, inşallah, umarım,
    söyle*, göster*, anlat*, öğren*, bildir, belirt*, açıkla*, araştır*, kontrol, merak, ist(iyor|er|edi|emiyor)*, bil, bak, bakar, ver, bul, sor, et, ed, eder, de(r|rsin|mek), diyor, düşün*, öner*, tavsiye, endişe*, hazırlan*,
    var, yok, değil, ol, olacak, olcak, olucak, olur, olan, olası*, ihtimal*, (ihtimali|olasılığı|oranı|şansı) ne kadar, şans*, risk*, tehlike*, bekle*, bekliyor*, öngör*, görün*, gözük*, gör, göster, devam, sür, sürer, kal, değiş(ecek|ir|ti|iyor|iklik), geçecek, işaret*,
    git, gid, gider, gel, çık, çıkar, gir(mek|meye|sem|sek|ecek), bin(mek|meye|sem), dön(üş|erken)*, düş, düşer, in(ecek|er), yüksel*, ulaş*, yap(mak|maya|sak|sam|alım|ayım|acağ|acak|ıyor|malı), oyna(mak|maya|sak), uçur*, as(mak|ayım|sam|malı), yak(mak|alım|sak), izle(mek|yebilir), kuru(r|tmak), tut, yakalan*, planlı*,
    gerek*, lazım, ihtiya(ç|c)*, şart, zorunda*, al, tak, taşı, getir*, götür*, kullan*, bırak*, koy(malı|ayım|sam), yanı(ma|mda|mıza|na), üstüme, üzerime,
    durum, rapor, bilgi*, veri, detay*, ayrıntı*, özet*, güncelle*, koşul*, seviye*, düzey*, oran(|ı|da), değer, indeks*, endeks*, hız, yön, şiddet*, kuvvet, kuvvetli, güç, güçlü, ölçe(k|ğ)*, cinsinden, uygulama*, ortalama*, normal*, son durum,
    yüksek, düşük, hafif, yoğun, sert, kalın, ince, uzun, kısa, kötü, berbat, hoş, müthiş, açık, kapalı, parçalı, aralıklı, yer yer, kışlık, yazlık, yün, spor, krem, su(|da), fazladan,
    şehir, şehr, kent(|e|te), il, ilçe, köy, bölge, semt, mahalle, ülke, merkez(|i|de|inde), yer, konum, lokasyon, çevre, etraf, civar, taraf, yakın, ev, iş, işyeri, ofis, okul, kampüs, market(|e|te), çarşı, park, bahçe, balkon, teras, sokak, cadde, yol, yolculu(k|ğ), seyahat, gezi, tatil,
    deniz, sahil, kıyı, göl(|e|de), dağ, yayla, orman, tarla, havuz, stat, havaalanı, havalimanı, ip, düğün, parti, maç, yemeğ, kulü(p|b), fikir, tür, duy(ar|acak), seç(meli|eyim), tercih, geri kalan, dikkat, uyar, sürpriz, konser, doğum günü, araba, araç, çiçek, bitki, çim, kuzey, güney, doğu, batı, çocu(k|ğ), bebe(k|ğ), köpe(k|ğ), aile, arkadaş*,
    -(madan|meden) önce, kapat(malı|ayım|sam), düşür*, şişli(|de), şelale*, selda, anne*, eser, döndür*, dön(me|üm|er|dü|eceğ)*, geri dön, kara(|da), kare, karın, karne*, karma*, karar, havalı, sistem*, dondur*, dönem*, dolum, montaj*, selin, selim, selma,
    verildi, km, taktır*, küre(mek|mem|meli), gün boyu(|nca), metrekare, fide, tutar, çimen, uçuyor, ne âlemde,
    kaldırım(|lar), sök, çözül*, eri(r|yecek|di), çakıyor, oğl(an|um), kız(ım|ıma), evladım, yaptı, bilemedim, yıkadım, -(ıcam|ıcaz|icem|icez),
    okula, (eve|başa|sola|sağa) dön`,
};
