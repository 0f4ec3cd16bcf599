import type { PlaceWords } from '../../assistant/lexicon';

export const placeWords: PlaceWords = {
  placeCues: `di, d?, dan di, di (kota|daerah|wilayah|kabupaten|kecamatan|desa|sekitar|kawasan|pulau), di-?, ke?, untuk?, utk?, buat?, dekat?, kota?, daerah?, wilayah?, kabupaten, kab,
    (|bagaimana |gimana )cuaca?, suhu?, (kalau|kalo|klo)?, (bagaimana|gimana) dengan?`,
  placeForms: '-nya>, -kah>',
  placeNicknames: `(jkt|dki|dki jakarta|jabodetabek|jaksel|jakbar|jaktim|jakut|jakpus)>jakarta, (jogja|yogya|jogjakarta|yogja|diy)>yogyakarta, solo>surakarta, bdg>bandung, sby>surabaya,
    smg>semarang, (tangsel|bsd|bsd city)>south tangerang, (jabar|jawa barat)>bandung, jateng>semarang, jatim>surabaya, bali>denpasar, sumut>medan, sumbar>padang, sumsel>palembang,
    sulsel>makassar, sulut>manado, kaltim>samarinda, kalbar>pontianak, kalsel>banjarmasin, (ntb|nusa tenggara barat|lombok)>mataram, (ntt|nusa tenggara timur)>kupang,
    (jawa|sumatra|sumatera|kalimantan|sulawesi|bromo|dieng|rinjani|semeru|eropa|asia|afrika)>,
    jawa tengah>semarang, jawa timur>surabaya, kalteng>palangkaraya, kepri>tanjung pinang, sulteng>palu, sultra>kendari, (babel|bangka|bangka belitung)>pangkalpinang, madura>bangkalan,
    (mks|makasar)>makassar, plg>palembang, mlg>malang, bgr>bogor, bks>bekasi, (cengkareng|kemang|menteng|senayan|monas|ancol|kelapa gading|tebet|cibubur)>jakarta, malioboro>yogyakarta, borobudur>magelang,
    (pematang siantar|siantar)>pematangsiantar, bukit tinggi>bukittinggi, tasik>tasikmalaya, pwt>purwokerto`,
  here: `(|di|di )sini, di(| )rumah, lokal, setempat, (daerah|kota|lokasi|tempat|wilayah|area|sekitar|dekat)(ku| saya| aku| gue| kami| kita| ini| asal),
    di (daerah|kota|wilayah|sekitar)(ku| saya| aku| gue| kami| kita| ini| asal)`,
  spots: `kantor, sekolah(|an), kampus, pasar, taman, lapangan, stadion, gor, masjid, mus(|h)ola, gereja, pura,
    mal(|l), bandara, pelabuhan, dermaga, tol, sawah, ladang, kebun, tambak, empang, kolam, kolam renang, pabrik,
    proyek, gudang, bengkel, alun alun, alun2, pusat kota, pinggiran, pesisir, pegunungan, perbukitan, bukit, curug,
    air terjun, waduk, kampung, komplek(|s), perumahan, kos(|t|an), kontrakan, rumah sakit, rs, puskesmas, pesantren,
    vil(|l)a, klub, lokasi, dataran tinggi, kebun teh`,
  ordinaryEndings: 'nya, kan, kah, lah, ku, mu',
};
