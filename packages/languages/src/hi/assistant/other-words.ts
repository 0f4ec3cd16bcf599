import type { OtherWords } from '../../assistant/lexicon';
import { filler } from './filler-words';
import { placeNicknames } from './place-names';

export const otherWords: OtherWords = {
  scripts: ['devanagari', 'latin'],
  letters: '',
  placeCues: `<(में|मे|mein|mei), <(शहर|ज़िले|गांव) (में|का|के), <के (पास|आसपास|आस पास)?, <(का|के|की|के लिए|का क्या|जाना|जाने|जा)?,
    <(me|mai|main|m|ka|ke|ki|ke liye|ka kya|jana|jaana|ja|jaa)?`,
  placeForms: '',
  placeNicknames,
  here: `यहां, यहा, यहीं, इधर, घर, स्थानीय, आस(| )पास, (मेरे|हमारे|अपने|इस) (शहर|इलाके|क्षेत्र|गांव|एरिया|स्थान|यहां|आसपास|आस पास), (मेरी|हमारी|इस) (जगह|लोकेशन), गृह(| )नगर,
    yah(a|an|aan|in), yha, idhar, ghar, (mere|hamare|apne) (sh(e|a)h(a|e)r|area|ga(o|on|nv)|ilake), meri (city|location)`,
  courtesies: {
    greeting: `नमस्ते, नमस्कार, प्रणाम, ह(े|ै)लो, हाय, सुप्रभात, राम राम, सलाम, आदाब, गुड (मॉर्निंग|इवनिंग), शुभ (प्रभात|संध्या), कैस(े|ी) हो, आप कैस(े|ी) हैं, क्या हाल,
      namast(e|ey), namask(a|aa)r, pranam, ram ram, hello, hi, good morning, kais(e|i) ho, kya h(aa|a)l`,
    thanks: 'धन्यवाद, शुक्रिया, थैंक(| )यू, थैंक्स, आभार, मेहरबानी, dhany(|a)(v|w)(a|aa)d, shukri(y|)a, thanks',
    farewell: 'अलविदा, बाय, फिर मिल(ेंगे|ते हैं), शुभ रात्रि, गुड नाइट, बस इतना ही, alvida, bye, (ph|f)ir mil(enge|te hain)',
    agreement:
      'हां, जी, नहीं, ठीक, अच्छा, ओके, बढ़िया, वाह, समझ (गया|गई), कोई बात नहीं, h(aa|a)n, ji, nahi, th(i|ee)k, a(cch|ch|chh)a, badhiya, wah, samajh gaya',
    complaint:
      'गलत, बेकार, बकवास, झूठ(|े|ा), बेवकूफ़, पागल, फ़ालतू, galat, bek(a|aa)r, bak(w|v)(a|aa)s, jh(oo|u)th, pagal, faltu',
    source: `सटीक, भरोस(ा|ेमंद), विश्वसनीय, स्रोत, (डेटा|डाटा|जानकारी|पूर्वानुमान|आंकड़े) कहां से, कितना सही, sat(i|ee)k, bharosa, (data|jankari) kah(a|an) se, kitna sahi`,
    help: `मदद, सहायता, हेल्प, क्या (|क्या )(कर|पूछ) सक(ते|ती|ता), (तुम|आप) कौन, (तुम्हारा|आपका) नाम, madad, kya (|kya )(kar|puch|pooch) sak(te|ti|ta), (tum|aap|tu) k(au|o)n, (tumhara|aapka) n(aa|a)m`,
  },
  offTopic: `गान(ा|े|ों), गीत, संगीत, ग़ज़ल, भजन, कविता, शायरी, निबंध, कहानी, चुटकुल*, जोक, फ़िल्म, मूवी, ए(ल्|ल)बम, प्लेलिस्ट, पॉडकास्ट, रेडियो, म्यूज़िक, बजा(|ओ|एं|ना|इए), प्ले, ऑडियोबुक,
    अलार्म, टाइमर, रिमाइंडर, अनुस्मारक, याद दिला*, जगा(|ओ|ना|एं), कैलेंडर, ई(| )मेल*, इनबॉक्स, ट्वीट, ट्विटर, फ़ेसबुक, पोस्ट, मैसेज, संदेश, हटा(|ओ|एं), डिलीट, जोड़(ें|ो),
    रेसिपी, पका(ने|ना|एं|ऊं), बेक, उबाल*, ओवन, फ़्रिज, माइक्रोवेव, गीज़र, थर्मोस्ट(े|ै)ट, वॉल्यूम, वैक्यूम, सॉकेट, प्लग, बल्ब, स्टॉक, कीमत, बुखार, ज़ुकाम, (सर्दी हो|(सर्दी|ठंड|लू) लग) ग(ई|यी), खांसी, शरीर का तापमान,
    राशिफल, अनुवाद, परिभाष*, पर्यायवाची, स्पेलिंग, ग्लोबल वार्मिंग, जलवायु परिवर्तन, हवा महल, टायर, (कैसे|क्यों) (बनते|बनता|बनती|होती|होता|आता|आती), किसे कहते, ड्रेस कोड, सिखा(ओ|एं),
    (सेट|चालू|ऑन|ऑफ़|बंद कर(|ो|ें)|कम कर(|ो|ें)|तेज़ कर(|ो|ें)|बढ़ा(|ओ|एं)|घटा(|ओ)|चला(ओ|एं)|बदल(ो|ें)|बना(|ओ|एं|ने|ना)|भेज*|खरीद*|लिख*|पढ़*|सुन(ना|ने)|खेल(|ें|ो)|बुक|ऑर्डर|कॉल|फ़ोन|रद्द)?,
    (ए(| )सी|कूलर|हीटर|पंख(ा|े)|लाइट*|बत्त(ी|ियां|ियों)|रोशनी|प्रकाश|रंग|कमर(ा|े)|कक्ष|रूम|बेडरूम|रसोई|किचन|अंदर|टीवी|स्पीकर|आवाज़|म्यूट|स्क्रीन|बैटरी|इंजन|मशीन)?,
    (चाय|कॉफ़ी|दूध|खान(ा|े)|भोजन|चिकन|पिज़्ज़ा|पनीर|पकौड़े|सूप|(गर्म|गरम|ठंडा) पानी|पानी (गर्म|गरम)|रेस्टोरेंट|रेस्तरां|होटल|डिलीवरी|किराने|दवा|दवाई|डॉक्टर|तबीयत|इलाज)?,
    (बैठक|मीटिंग|मुलाकात|कार्यक्रम|आयोजन|घटना*|(ई|इ)वेंट|शेड्यूल|नियुक्ति|अपॉइंटमेंट|सूच(ी|ियां|ियों)|लिस्ट|संपर्क|नंबर|नाम|मेल|शिकायत|ग्राहक|कंपनी|अधिसूचना|सूचित|छुट्टी|(का|की) (जन्मदिन|सालगिरह))?,
    (समाचार|खबर*|न्यूज़|सुर्खियां|चुनाव|राष्ट्रपति|प्रधानमंत्री|राजधानी|आबादी|दुनिया|पृथ्वी|ग्रह|चंद्रमा|दूर|दूरी|उम्र|कौन|किसने|शब्द|अर्थ|स्कोर|गेम|किताब|शो|चैनल|एपिसोड|पसंद*|राशि)?,
    (वर्णन|समझा(ओ|एं)|समझने|डिज़ाइन|कहां है|(जगह|राज्य|देश) कौन (सा|सी)|कौन (सा|सी) (जगह|राज्य|देश)|अच्छी जगह|में तारीख|किस्मत|की दुकान|अलर्ट (करें|करो))?,
    (ट्रेन|रेल*|टिकट|फ़्लाइट|उड़ान|टैक्सी|कैब|ट्रैफ़िक|यातायात|रास्ता|शेयर|बाज़ार|डॉलर|रुपय(ा|े)|रुपए|दर|दाम|भाव|मूल्य|बैंक|बिल|समय (क्या|क्षेत्र)|क्या (समय|तारीख)|तारीख (क्या|है)|बजे हैं|बजा है|मेरा दिन)?,
    g(a|aa)n(a|e), geet, song, music, play, baj(a|ao|aao), shayari, kavita, kahani, chutkula, joke, film, movie, alarm, timer, reminder, y(aa|a)d dila*, jaga (do|dena), utha dena, email, message,
    recipe, oven, fridge, geyser, volume, bukh(a|aa)r, (z|j)uk(a|aa)m, khansi, (sardi ho|(sardi|thand|loo) lag) ga(yi|i), rashifal, k(ee|i)mat, hawa mahal, tyre, (kaise|kyu|kyun|kyon) (bante|banta|banti|hoti|hota),
    (set|ch(a|aa)lu|(band|kam|tez|on|off) kar(|o)|badhao|chalao|chala do|banao|banaye|bhej(|o)|khar(i|ee)d*|likh(|o)|book|order|call|phone|ac|cooler|heater|pankha|fan|light|batti|kamr(a|e)|room|awa(z|j))?,
    (chai|coffee|khana|doodh|(garam|thanda) p(a|aa)ni|hotel|dawai|tabiyat|meeting|list|naam|chutti|khabar|samachar|news|k(au|o)n|kisne|score|train|ticket|flight|cab|taxi|traffic|rasta)?,
    (share|market|paise|rupaye|daam|price|rate|bank|time kya|kya time|baje hain|mera din|pasand)?`,
  filler,
};
