import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'सेटिंग',
  units: 'इकाइयाँ',
  measures: { units: 'तापमान', windUnit: 'हवा की गति', clock: 'समय' },
  language: 'भाषा',
  deviceLanguage: 'डिवाइस की भाषा',
  credits: 'डेटा के स्रोत',
  creditTopics: {
    forecasts: 'पूर्वानुमान',
    air: 'वायु गुणवत्ता और पराग कण',
    places: 'जगहों के नाम',
    symbols: 'मौसम के चिह्न',
  },
  creditsNote:
    'ऐप इस डेटा की इकाइयाँ बदलता है, आँकड़े राउंड करता है और सार बनाता है। चेतावनियों और वेबकैम का स्रोत उन्हीं के साथ दिखता है।',
};
