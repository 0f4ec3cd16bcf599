import type { WarningPhrases } from '../../en/interface/warnings';
import { oClock } from '../grammar';

export const warnings: WarningPhrases = {
  title: 'आधिकारिक चेतावनियाँ',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `${oClock(end)} तक`,
  from: (start) => `${oClock(start)} से`,
  untilFurtherNotice: 'अगली सूचना तक',
  more: (count) => `${count} और`,
  severities: { minor: 'मामूली', moderate: 'मध्यम', severe: 'गंभीर', extreme: 'बेहद गंभीर' },
  whatToDo: 'क्या करें',
  issuedBy: (issuer) => `${issuer} की ओर से जारी`,
  original: 'मूल चेतावनी खोलें',
  none: 'कोई आधिकारिक चेतावनी लागू नहीं है।',
  notCovered: 'यहाँ की आधिकारिक चेतावनियाँ उपलब्ध नहीं हैं। स्थानीय मौसम विभाग से जानकारी लें।',
  missing: 'आधिकारिक चेतावनियों की जाँच नहीं हो सकी।',
  checking: 'आधिकारिक चेतावनियाँ जाँची जा रही हैं…',
  checkAgain: 'फिर जाँचें',
};
