import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'तापमान',
  rain: 'वर्षा',
  wind: 'हवा',
  open: 'हर घंटे का पूर्वानुमान देखें',
  credit: (source) => `मौसम का डेटा: ${source}`,
  change: 'सारांश की सेटिंग बदलें',
  unsubscribe: 'सदस्यता छोड़ें',
  confirmStop: 'मौसम के रोज़ के ईमेल बंद कर दें?',
  stopped: 'अब आपको ईमेल पर सारांश नहीं मिलेंगे।',
  brokenLink: 'यह लिंक अधूरा है। आप ऐप में भी ईमेल बंद कर सकते हैं।',
};
