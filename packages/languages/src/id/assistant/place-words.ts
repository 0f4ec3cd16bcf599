import type { PlaceWords } from '../../assistant/lexicon';
import { placeNicknames } from './place-names';

export const placeWords: PlaceWords = {
  countries: ['ID'],
  placeCues: `di, d?, dan di, di (kota|daerah|wilayah|kabupaten|kecamatan|desa|sekitar|kawasan|pulau), di-?, ke?,
    untuk?, utk?, buat?, dekat?, kota?, daerah?, wilayah?, kabupaten, kab, (|bagaimana |gimana )cuaca?, suhu?,
    (kalau|kalo|klo)?, (bagaimana|gimana) dengan?`,
  placeForms: '-nya>, -kah>',
  placeNicknames,
  here: `(|di|di )sini, di(| )rumah, lokal, setempat,
    (daerah|kota|lokasi|tempat|wilayah|area|sekitar|dekat)(ku| saya| aku| gue| kami| kita| ini| asal),
    di (daerah|kota|wilayah|sekitar)(ku| saya| aku| gue| kami| kita| ini| asal), (kene|dieu|didieu|dsini|d sini)`,
  spots: `kantor, sekolah(|an), kampus, pasar, taman, lapangan, stadion, gor, masjid, mus(|h)ola, gereja, pura, mal(|l),
    bandara, pelabuhan, dermaga, tol, sawah, ladang, kebun, tambak, empang, kolam, kolam renang, pabrik, proyek, gudang,
    bengkel, alun alun, alun2, pusat kota, pinggiran, pesisir, pegunungan, perbukitan, bukit, curug, air terjun, waduk,
    kampung, komplek(|s), perumahan, kos(|t|an), kontrakan, rumah sakit, rs, puskesmas, pesantren, vil(|l)a, klub,
    lokasi, dataran tinggi, kebun teh, sungai, danau, stasiun, terminal, toko, warung, kafe, gunung, laut, desa,
    halaman, teras, ketinggian, atap, loteng, balkon, parkiran, jalanan, jalur, hutan, lereng, kaki gunung, pedalaman,
    perairan, muara, teluk, tambang, kandang, makam, kuburan, asrama, pangkalan, lapak, naik gunung`,
  ordinaryEndings: 'nya, kan, kah, lah, ku, mu',
};
