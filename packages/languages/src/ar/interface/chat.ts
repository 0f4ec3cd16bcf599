import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'اسأل',
  askBar: 'اسأل عن الطقس',
  forecastFrom: (when) => `آخر تحديث ${when}`,
  welcome: 'ماذا تريد أن تعرف؟',
  scope: 'المطر والرياح وماذا ترتدي وأفضل وقت للخروج، هنا أو في أي مدينة.',
  conversation: 'المحادثة',
  question: 'سؤالك',
  placeholder: 'اسأل بلغتك',
  send: 'إرسال',
  startOver: 'محادثة جديدة',
  suggestions: 'أسئلة مقترحة',
  answering: 'جارٍ الاطلاع على التوقعات',
  busy: 'الخدمة مشغولة، حاول بعد قليل.',
  measures: {
    precipProb: 'احتمال الهطول',
    precipMm: 'كمية الهطول',
    tempC: 'درجة الحرارة',
    windKmh: 'الرياح',
    uvIndex: 'الأشعة فوق البنفسجية',
  },
  upTo: (value) => `حتى ${value}`,
};
