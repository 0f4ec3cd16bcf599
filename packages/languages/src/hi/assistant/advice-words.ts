import type { AdviceWords } from '../../assistant/lexicon';
import { CLOTHES, GOOD, OUTSIDE, WARM } from './spellings';

/** The subjunctive asks "shall I?", and these futures "will it work?", so each names an activity and asks if it suits. */
export const SHALL_I = {
  goOut: `${OUTSIDE} (जाऊं|जाएं|निकलूं|निकलें|j(a|aa)(u|un|ye)|nikl(u|un|e)), (पार्क|park) (|ले |le )(जाऊं|जाएं|jau|jaun|jaye)`,
  dryClothes: `(|${CLOTHES} )(|बाहर |bahar )(सूखेंगे|सूख जाएंगे|सुखाऊं|सुखा (दूं|लूं|दें)|s(u|oo)khenge|s(u|oo)kh jayenge|sukhau|sukha (d|l)(u|un|oon)),
    ${CLOTHES} (धोऊं|dhou|(बाहर|छत पर) डाल(ूं| दूं)|bahar d(a|aa)l(u| du))`,
  seeStars: '(तारे|सितारे|t(a|aa)re) (दिखेंगे|dikhenge)',
};
const NEEDED = '(चाहिए|की ज़रूरत|की आवश्यकता|पहन(ना|नी|ने|ूं)|ले (जाऊं|जाना|जानी|जाने)|लूं|chahiye|p(e|a)hnu)';

export const adviceWords: AdviceWords = {
  gear: {
    umbrella: 'छात(ा|े), छतरी, छत्री, अ(ं|म्)ब्रेला, ch(|h)(a|aa)t(a|e), ch(|h)at(|a)ri, umbrella',
    raincoat: 'रेन(| )(कोट|जैकेट|बूट), बरसाती, गम(| )बूट, (बारिश|रबड़|रबर) के जूते, rain(| )coat, bars(a|aa)ti',
    boots: '',
    coat: `(कोट|जैकेट|स्वेटर|coat|jacket|sweater) ${NEEDED},
      (कोट|ओवरकोट|जैकेट|जाकेट|स्वेटर|स्वेट शर्ट|हुडी|शॉल|जर्सी|coat|jacket|s(w|v)e(a|)t(e|a)r|hoodie|shawl)?, (${WARM}|ऊनी|ooni) ${CLOTHES}`,
    gloves:
      '(दस्तान(ा|े|ों|ो)|ग्लव्स|टोपी|हैट|मफ़लर|स्कार्फ़|थर्मल|बूट|dastane|topi|muffler|gloves|hat|scarf|boots|बूट्स)?, (बर्फ़|सर्दियों) के (जूते|कपड़े)',
    shorts:
      '(शॉर्ट्स|निक्कर|नेकर|(हाफ़|आधी) (पैंट|बाजू|बांह|आस्तीन)|टी(| )शर्ट|सैंडल|चप्पल|स्कर्ट|shorts|nikkar|t(| )shirt|half pant)?',
    clothes: `पहन*?, ${CLOTHES}?, पोशाक?, ड्रेस?, पैंट?, जींस?, क्या पैक?, p(e|a)h(n|an|en)*?, kya pack?`,
    sunscreen: 'सन(| )(स्क्रीन|ब्लॉक|बर्न|क्रीम|लोशन), सनस्क्रीम, टैनिंग?, sun(| )(screen|cream|block), tanning?',
    sunglasses: `धूप (का|के) चश्म(ा|े), सन(| )ग्लास*, (|काला |काले )चश्म(ा|े)?, गॉगल्स?, dh(oo|u)p ka chashma, chashm(a|e)?, sunglasses?, goggles?`,
    watering:
      '(पौधों|पौधे|पेड़ों|गमल(ों|े)|क्यार(ी|ियों)|बगीचे|लॉन|खेत|खेतों|फ़सल|गेहूं|धान) (को|में) पानी?, सिंचाई?, सींच*?, (p(au|o)dh(o|on|e)|gaml(o|on|e)|khet|fasal) (ko|me|mein) p(a|aa)ni?, sinchai?',
    windows: 'खिड़क(ी|ियां|ियों)(| बंद कर)?, khi(d|r)ki(|yan|ya)(| band kar)?',
    windscreen: 'विंड(| )(स्क्रीन|शील्ड)?, (गाड़ी|कार) के शीशे?, wind(screen|shield)?',
  },
  activities: {
    outdoors: `${SHALL_I.goOut}, ${OUTSIDE} (जा|निकल|बैठ)(|ना|ने), ${OUTSIDE} (ja|jaa|nikal|baith)(|na|ne), (पार्क|park) (|ले |le )(जा|जाने|ja|jane),
      (जाना|j(a|aa)na) ${GOOD}, घूम*, आउटिंग, सैर सपाटा, gh(oo|u)m(|ne|na), outing`,
    walking: 'सैर, टहल*, वॉक, पैदल, sair, t(e|a)h(|a|e)l(|ne|na), walk, walking, paidal',
    running: 'दौड़*, जॉगिंग, रनिंग, मैराथन, d(au|o)d(ne|na), daud, jogging, running',
    cycling: 'साइकिल, साईकिल, सायकल, साइकल, साइ(कि|क्)लिंग, cycle, cycling, saikil',
    motorbike: 'बाइक, मोटर(| )साइकिल, स्कूटर, स्कूटी, bike, scooty, scooter',
    hiking: 'ट्र(े|ै)किंग, ट्रेक, हाइकिंग, चढ़ाई, पदयात्रा, trek, trekking, hiking',
    sport: `क्रिकेट, फ़ुटबॉल, टेनिस, गोल्फ़, बैडमिंटन, हॉकी, कबड्डी, वॉलीबॉल, खेल(ने|ना), खेल सक(ता|ती|ते), cricket, football, tennis, badminton, golf, khel(|ne|na)`,
    picnic: 'पिकनिक, picnic',
    barbecue: 'बारब(े|ी)क्यू, बार्बेक्यू, barbe(c|q)ue, bbq',
    camping: 'कै(ं|म्)पिंग, तंबू, टेंट, camping',
    beach: '(समुद्र|समंदर) (तट|किनारे), बीच (पर|पे|जाने|जाना), beach',
    swimming: 'तैर*, स्विमिंग, tair(|ne|na|aki), swimming',
    sailing: 'सेलिंग, नौकायन, पाल नौका, sailing',
    watersports: 'बोटिंग, नाव, नौका विहार, राफ़्टिंग, कयाकिंग, boating, rafting, kayaking',
    surfing: 'सर्फ़िंग, surfing',
    fishing: 'मछली पकड़*, फ़िशिंग, mach(|h)li pakad*, fishing',
    skiing: 'स्कीइंग, स्की, skiing',
    kite: 'पतंग*, patang, patangbazi',
    drone: 'ड्रोन, drone',
    stargazing: `(तारे|सितारे) (देख|दिख)*, तारे, t(a|aa)re (dekh|dikh)*, ${SHALL_I.seeStars}`,
    driving: '(गाड़ी|कार) चला(|ना|ने), ड्राइव, ड्राइविंग, (gadi|gaadi|car) chala(|na|ne), drive, driving',
    gardening: 'बागवानी, बागबानी, घास काट*, कटाई, बु(आ|वा)ई, छिड़काव, पुताई, bagwani, katai, gardening',
    painting: '',
    spraying: '',
    laundry: `${CLOTHES} (|बाहर |bahar )(सुख|सूख|धो|sukh|sookh|dho)*, सुखा(|ने|ना|एं), sukha(ne|na), ${SHALL_I.dryClothes}`,
    carWash: '(गाड़ी|कार) (धो|धुल|वॉश)*, (gadi|gaadi|car) (dho|dhul|wash)*',
  },
};
