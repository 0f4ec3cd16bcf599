import type { Words } from '../../assistant/lexicon';

const TOWNS = `(jkt|dki|dki jakarta|jabodetabek|jaksel|jakbar|jaktim|jakut|jakpus)>jakarta,
  (jogja|yogya|jogjakarta|yogja|diy)>yogyakarta, solo>surakarta, bdg>bandung, sby>surabaya, smg>semarang,
  (tangsel|bsd|bsd city)>south tangerang, (jabar|jawa barat)>bandung, jateng>semarang, jatim>surabaya, bali>denpasar,
  sumut>medan, sumbar>padang, sumsel>palembang, sulsel>makassar, sulut>manado, kaltim>samarinda, kalbar>pontianak,
  kalsel>banjarmasin, (ntb|nusa tenggara barat|lombok)>mataram, (ntt|nusa tenggara timur)>kupang, jawa tengah>semarang,
  jawa timur>surabaya, kalteng>palangkaraya, kepri>tanjung pinang, sulteng>palu, sultra>kendari,
  (babel|bangka|bangka belitung)>pangkalpinang, madura>bangkalan, (mks|makasar)>makassar, plg>palembang, mlg>malang,
  bgr>bogor, bks>bekasi, (cengkareng|kemang|menteng|senayan|monas|ancol|kelapa gading|tebet|cibubur)>jakarta,
  malioboro>yogyakarta, (pematang siantar|siantar)>pematangsiantar, bukit tinggi>bukittinggi, tasik>tasikmalaya,
  pwt>purwokerto,
  (dago|braga|pasteur|buah batu|antapani|gedebage|cibiru|ujung berung|gasibu|gedung sate|dipatiukur)>bandung,
  cihampelas>bandung, (sudirman|thamrin|scbd|gbk|pik|blok m|tmii|ragunan|kota tua)>jakarta,
  (soetta|soekarno hatta)>tangerang, bintaro>south tangerang, bpn>balikpapan, pku>pekanbaru, bjm>banjarmasin, mdn>medan,
  dps>denpasar, crb>cirebon, (suroboyo|sbya)>surabaya, (jogya|djogja|jgj)>yogyakarta, (mekkah|mekah|makkah)>mecca,
  madinah>medina, (pelabuhan ratu|palabuhanratu)>pelabuhanratu, gunung(| )kidul>wonosari, kulon(| )progo>wates,
  (|tana )toraja>rantepao, belitung>tanjung pandan, bintan>tanjung pinang, minahasa>tondano, sumba>waingapu,
  nias>gunungsitoli, flores>ende, (pasar minggu|tanah abang|pasar senen)>jakarta, lubuk linggau>lubuklinggau,
  raja ampat>waisai, (dpk|dpok)>depok, (tng|tgr)>tangerang, smi>sukabumi, krw>karawang, smd>samarinda, ptk>pontianak,
  (bndung|bandoeng)>bandung, (jkarta|jakrta)>jakarta, (kbb|bandung barat)>padalarang, sanur>denpasar`;

const NEAR_A_TOWN = `borobudur>>magelang, prambanan>>klaten, parangtritis>>bantul, (|danau )toba>>parapat,
  jatinangor>>cileunyi, ciater>>lembang, mandalika>>praya, kepulauan seribu>>jakarta, (|pelabuhan )bakauheni>>kalianda,
  (|pelabuhan )merak>>serang, bandungan>>ambarawa, (|pulau )komodo>>labuan bajo, (ikn|ibu kota nusantara)>>penajam,
  cipularang>>purwakarta, cipali>>subang, anyer>>serang, sentul>>bogor, puncak bogor>>cisarua,
  (nusa dua|uluwatu)>>jimbaran, (seminyak|canggu)>>kuta, cikole>>lembang, ciwidey>>soreang, cibodas>>cipanas,
  kaliurang>>sleman, (dayeuhkolot|dayeuh kolot|baleendah|bojongsoang)>>bandung`;

const MOUNT = '(|gunung |naik )';

/** The towns at their feet are too much warmer to speak for them. */
const HEIGHTS = `${MOUNT}(bromo|semeru|rinjani|merapi|merbabu|papandayan|pangrango|ciremai|cikuray|sindoro|lawu|ijen)>,
  ${MOUNT}(tangkuban perahu|galunggung|arjuno|welirang|kelud|sinabung|sibayak|burangrang|manglayang)>,
  gunung (gede|salak|slamet|sumbing|prau|agung|batur|kerinci|guntur|raung|andong|puntang|tambora)>,
  gede pangrango>, kawah (putih|ijen)>, (dieng|ranca upas|guci|tawangmangu)>, (|telaga )sarangan>`;

export const placeNicknames: Words = `${TOWNS}, ${NEAR_A_TOWN}, ${HEIGHTS},
  (jawa|sumatra|sumatera|kalimantan|sulawesi|eropa|asia|afrika)>,
  kode pos>`;
