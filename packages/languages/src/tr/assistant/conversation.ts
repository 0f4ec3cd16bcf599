import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { lower } from '../grammar';
import { FALL } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'Merhaba! Havayla ilgili ne öğrenmek istersiniz?',
  thanks: 'Rica ederim!',
  farewell: 'Görüşmek üzere!',
  agreement: 'Havayla ilgili başka bir sorunuz var mı?',
  help:
    'Burası ya da başka bir şehir için 7 güne kadar yağmuru, sıcaklığı, rüzgârı, güneşi, hava kalitesini ve ' +
    'uyarıları sorabilirsiniz. Ne giyeceğinizi ve dışarı çıkmak için en iyi zamanı da söyleyebilirim.',
  declined: 'Üzgünüm, yalnızca hava durumu konusunda yardımcı olabilirim.',
  lacking:
    'Maalesef bu bilgi bende yok. Yağış, sıcaklık, rüzgâr, güneş, hava kalitesi ve uyarılar ' +
    'hakkında bilgi verebilirim.',
  complaint: 'Kusura bakmayın. Tahminler yanılabilir, ben de öyle. Başka türlü sormayı deneyin.',
  accuracy: 'Tahmin en çok ilk iki üç gün için güvenilirdir.',
  someSun: 'Zaman zaman güneşli.',
  noSun: 'Güneş pek görünmüyor.',
  overLand: 'Açıkta rüzgâr daha sert olabilir; dalga bilgim yok.',
  noSnowDepth: 'Pistlerde ne kadar kar olduğunu bilmiyorum.',
  noHail: 'Dolu beklenmiyor.',
  maybeHail: 'Dolu ihtimali var.',
  warningsNotCovered: 'Bu yerin resmî uyarıları bana ulaşmıyor; lütfen yerel meteoroloji kurumuna bakın.',
  pollenNotCovered: 'Bu yer için polen tahminim yok.',
  warningsUnavailable: 'Resmî uyarıları şu anda kontrol edemiyorum.',
  airUnavailable: 'Hava kalitesi ve polen verilerini şu anda alamıyorum.',
  forecastUnavailable: 'Orası için güncel tahmini alamıyorum. Birazdan tekrar deneyin.',
  nearestTown: 'Listemdeki en yakın yer burası.',
  townsOnly: 'Yerleşim yerleri için tahminim var, dağlar ve geniş bölgeler için yok. Yakındaki bir yeri deneyin.',
  placeOffline: 'Çevrimdışı olduğunuz için yalnızca kayıtlı yerleriniz için yanıt verebilirim.',
  dry: 'Yağış yok.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `Tahmin yalnızca 7 günü kapsıyor: bugünden ${last} tarihine kadar.`,
  partly: ({ last }) => `Sonrası için bilgim yok: tahmin yalnızca 7 günü kapsıyor ve ${last} günü bitiyor.`,
  missing: ({ when }) => `Tahmin, bunun ${when} nasıl olacağını belirtmiyor.`,
  // An apostrophe parts a name from its suffix.
  unknownPlace: ({ name }) =>
    `“${name.replace(/['’][a-zçğıöşü]+$/, '')}” için tahminim yok. Yakındaki daha büyük bir yeri deneyin.`,
  source: ({ name, updated }) => `${updated} güncellenen ${name ?? 'hava'} tahminini esas alıyorum.`,
  otherLanguage: ({ languages }) =>
    `Üzgünüm, anlayamadım. Hava durumu sorularını şu dillerde yanıtlıyorum: ${languages}.`,
  offline: ({ when }) => `Çevrimdışı olduğunuz için ${when} kaydedilen tahmini kullandım.`,
  summaryTitle: ({ weekday, place }) => `${place}, ${weekday}`,
  summaryWarning: ({ kinds }) => `${lower(kinds)}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${maybe`${hours} `}${FALL[what]} ${isLikely ? 'bekleniyor' : 'yağabilir'}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Rüzgâr ${force} kuvvetinde (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'Peki yarın?',
  andWeekend: 'Peki hafta sonu?',
  andWind: 'Peki rüzgâr?',
  rain: 'Yağmur yağacak mı?',
  temperature: 'Hava kaç derece?',
  clothes: 'Ne giymeliyim?',
  sunscreen: 'Güneş kremi gerekir mi?',
  rainStops: 'Yağmur ne zaman dinecek?',
  umbrellaToday: 'Bugün şemsiye gerekir mi?',
  weatherTomorrow: 'Yarın hava nasıl?',
  weatherWeekend: 'Hafta sonu hava nasıl?',
  frostTonight: 'Bu gece don olacak mı?',
  windToday: 'Bugün rüzgâr nasıl?',
  bestDayOut: 'Yürüyüş için en iyi gün hangisi?',
  warnings: 'Meteorolojik uyarı var mı?',
};
