import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'الطقس',
  location: 'يُستخدم موقعك لعرض التوقعات وأقرب كاميرا، ولا يُربط بهويتك أبدًا.',
  microphone: 'يتيح لك الميكروفون السؤال عن الطقس بصوتك.',
  speechRecognition: 'يحوّل التعرّف على الكلام سؤالك المنطوق إلى نص.',
};
