import type { WeatherWords } from '../../assistant/lexicon';
import { SHALL_HIKE } from './advice-words';
import { SEASON_AHEAD } from './time-words';

/** Said of rain, snow and hail alike. Alone it means rain. */
export const FALLS = '(|po)pada(|ć|ł|ło|ła|ły|ją)';
const WARMER = 'cieplej, cieplejsz(y|a|e), goręcej, ociepl(i|a|enie|enia)';
const COLDER = 'zimniej, (zimniejsz|chłodniejsz)(y|a|e), chłodniej, ochłodz(i|enie|enia), oziębi';
const WARMEST = 'najcieplej*, najgoręcej, najgorętsz*';
const COLDEST = 'najzimniej*, najchłodniej*';
const CLEARING = 'przejaśni, rozpogodzi, wypogodzi, rozchmurzy';
const HEAT_WAVE = 'fal(a|ę|i) (upałów|gorąca|ciepła)';
const COLD_WAVE = 'fal(a|ę|i) (mrozów|zimna|chłodu), atak zimy';
const NO_RAIN = 'nie (pada|popada|będzie (padać|padało|deszczu))';
const DRY_DAY = `(któr(y|e|ego)|jaki(|e)) (dzień|dni|dnia) ${NO_RAIN}`;
/** Asked to learn whether frost is on its way. */
const WINTER_TYRES = '(opony (|na )zimowe|zimowe opony|zimówk(i|ach)|(z|wy)mieni(ć|ać) opony)';

export const weatherWords: WeatherWords = {
  topics: {
    weather: `pogod(a|ę|y|ą|zie|ka|kę), pogodow*, pogodynk*, niepogod*, prognoz(|a|ę|y|ie|ą|ach), meteo*, aur(a|ę|y)?,
      klimat*?, warunki?, warunki atmosferyczne, ładnie?, brzydko?, przyjemnie?, (ładny|przyjemny|piękny)?, ładniej?,
      najładniej*?, jak (będzie|jest|się zapowiada|zapowiada się)?, zapowiadają?, synopty*, ${SEASON_AHEAD}`,
    temperature: `temperatur*?, temperatur(a|ę|y)?, temperatur(a|ę|y) powietrza, temp?, stopni(|e|a|ach)?, ile stopni?,
      termometr*?, umiarkowanie?`,
    high: '(maksymaln|najwyższ)(a|ą|ej) temperatur(a|ę|y), temperatura maksymalna, maksymaln(a|ie)?, maksimum?, maks?',
    low: '(minimaln|najniższ)(a|ą|ej) temperatur(a|ę|y), temperatura minimalna, minimaln(a|ie)?, minimum?',
    feelsLike: 'odczuwaln*, odczuwa(|ć) się?',
    hot: `gorąco, gorąc(y|a|e|ej)?, ciepło?, ciepł*?, cieplutko, (będzie|jest) ciepło, upał(|y|u|ów|em), upaln*,
      skwar*, żar z nieba, ${WARMER}, ${WARMEST}`,
    cold: `zimno, zimn(y|a|e|ej)?, chłodno, chłodn(y|a|e)?, chł(ód|odu)?, ziąb, zimnic(a|y), pizga, piździ, rześko,
      (|z)marzn(ę|iemy|ąć)?, ${COLDER}, ${COLDEST}`,
    rain: `deszcz*, deszcz(|u|owo), ${FALLS}, rozpada, opad(|y|u|ów|ach|ami|om), ulew*, mżawk*, mży(|ć), leje?, lać?,
      lało?, lunie, kropi(|ć)?, pokropi, siąpi*, (z|prze)mokn*?, mokro?, oberwanie chmury`,
    dry: `sucho?, such(y|a|e)?, bez (deszczu|opadów), bezdeszczow*, ${DRY_DAY}, kiedy ${NO_RAIN}`,
    snow: `śnieg*, śnieg(|u), śnież*, opad(|y|ów|ach|ami) śniegu, deszcz ze śniegiem, zamie(ć|cie|ci), zawiej*,
      zadymk*, odśnież*, (|po)sypie?, sypać?, (|po)prószy(|ć), plucha, biało?, nasypie?, łańcuch(y|ów)(| na koła)?,
      (s|)topnie(je|ć)?`,
    thunder: 'burz(|a|e|y|ę|ą|ami|ach), burzow*, (|za)grzmi(|eć), grzmot*, piorun*?, błyskawic*?, wyładowani*',
    hail: 'grad(|u|em|zie), gradobici*, gradow*',
    heatWave: `${HEAT_WAVE}`,
    storm: 'sztorm*, nawałnic*, wichur*, szkwał*',
    fog: 'mgł(a|y|ę|ą), mgle, mgieł*, mglist*, mgliście, zamgl*',
    frost: `mr(óz|ozu|ozy|ozów|ozem|ozie), mroźn*, przymroz*, szron*, (poniżej|powyżej) zera, na minusie?,
      ujemn(a|e) temperatur*, ${WINTER_TYRES}?, ${COLD_WAVE}, (o|przy)kry(ć|wać)?, (za|prze|po)marzn(ie|ą)?, odwilż*`,
    ice: `gołoled*, ślisko, ślisk(a|ie)?, oblodz*, szklanka na drodze, ślizgawic*, l(ód|odu)?,
      marznąc(y|ego|e) (deszcz|deszczu|opady), warunki (na drogach|na drodze|drogowe), stan dróg, szklanka?`,
    sun: `słonecznie, słoneczn*, słońc*?, słonk(o|a)?, słoneczko?, (świeci|świecić|zaświeci|wyjdzie|będzie) słońce,
      bezchmurn*, pogodn*, nieb(o|ie|a)?, najsłoneczniej*, słoneczniej`,
    sunHours: '',
    cloud: `chmur*?, pochmurn*, pochmurno, zachmurz*, zachmurzenie, szaro?, ponuro?, przejaśnieni*, ${CLEARING}`,
    wind: `wiatr(|u|y|em|ów), wietrze, wietrzn*, wietrznie, wiaterek, wietrzyk, (|po|za)wieje, wia(ć|ło|ł), halny,
      najwietrzniej*, wietrzniej, a skąd?, z (której strony|jakiego kierunku)?`,
    gusts: 'poryw(y|ów|ach|ami)(| wiatru), porywist*, podmuch*',
    calm: 'bezwietrzn*, bez wiatru, flaut(a|y)',
    humidity: 'wilgotn*, wilgotność, wilgotnoś(ć|ci) powietrza, wilgo(ć|ci)?, parno, duszno, duchota',
    uv: 'ultrafiolet*, promieniowani(e|a) (uv|słoneczne), (mocne|ostre|silne) słońce',
    sunrise: `wsch(ód|odu|odzie) słońca, wschód?, (wschodzi|wzejdzie|wstaje|wstanie) słońce,
      słońce (wschodzi|wzejdzie|wstaje|wstanie), wschodzi?, wzejdzie?, świt(|u|a)?, (robi|zrobi) się (jasno|widno)`,
    sunset: `zach(ód|odu) słońca, zachód?, (zachodzi|zajdzie) słońce, słońce (zachodzi|zajdzie), zachodzi?, zajdzie?,
      zmierzch?, zmrok?, się ściemni(|a), ściemni(|a) się, (robi|zrobi) się ciemno, (będzie|robi|zrobi) ciemno`,
    daylight: 'długoś(ć|ci) dnia, (ile trwa|ile potrwa|jak długi jest|jak długo trwa) dzień, (dzień|noc) polarn(y|a)',
    air: `(jakoś(ć|ci|cią)|stan|czystość|zanieczyszczeni(e|a)) powietrza, powietrz*?, smog*, zanieczyszcz*?,
      pył(|y|ów) zawieszon*, ozon?, oddychać?, alarm smogowy`,
    pollen: 'pyłk*, pyleni*, pyl(i|ą), alergi*?, alergen*?, katar sienny',
    warnings: `ostrzeże*?, alert(y|ów)?, (ostrzeże(nie|nia|ń)|alert(|y|ów)) (pogodow*|meteo*|imgw|rcb|burzow*), imgw?,
      huragan*?, tornad*?, orkan*?, trąb(a|y|ę) powietrzn*, tajfun*?, cyklon*?, pow(ódź|odzi|odzie|odzią)?,
      podtopieni*?, alarm (|przeciw)powodziowy`,
    beaufort: 'beaufort*, bofort*, w skali (beauforta|boforta), stopni(|e) (|w skali )beauforta, skal(a|ę) beauforta',
    lacking: `ciśnieni*?, ciśnieni(e|a) atmosferyczn*, barometr*, biomet*, przypływ*?, odpływ*?, radar*?,
      (radar|map(a|ę)) (opadów|burz|burzow*|pogod*), punkt rosy, widocznoś*?, widzialnoś*?, fal(e|)?,
      faz(a|ę|y|ie) księżyca, pełni(a|ę)(| księżyca)?, zorz(a|ę|e|y)(| polarn*)?, tęcz(a|ę)?, lawin*?,
      temperatur(a|ę) (wody|morza|bałtyku), wod(a|y) w (morzu|jeziorze|bałtyku), pokryw(a|y|ę) śnieżn*,
      (grubość|głębokość) śniegu, o tej porze roku, burz(a|e) piaskow*`,
  },
  asks: {
    when: `kiedy, o której(| godzinie), od której, o jakiej porze, za ile, w jakich godzinach, jak szybko,
      kiedy ${NO_RAIN}`,
    whichDay: `(któr(y|e|ego|ym)|jaki(|e|ego)) (dzień|dni|dnia|dniu), najlepszy dzień, ${DRY_DAY}`,
    starts: `zacznie, zaczną, zaczyna, rozpada, nadejdzie, nadciąga, nadchodzi, przyjdzie, zbliża, ${WINTER_TYRES},
      ${COLD_WAVE}`,
    stops: `przestanie, (s|)kończy, ustanie, ustąpi, ucichnie, osłabnie, uspokoi, minie, przejdzie, odpuści, opadnie,
      (|jak )długo, do kiedy, do której, potrwa, ${CLEARING}`,
    byHour: 'godzinow*, godzina po godzinie, co godzinę',
    above: 'powyżej, ponad, przekrocz*, (wzrośnie|dojdzie) do, <lub więcej',
    below: 'poniżej, spadnie do, <lub mniej',
    minus: 'minus, <mrozu, <poniżej zera',
    howMuch: 'ile, jak dużo, iloś(ć|ci), sum(a|ę)',
    best: '(kiedy|o której) lepiej, najlep(iej|sz*), najlepszy dzień, najładniej*, idealn*, optymaln*',
    most: `najbardziej, najwięcej, najmocniej*, najsilniej*, najwyższ*, największ*, najgor(zej|sz*), najsłoneczniej*,
      najwietrzniej*, ${WARMEST}, ${COLDEST}`,
    least: 'najmniej*, najsłab*, najniższ*, najgor(zej|sz*)',
    more: `bardziej, więcej, lepiej, lepsz(y|a|e), ładniej, gorzej, gorsz(y|a|e), mocniej*, silniej*, wyższ(a|y|e),
      słoneczniej, wietrzniej, poprawi, pogorszy, ${WARMER}, ${COLDER}`,
    less: 'mniej, słabiej, słabsz*, niższ(a|y|e), gorzej, gorsz(y|a|e), pogorszy',
    than: 'niż, porówn*, różnic*',
    suitable: `mogę, możemy, można, da (się|radę), dam radę, uda się, warto, opłaca, nadaje, dobr(y|a|e|ze),
      odpowiedni*, bezpieczn*, zbyt, wystarcz*, sprzyja*, pozwoli, sens, ok, (widać|zobaczę) gwiazdy, wyschn(ie|ą),
      ${SHALL_HIKE}`,
    outside: 'na (dworze|dworzu|dwór|polu|zewnątrz|podwórku), za oknem',
    without: '',
    inARow: '',
    thatTime: '',
    why: 'dlaczego, czemu, po co, jak to, wyjaśnij, na pewno',
    followUp: 'a (co|jak) (z|ze), a jeśli',
  },
  units: {
    metric: 'celsjusz*',
    imperial: 'fahrenheit*, farenhajt*, farenheit*',
    kmh: '(km|kilometr(y|ów|ach)) na godzinę',
    mph: 'mil(|e|ach) na godzinę',
    ms: 'metr(y|ów|ach) na sekundę',
    kn: 'węzł(y|ów|ach)',
    millimetres: 'mm, cm, milimetr*, centymetr*',
    inches: 'cal(i|ach)',
    degrees: 'stopni(|e|a|ach), stopień, procent*',
  },
};
