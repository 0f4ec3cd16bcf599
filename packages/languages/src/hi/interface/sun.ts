import type { SunPhrases } from '../../en/interface/sun';

export const sun: SunPhrases = {
  uvIndex: 'यूवी इंडेक्स',
  peakToday: (index) => `आज अधिकतम ${index}`,
  peakTomorrow: (index) => `कल अधिकतम ${index}`,
  missing: 'इस पूर्वानुमान में नहीं है।',
  title: 'सूरज',
  sunrise: 'सूर्योदय',
  sunset: 'सूर्यास्त',
  polar: { day: 'आज सूरज नहीं डूबेगा।', night: 'आज सूरज नहीं निकलेगा।' },
};
