import type { ChatPhrases } from '../../en/interface/chat';
import { oClock } from '../grammar';

export const chat: ChatPhrases = {
  title: 'पूछें',
  askBar: 'मौसम के बारे में पूछें',
  forecastFrom: (when) => `${oClock(when)} का पूर्वानुमान`,
  welcome: 'आप क्या जानना चाहेंगे?',
  scope: 'बारिश, हवा, क्या पहनें या कब बाहर निकलें: यहाँ के या किसी भी शहर के बारे में पूछें।',
  conversation: 'बातचीत',
  question: 'आपका सवाल',
  placeholder: 'अपनी भाषा में पूछें',
  send: 'भेजें',
  startOver: 'नई बातचीत',
  suggestions: 'सुझाए गए सवाल',
  answering: 'पूर्वानुमान देखा जा रहा है',
  busy: 'सेवा व्यस्त है, थोड़ी देर में पूछें।',
  measures: {
    precipProb: 'वर्षा की संभावना',
    precipMm: 'वर्षा',
    tempC: 'तापमान',
    windKmh: 'हवा',
    uvIndex: 'यूवी इंडेक्स',
  },
  upTo: (value) => `${value} तक`,
};
