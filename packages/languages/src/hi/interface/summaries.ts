import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'सूचनाएँ',
  off: 'बंद',
  kinds: { today: 'आज का सारांश', tomorrow: 'कल का सारांश' },
  kindHints: { today: 'उसी दिन का मौसम', tomorrow: 'अगले दिन का मौसम' },
  time: 'समय',
  days: 'दिन',
  preview: 'झलक',
  noPreview: 'झलक अभी उपलब्ध नहीं है।',
  next: (weekday, time, zone) => `अगला: ${weekday}, ${time} (${zone})`,
  sendNow: 'अभी भेजें',
  sent: 'सारांश भेजा जा रहा है',
  sentTooOften: 'इस घंटे की सीमा पूरी हो गई है। बाद में कोशिश करें।',

  sendBy: 'भेजने का तरीका',
  channels: { push: 'पुश', email: 'ईमेल', both: 'दोनों' },
  signInForEmail: 'ईमेल के लिए साइन इन करें',
  emailNotServed: 'यह सर्वर ईमेल नहीं भेजता।',
  bounced: 'ईमेल बंद है',
  bouncedReason: 'आपके पते पर भेजा गया ईमेल लौट आया।',
  resumeEmail: 'फिर चालू करें',

  pushHere: 'इस डिवाइस पर पुश सूचना आएगी',
  noPushHere: 'इस डिवाइस पर पुश सूचना नहीं आएगी',
  pushObstacles: {
    unasked: 'पहले आपकी अनुमति चाहिए।',
    denied: 'इसकी सेटिंग में सूचनाएँ बंद हैं।',
    unsupported: 'इस ब्राउज़र में पुश की सुविधा नहीं है। iPhone पर पहले ऐप को होम स्क्रीन पर जोड़ें।',
    notServed: 'यह सर्वर इस तरह के डिवाइस पर पुश सूचना नहीं भेजता।',
    noToken: 'इसका अपनी पुश सेवा से संपर्क नहीं हो सका।',
    noGoogle: 'पुश के लिए ज़रूरी Google Play सेवाओं से संपर्क नहीं हो सका।',
  },
  offerPush: 'रोज़ का सारांश इस डिवाइस पर भी चाहिए?',
  allow: 'सूचनाओं की अनुमति दें',
  useEmail: 'ईमेल पर पाएँ',

  place: 'जगह',
  placeClock: 'समय इसी जगह की घड़ी के हिसाब से है।',
  language: 'सारांश की भाषा',

  save: 'सेव करें',
  saved: 'सेव हो गया',
  savedHere: 'सेव हो गया। ऐप के कनेक्ट होते ही यह लागू होगा।',
  leftOff: 'इस डिवाइस पर पुश उपलब्ध नहीं है, इसलिए सारांश बंद रहेगा।',
  unsaved: 'आपके बदलाव सेव नहीं हुए हैं।',
  discard: 'बदलाव छोड़ें',

  travel: {
    title: 'सफ़र पर हैं?',
    question: (town, here) => `आपका रोज़ का सारांश ${town} के लिए है। जगह बदलकर ${here} कर दें?`,
    move: 'बदलें',
    pause: 'रोकें',
    keep: 'रहने दें',
    paused: 'सारांश रोक दिया गया। इसे सेटिंग में फिर चालू कर सकते हैं।',
  },
};
