// Words that several lists need, each in Devanagari and in the ways it is typed in Latin letters.

export const WEATHER = '(मौसम|मोसम|मौशम|वेदर|mausam|mosam|mousam|mausum|mosum|mausham|mausm|weather)';
export const TEMPERATURE = '(तापमान|टे(ं|म्)प(|्)रेचर|t(a|aa)pm(a|aa)n|temperature|temp)';
export const RAIN = '(बारिश|बारीश|बारिस|बारिष|बरिश|बरसात|b(a|aa)r(i|ee)sh|b(a|aa)ris|bars(a|aa)t)';
export const SNOW = '(बर्फ़|बरफ़|barf|baraf|barph)';
export const WIND = '(हवा|वायु|हवाएं|हवाओं|ha(w|v)(a|aa|aye|ayen|ayein))';
export const SUN = '(सूरज|सूर्य|s(u|oo)raj)';
export const SUNSHINE = '(धूप|धुप|dh(oo|u)p)';
export const CLOTHES = '(कपड़े|कपड़ों|कपड़ा|kap(d|r|ad)(e|a|o|on))';
export const WARM = '(गर्म|गरम|garam|garm)';
export const COOL = '(ठंडा|ठण्डा|ठंडी|thand(a|i))';

export const IN = '(में|मे|mein|me|mei)';
/** Before an English word, these are the only sign of Hindi in "jaipur ka temperature". */
export const OF_OR_IN = '(ka|ki|me|mein)';
export const THAN = '(से|se)';
export const MORE = '(ज़्यादा|ज़ादा|अधिक|(z|j)(y|iy|)(a|aa)da|adhik)';
export const LESS = '(कम|kam)';
export const MOST = '(सबसे|सब से|sabse|sab se|sbse)';
export const GOOD = '(अच्छ(ा|ी|े)|बढ़िया|सही|ठीक|a(cch|ch|chh|chch)(a|i|e)|ba(d|dh)iya|sahi|th(i|ee)k)';
export const WHICH = '(कौन(| )(सा|से)|किस|k(au|o)n(| )(sa|se)|kis)';
export const WHEN = '(कब|kab|kb)';
export const HOW_MUCH = '(कितन(ा|ी|े)|k(it|ita|t)n(a|i|e))';
export const DAY = '(दिन|din)';
export const OUTSIDE = '(बाहर|b(a|aa)h(a|e|)r)';

// A verb's common endings. `filler` lists these verbs in full, so a phrase that left the ending open would lose to it.
export const ENDINGS = '(|ना|ने|ता|ती|ेगा|ेगी|ेंगे|ेंगी)';
const LATIN_ENDINGS = '(|na|ne|ta|ti|ega|egi|enge)';
export const FALLS = `((गिर|पड़)${ENDINGS}|(gir|pad)${LATIN_ENDINGS})`;
export const BLOWS = `(चल${ENDINGS}|chal${LATIN_ENDINGS})`;
