import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { FALLS } from './forecast-sentences';

/** A first-person verb would give the assistant a gender that the device's voice may not have, so there is none. */
const NOTES: Record<Note, string> = {
  greeting: 'नमस्ते! मौसम के बारे में क्या जानना चाहेंगे?',
  thanks: 'मदद करके खुशी हुई!',
  farewell: 'फिर मिलेंगे!',
  agreement: 'मौसम के बारे में और कुछ जानना है?',
  help:
    'मैं मौसम सहायक हूँ। यहाँ या किसी भी शहर में अगले 7 दिनों की बारिश, तापमान, हवा, धूप, ' +
    'वायु गुणवत्ता या चेतावनियों के बारे में पूछें। यह भी पूछ सकते हैं कि क्या पहनें और कब बाहर निकलें।',
  declined: 'माफ़ करें, मेरे पास सिर्फ़ मौसम के सवालों के जवाब हैं।',
  lacking: 'माफ़ करें, यह जानकारी मेरे पास नहीं है। आप बारिश, तापमान, हवा, धूप, वायु गुणवत्ता और चेतावनियों के बारे में पूछ सकते हैं।',
  complaint: 'माफ़ करें। चूक पूर्वानुमान में भी हो सकती है और मुझसे भी। सवाल दूसरे शब्दों में पूछकर देखें।',
  accuracy: 'यह अगले दो-तीन दिनों के लिए सबसे भरोसेमंद होता है।',
  someSun: 'थोड़ी धूप रहेगी।',
  noSun: 'धूप न के बराबर रहेगी।',
  overLand: 'मेरे पास सिर्फ़ ज़मीन पर चलने वाली हवा की जानकारी है, लहरों की नहीं।',
  noHail: 'ओले पड़ने के आसार नहीं हैं।',
  maybeHail: 'कहीं-कहीं ओले पड़ सकते हैं।',
  noSnowDepth: 'ढलानों पर कितनी बर्फ़ है, यह मुझे नहीं पता।',
  warningsNotCovered: 'इस जगह की आधिकारिक चेतावनियाँ मुझे नहीं मिलतीं, इसलिए वहाँ के मौसम विभाग से जानकारी लें।',
  pollenNotCovered: 'मेरे पास इस जगह के लिए पराग कणों का पूर्वानुमान नहीं है।',
  warningsUnavailable: 'आधिकारिक चेतावनियों की जाँच अभी नहीं हो पा रही है।',
  airUnavailable: 'वायु गुणवत्ता और पराग कणों के आँकड़े अभी नहीं मिल पा रहे हैं।',
  forecastUnavailable: 'उस जगह का ताज़ा पूर्वानुमान नहीं मिल पा रहा है। थोड़ी देर में फिर पूछें।',
  nearestTown: 'मेरी सूची में यही सबसे नज़दीकी जगह है।',
  townsOnly: 'मेरे पास शहरों का पूर्वानुमान है, पहाड़ों या बड़े इलाकों का नहीं। पास के किसी शहर का नाम बताएँ।',
  placeOffline: 'आप ऑफ़लाइन हैं, इसलिए अभी सिर्फ़ सेव की गई जगहों का मौसम मिल सकता है।',
  dry: 'बारिश के आसार नहीं।',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `मेरे पास सिर्फ़ 7 दिनों का पूर्वानुमान है, अभी से ${last} तक।`,
  partly: ({ last }) => `इससे आगे की जानकारी नहीं है: पूर्वानुमान सिर्फ़ 7 दिनों का है, ${last} तक।`,
  missing: ({ when }) => `${when} यह कैसा रहेगा, इसकी जानकारी पूर्वानुमान में नहीं है।`,
  unknownPlace: ({ name }) => `“${name}” मेरी सूची में नहीं है। पास के किसी शहर का नाम बताएँ, या अंग्रेज़ी वर्तनी आज़माएँ।`,
  source: ({ name, updated }) => `मेरे जवाब ${maybe`${name} के `}पूर्वानुमान पर आधारित हैं, जो ${updated} अपडेट हुआ था।`,
  otherLanguage: ({ languages }) => `माफ़ करें, यह समझ नहीं आया। आप मौसम के सवाल ${languages} में पूछ सकते हैं।`,
  offline: ({ when }) => `आप ऑफ़लाइन हैं, इसलिए यह जवाब ${when} सेव किए गए पूर्वानुमान से है।`,
  summaryTitle: ({ weekday, place }) => `${place} में ${weekday} का मौसम`,
  summaryWarning: ({ kinds }) => `${kinds}।`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}।`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${maybe`${hours} `}${FALLS[what]} ${isLikely ? 'के आसार' : 'संभव'}${maybe` (${chance})`}।`,
  summaryWind: ({ force, speed }) => `हवा का स्तर ${force} (${speed})।`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'और कल?',
  andWeekend: 'और इस वीकेंड?',
  andWind: 'और हवा?',
  rain: 'क्या बारिश होगी?',
  temperature: 'तापमान कितना रहेगा?',
  clothes: 'क्या पहनूँ?',
  sunscreen: 'क्या सनस्क्रीन की ज़रूरत है?',
  rainStops: 'बारिश कब रुकेगी?',
  umbrellaToday: 'क्या आज छाता चाहिए?',
  weatherTomorrow: 'कल मौसम कैसा रहेगा?',
  weatherWeekend: 'इस वीकेंड मौसम कैसा रहेगा?',
  frostTonight: 'क्या आज रात पाला पड़ेगा?',
  windToday: 'आज हवा कितनी तेज़ है?',
  bestDayOut: 'सैर के लिए कौन-सा दिन सबसे अच्छा है?',
  warnings: 'क्या मौसम की कोई चेतावनी है?',
};
