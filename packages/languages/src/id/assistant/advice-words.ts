import type { AdviceWords } from '../../assistant/lexicon';

const PLAY = '(|main |bermain |maen )';
const NEED = '(perlu|butuh|membutuhkan|memerlukan|bawa|membawa|pakai|pake|memakai|mengenakan|menggunakan)';
const CLOTHING = '(baju|pakaian|cucian|kasur|sprei|seprai|selimut|sepatu|karpet|padi|gabah|jagung|ikan|kerupuk)';

export const adviceWords: AdviceWords = {
  gear: {
    umbrella: 'payung, payungan, berpayung',
    raincoat:
      '(jas|mantel|jaket|sepatu|bot|perlengkapan|pakaian) (hujan|ujan), ponco, mantol, anti air?, (|sepatu )(bot|boot|boots)?',
    coat: `jaket?, mantel?, swe(|a)ter?, hoodie?, kardigan?, (baju|pakaian) (hangat|tebal),
      ${NEED} (jaket|mantel|sweter|sweater|switer|jas), switer?, rompi?, parka?`,
    gloves: `sarung tangan?, syal?, kupluk?, topi?, sepatu (|bot )salju, (pakaian|baju|sepatu|bot) musim dingin,
      ${NEED} (syal|sarung tangan|kupluk|topi), ka(u|o)s kaki (wol|tebal|hangat), selendang?, penutup telinga?`,
    shorts: `celana pendek?, sandal?, sendal?, ka(u|o)s?, lengan pendek?, gaun?, ${NEED} (celana pendek|sandal|sendal), rok?`,
    clothes: `baju?, pakaian?, berpakaian?, outfit?, kostum?, celana?, lengan panjang?, kenakan?, (pakai|pake|memakai) apa?, (saya |aku |ku)(pakai|kenakan)?,
      kemeja?, busana?, jeans?, jins?`,
    sunscreen: `tabir surya, sun(| )(screen|block)?, sanblok, (krim|losion|lotion) (|anti |pelindung )matahari, gosong?, terbakar matahari,
      (sunskrin|sanskrin|spf), pelindung (|sinar )matahari`,
    sunglasses: `kaca(| )mata(| hitam)?, ${NEED} kaca(| )mata hitam`,
    watering: '(siram|menyiram|nyiram|disiram|menyirami)?',
    windows: 'jendela?',
    windscreen: 'kaca (mobil|depan)?',
  },
  activities: {
    outdoors: `keluar rumah, (main|bermain|makan|duduk|aktivitas|beraktivitas|kegiatan|acara) (di luar|diluar|outdoor|luar ruangan), nongkrong, (|ber)wisata, tamasya,
      ke taman, kebun binatang, hajatan, kondangan,
      (ke|di) taman (bermain|hiburan), car free day, cfd, ngabuburit, prewed(|ding)`,
    walking: '(|ber)jalan (jalan|kaki|santai), jalan2, jalan (pagi|sore|sehat)',
    running: '(|ber)lari, jog(|g)ing, maraton',
    cycling: '(|ber)sepeda, sepedaan, gowes',
    motorbike: '(|naik |sepeda )motor, motoran, touring, ngojek',
    hiking: 'mendaki, (|pen)daki(|an), naik gunung, muncak, hiking, trekking',
    sport: `${PLAY}(tenis|golf|bola|sepak bola|futsal|basket|voli|badminton|bulu tangkis|padel), (|ber)olah(| )raga, senam`,
    picnic: '(|ber)piknik',
    barbecue: 'barbe(ku|kyu), bbq, bakar (bakar|bakaran|sate|ikan|jagung)',
    camping: '(|ber)kemah, kemping, camping, tenda',
    beach: 'pantai, mantai, berjemur',
    swimming: '(|be)renang, kolam renang, snorkeling',
    sailing: 'berlayar, melaut, perahu layar',
    watersports: '(|ber)perahu, (|men)dayung, kano, arung jeram, naik kapal, menyeberang',
    surfing: '(|ber)selancar(| angin), surfing',
    fishing: '(|me)mancing',
    skiing: `${PLAY}ski`,
    kite: `${PLAY}(layangan|layang layang)`,
    drone: '(|menerbangkan |nerbangin |terbangin |main )drone',
    stargazing: '(lihat|melihat|liat|mengamati) bintang, hujan meteor, teleskop, bima sakti',
    driving: 'berkendara, mengemudi, (|me)nyetir, naik mobil, mudik',
    gardening: 'berkebun, (|me)nanam, (potong|memotong) rumput, (me|)ngecat, panen, ke (sawah|ladang|kebun)',
    laundry: `(jemur|menjemur|ngejemur|njemur)(| ${CLOTHING}), jemuran, cucian, (cuci|mencuci|nyuci|mengeringkan) ${CLOTHING}, nyuci`,
    carWash: '(cuci|mencuci|nyuci) (mobil|motor|kendaraan)',
  },
};
