import type { ForecastPhrases } from '../../en/interface/forecast';
import { oClock } from '../grammar';

export const forecast: ForecastPhrases = {
  changePlace: 'जगह बदलें',
  refresh: 'पूर्वानुमान रीफ़्रेश करें',
  updated: (time) => `अपडेट: ${time}`,
  altitude: (height) => `ऊँचाई ${height}`,
  savedAt: (time) => `${oClock(time)} सेव किया गया पूर्वानुमान`,
  savedOn: (date, time) => `${date} को ${oClock(time)} सेव किया गया पूर्वानुमान`,
  failed: 'पूर्वानुमान लोड नहीं हो सका',
  expired: 'सेव किया गया पूर्वानुमान पुराना हो चुका है',

  comma: ', ',
  feelsLike: 'महसूस',
  humidity: 'नमी',
  wind: 'हवा',
  gusts: 'झोंके',
  precipitation: 'वर्षा',
  high: 'अधिकतम',
  low: 'न्यूनतम',
  chance: 'वर्षा की संभावना',
  force: 'हवा का स्तर',

  week: '7 दिन का पूर्वानुमान',
  shortToday: 'आज',
  restOfToday: 'आज बाकी दिन',
  hours: 'हर घंटे का पूर्वानुमान',
  noHours: 'इस दिन के लिए हर घंटे का पूर्वानुमान नहीं है।',
  dry: 'शुष्क',
  allDay: 'दिन भर',
  mainly: (condition, span) => `${condition}, खासकर ${span}`,

  nextTwoHours: 'अगले दो घंटे',
  now: 'अभी',
  staysDry: 'अगले दो घंटे बारिश के आसार नहीं हैं।',
  minutes: { other: '# मिनट' },
  rain: {
    name: 'बारिश',
    starts: (minutes) => `करीब ${minutes} में बारिश शुरू होगी।`,
    stops: (minutes) => `करीब ${minutes} में बारिश रुक जाएगी।`,
    continues: 'अगले दो घंटे बारिश होती रहेगी।',
  },
  snow: {
    name: 'बर्फ़बारी',
    starts: (minutes) => `करीब ${minutes} में बर्फ़बारी शुरू होगी।`,
    stops: (minutes) => `करीब ${minutes} में बर्फ़बारी रुक जाएगी।`,
    continues: 'अगले दो घंटे बर्फ़बारी होती रहेगी।',
  },
  rainSoonMissing: 'अगले दो घंटों की बारिश का पूर्वानुमान अभी उपलब्ध नहीं है।',

  hazards: 'इनसे सावधान रहें',
  notOfficial: 'पूर्वानुमान के आधार पर। यह आधिकारिक चेतावनी नहीं है।',

  source: 'मौसम का डेटा:',
  derived: 'हर दिन के आँकड़े और चिह्न इसी के घंटेवार डेटा से निकाले गए हैं।',
};
