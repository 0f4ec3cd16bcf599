import type { Words } from '../../assistant/lexicon';

const TOWNS = `garmisch>garmisch-partenkirchen, (muc|minga)>münchen, kölle>köln, (ddorf|d dorf)>düsseldorf,
  (stuggi|schtuttgart)>stuttgart, nbg>nürnberg, bln>berlin, (gladbach|mgladbach)>mönchengladbach, züri>zürich,
  (spo|st peter ording)>sankt peter-ording, timmendorf>timmendorfer strand, rothenburg>rothenburg ob der tauber,
  (villingen|schwenningen)>villingen-schwenningen,
  (wannsee|müggelsee|tempelhofer feld|prenzlberg|alexanderplatz)>berlin, (alster|st pauli|reeperbahn)>hamburg,
  (schwabing|englischen garten|isar)>münchen, maschsee>hannover, schalke>gelsenkirchen, (prater|donauinsel)>wien,
  in gießen>gießen, baden baden>baden-baden, in zug>zug, europa(| )park>rust, phantasialand>brühl, heide(| )park>soltau,
  legoland>günzburg, neuschwanstein>>füssen`;

/** Each goes by a town at or in it. */
const LANDSCAPES = `(ffm|mainhattan)>frankfurt am main, hh>hamburg, nrw>düsseldorf, (ruhrgebiet|ruhrpott)>essen,
  rheinland>köln, meck pomm>schwerin, bawü>stuttgart, sylt>westerland, rügen>bergen auf rügen, usedom>heringsdorf,
  föhr>wyk auf föhr, darß>>zingst, ostfriesland>aurich, nordfriesland>husum, emsland>meppen, münsterland>münster,
  lüneburger heide>soltau, steinhuder meer>>wunstorf, harz>braunlage, sauerland>winterberg,
  eifel>daun, nürburgring>>adenau, mosel>cochem, spreewald>lübbenau, müritz>>waren, sächsische(|n) schweiz>bad schandau,
  erzgebirge>annaberg-buchholz, thüringer wald>suhl, franken>nürnberg, schwarzwald>freudenstadt,
  schwäbische(|n) alb>albstadt, bayerische(n|r) wald>zwiesel, allgäu>kempten, bodensee>>konstanz,
  chiemsee>>prien am chiemsee, starnberger see>>starnberg, ammersee>>herrsching am ammersee, königssee>>berchtesgaden,
  wörthersee>>klagenfurt, neusiedler see>>neusiedl am see, salzkammergut>bad ischl, zillertal>mayrhofen, ötztal>sölden,
  zürichsee>>zürich, vierwaldstättersee>>luzern, genfersee>>lausanne, berner oberland>interlaken,
  eibsee>>garmisch-partenkirchen, weserbergland>hameln, teutoburger wald>>detmold, taunus>>bad homburg,
  rhön>gersfeld,
  odenwald>michelstadt, westerwald>montabaur, vogtland>plauen, lausitz>cottbus, uckermark>prenzlau, breisgau>freiburg,
  chiemgau>traunstein, niederrhein>wesel, alte(n|s) land>stade, wachau>krems an der donau, amrum>>wyk auf föhr`;

const ABROAD = `(malle|mallorca)>palma, holland>niederlande, teneriffa>santa cruz de tenerife,
  (kanaren|gran canaria)>las palmas de gran canaria, fuerte(|ventura)>puerto del rosario, lanzarote>arrecife,
  kreta>heraklion, südtirol>bozen, toskana>florenz, gardasee>>riva del garda, comer see>>como, lago maggiore>>locarno,
  elsass>straßburg, algarve>faro, istrien>pula, bali>denpasar, (plattensee|balaton)>>siófok`;

const TOO_WIDE = `(küste|die berge|den bergen|alpen|ostsee|nordsee|dolomiten|mittelmeer|adria|karibik)>,
  (europa|asien|afrika|skandinavien)>, (nord|süd|ost|west|mittel)deutschland>, (der elbe|der donau|der weser)>`;

/** The towns at their feet have quite other weather. */
const SUMMITS = `(zugspitze|brocken|wasserkuppe|watzmann|nebelhorn|großglockner|dachstein|matterhorn|jungfraujoch)>,
  (säntis|rigi|pilatus|titlis)>, (am|dem) (feldberg|fichtelberg|wendelstein|arber)>`;

export const placeNicknames: Words = `${TOWNS}, ${LANDSCAPES}, ${ABROAD}, ${TOO_WIDE}, ${SUMMITS},
  (postleitzahl|plz)>`;
