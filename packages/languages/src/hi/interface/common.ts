import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'मौसम',
  back: 'वापस',
  close: 'बंद करें',
  cancel: 'रद्द करें',
  retry: 'फिर कोशिश करें',
  undo: 'वापस लाएँ',
  loading: 'लोड हो रहा है',
  openSettings: 'सेटिंग खोलें',
  cannotShow: 'इसे दिखाया नहीं जा सका',
  failures: {
    offline: 'कनेक्शन नहीं है। अपना नेटवर्क जाँचें।',
    timeout: 'सेवा से समय पर जवाब नहीं मिला।',
    unavailable: 'सेवा अभी उपलब्ध नहीं है।',
    busy: 'सेवा व्यस्त है। थोड़ी देर में फिर कोशिश करें।',
    refused: 'यह नहीं हो पाया। कृपया फिर कोशिश करें।',
  },
};
