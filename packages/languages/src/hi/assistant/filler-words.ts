import type { Words } from '../../assistant/lexicon';

/** Past forms that do not put कल behind us: "I wanted to know", "if it rained", "it is overcast". */
const NOT_PAST = `(जानना|पूछना|जाना|करना|चाहता|चाहती|चाहते|सोच रहा|सोच रही|सोच रहे|प्लान) (था|थी|थे), (हुई|हुआ|पड़ी|गिरी) (है|तो),
  (j(a|aa)nna|p(u|oo)chna|j(a|aa)na|karna|chaht(a|i)|soch r(a|)h(a|i)|plan) (tha|thi), (hui|hua) (hai|h|to|toh)`;

/** These ask how likely it is, and not how much falls. */
const HOW_LIKELY = `कितन(ा|ी|े) (संभावना|सम्भावना|चांस|आसार|प्रतिशत|परसेंट), (संभावना|सम्भावना|चांस|आसार) कितन(ा|ी|े),
  kitn(a|i|e) (chance|chances|percent|sambhavna), (chance|chances|sambhavna) kitn(a|i|e)`;

/** Before a verb, नहीं does not rule out the time that it follows. */
const NEGATED_VERBS = `(नहीं|नही) (है|हैं|होगी|होगा|आएगी|आएगा|रहेगी|रहेगा|पड़ेगी|पड़ेगा|चलेगी|गिरेगी|निकलेगी),
  (nahi|nahin|nhi) (hai|h|hog(i|a)|aayeg(i|a)|raheg(i|a)|padeg(i|a)|chalegi|giregi|niklegi)`;

const DEVANAGARI = `-ों, -ें, का, के, की, को, में, मे, से, पर, पे, तक, ने, लिए, लिये, के (लिए|लिये|बारे में|दौरान|हिसाब से|अनुसार|मुताबिक), बारे में, साथ, साथ में, पास, बिना, बगैर, तरफ़, ओर, ऊपर, नीचे, आगे, पीछे, भर,
  मैं, मैंने, मुझे, मुझको, मेर(ा|ी|े), हम, हमें, हमको, हमार(ा|ी|े), आप, आपको, आपक(ा|ी|े), आपने, तुम, तुम्हें, तुमने, तुम्हार(ा|ी|े), तू, अपन(ा|ी|े), यह, ये, वह, वो, वे, इस(|े|का|की|के), उस(|े|का|की|के), इन, उन(|का|की|के),
  वहां, उधर, जहां, कहीं, कहां, किधर, क्या, कया, कैस(ा|ी|े), केसा, किस, कौन(| )(सा|सी|से), कोई, किसी, कुछ, सब, सभी, सार(ा|ी|े), हर, पूर(ा|ी|े), बाकी, दोनों, ऐस(ा|ी|े), जैस(ा|ी|े), वैस(ा|ी|े), इतन(ा|ी|े), सा, सी,
  कि, तो, भी, ही, ना, न, नहीं, नही, मत, अगर, यदि, लेकिन, मगर, क्योंकि, ताकि, जो, जब, तब, फिर, कभी, हमेशा, दोबारा, बार, बस, सिर्फ़, केवल, शायद, ज़रूर, सच, सच में, वाकई, वास्तव में, बिल्कुल, लगभग, करीब, ज़रा, जल्दी, देर, लगातार, रुक रुक कर,
  है, हैं, हूं, हू, हुं, हे, हो, हों, हो(गा|गी|ंगे|ंगी|ना|नी|ने|ता|ती|ते), हुए, वाल(ा|ी|े), आने वाल(ा|ी), चाहिए, चाहिये, ग(या|ई|ए|यी), (कि|दि|लि)या, (की|दी|ली)जि(ए|ये), (बता|दिखा|दे|कर|सुना) दो, (बता|दिखा|दे|खोज|ढूंढ) सक(ते|ती),
  (रह|कर|पड़|लग|चल|निकल|गिर|रख|देख|दिख|मिल|जान|चाह|पूछ|सोच|बोल|कह|पहुंच|खिल|बच|खोज|जांच|खोल|छोड़|चढ़|चमक|लौट|खुल|बन|डाल)(|ा|ी|े|ो|ूं|ना|नी|ने|ता|ती|ते|ेगा|ेगी|ेंगे|ेंगी|ूंगा|ूंगी|कर|के|िए),
  (जा|आ|ला|बता|दिखा|लगा|छा|सुना|उड़ा)(|ओ|ए|एं|ये|यें|ई|या|ऊं|ना|नी|ने|ता|ती|ते|एगा|एगी|येगा|येगी|एंगे|ऊंगा|ऊंगी|कर|इए|इये), चला(|ना|ने|ऊं), (ले|दे)(|ं|ना|नी|ने|ता|ती|ते|कर|के), लो, लूं, दूं, बदल(|ेगा|ने), सुनो, सुनिए,
  कृपया, कृपा, प्लीज़, अरे, यार, भाई, भैया, दोस्त, एलेक्सा, अलेक्सा, ओली, ऑली, गूगल, सिरी, चेक, पता, मालूम, प्राप्त, प्रदर्शित, प्रदान, पुष्टि, उपयोग, इस्तेमाल, पैक, ऐप,
  स(ं|म्)भावना, संभव, संभावित, आसार, उम्मीद, आशंका, अंदेशा, अपेक्षा, अपेक्षित, अनुमान, अनुमानित, भविष्यवाणी, चांस, चांसेस, खतरा, डर, चिंता, संकेत, ज़रूरत, ज़रुरत, ज़रूरी, आवश्यकता, आवश्यक्ता, आवश्यक, शीतकालीन, बढ़, की कोई खबर, में बदल(ो|ें), राहत, बदलाव,
  हाल, हालचाल, हालात, हालत, मिज़ाज, स्थिति, जानकारी, विवरण, ब्यौरा, रिपोर्ट, अपडेट, डिटेल, विभाग, आईएमडी, स्तर, लेवल, सूचकांक, इंडेक्स, पैमान(ा|े), स्केल, मतलब, गति, रफ़्तार, स्पीड, दिशा, औसत, सामान्य, तरह, प्रकार, जारी, बराबर,
  बहुत, काफ़ी, ज़्यादा, अधिक, कम, थोड़(ा|ी|े), हल्क(ा|ी|े), भारी, तेज़, धीमी, ज़ोरदार, मूसलाधार, झमाझम, कड़ाके, कड़ी, भीषण, भयंकर, घन(ा|े), खराब, बुरा, साफ़, स्पष्ट, ताज़ा, नवीनतम, विस्तृत, सुखद, शानदार, मोट(ा|ी|े), लंब(ा|ी|े), ऊनी, धूल, भर(ा|ी|े),
  समय, वक्त, टाइम, का समय क्या, खलल, असर, रुकावट, दिक्कत, परेशानी, रोज़, दिन भर, दिनभर, (पूरे|पूरा|सारा|सारे) दिन, शहर, सिटी, गांव, ज़िल(ा|े), राज्य, देश, इलाक(ा|े|ों), क्षेत्र, जगह, स्थान, घर, ऑफ़िस, दफ़्तर, काम, स्कूल, कॉलेज, पार्क, मैदान, स्टेडियम, पूल, छत, आंगन, बालकनी, बगीच(ा|े), खेत, फ़सल, मंदिर, सड़क, रास्ते, पहाड़,
  शादी, बारात, पार्टी, मैच, सफ़र, यात्रा, ट्रिप, प्लान, योजना, बच्च(ा|े|ों), परिवार, कुत्ते, गाड़ी, कार, बैग, जूते, क्रीम, लोशन, पानी, दुकान, क्लब, जन्मदिन, पापड़, अचार, अनाज, स्नान, दर्शन, पूजा, मेल(ा|े), हाईवे, बंद, शांत, आधार, ध्यान, सत्य, निकाल(|ना|नी|ने|ूं), ओढ़(ना|नी|ने|ूं), महसूस, बनानी, हिंदी, हिन्दी, संक्षेप, उत्तर, दक्षिण, पूर्व, पश्चिम`;

/** Of English it holds only the nouns that Hindi borrows, so that a question in English is still better explained as English. */
const LATIN = `ka, ke, ki, k, ko, me, mein, mei, m, se, par, pe, pr, tak, ne, liye, lie, (ke|k) (liye|lie|b(a|aa)re (me|mein)), s(aa|a)th(| me| mein), p(aa|a)s, bina, taraf, bhar,
  main, mai, mujh(e|ko), muj(e|he), mer(a|i|e|eko), hum, ham(|e|ein), hume(|in), (ha|hu)mar(a|i|e), aap(|ko|ka), ap, tum(|he|hara|ne), apn(a|i|e), ye(|h), yah, (w|v)o(|h), (is|us)k(a|i|e), (w|v)ah(a|an|aan), udhar, kah(a|an|in),
  kya, kyaa, kia, k(ai|e|a)s(a|i|e), kis, k(au|o)n(| )s(a|i|e), koi, kuch(|h), sab, har, p(oo|u)r(a|i|e), (p(oo|u)r(a|e)|s(a|aa)ra) din, din bhar, b(a|aa)ki, (ai|jai|wai)s(a|i|e), itn(a|i|e),
  to, toh, bhi, hi, na, nahi(|n), nhi, nai, agar, lekin, kyunki, jab, tab, (ph|f)ir, kabhi, bas, sirf, shayad, sach, bilkul, lagbhag, kar(i|ee)b, (z|j)ara, jaldi, der,
  hai, hain, h, he, hei, hu, hun, hoon, ho, ho(ga|gi|nge|ngi|na|ni|ne|ta|ti|te|gaa|gee|egi), hue, (w|v)(a|aa)l(a|i|e), chahi(ye|e), chaiye, chahye, ga(ya|yi|i|ye), (bata|bta|dikha|de|kar) do, (bata|dikha) sak(te|ti), badal (gaya|gayi|jayega|raha hai),
  (rah|reh|rh|kar|kr|pad|lag|chal|nikal|nikl|gir|rakh|dekh|dikh|mil|jaan|chah|puch|soch|bol|khul)(|a|i|e|o|u|un|na|ni|ne|ta|ti|te|ega|egi|enge|ke),
  (ja|jaa|aa|bata|bta|dikha|laga|chha|uda)(|o|ye|yi|ya|u|un|na|ni|ne|ta|ti|ega|egi|yega|yegi|enge|yenge|unga|ungi|iye), a(y|)eg(a|i), chala(na|ne|u), chaye, (le|de)(|na|ni|ne|kar|ke), lu, lun, loon, du, dun, doon, suno,
  kr(i|u)p(|a)ya, please, pl(z|s), ar(|r)e, y(aa|a|)r, bhai(|ya), bro, check, pata, pta, sambha(v|w)(|a)na, (aa|a)s(aa|a)r, umm(i|ee)d, anum(a|aa)n, chance(|s), possibility, khatra, (z|j)ar(u|oo)r(|at|i), r(a|aa)hat,
  h(aa|a)l, j(a|aa)nk(a|aa)ri, report, update, status, vibhag, imd, level, index, matlab, speed, raft(a|aa)r, disha, b(a|o)h(u|o)t, bht, k(a|aa)fi, (z|j)(y|)(a|aa)da, kam, thod(a|i), halk(a|i), bh(a|aa)ri, te(z|j), ghana, khar(a|aa)b, s(aa|a)f,
  samay, waqt, time, ka time kya, badlega, asar, dikkat, sh(e|a)h(a|e)r, city, gaon, jagah, ghar, office, kaam, school, college, park, chhat, khet, sadak, raste, pahad(|o|on), sh(a|aa)di, party, match, safar, trip, plan, bac(|c)h(e|o|on), g(a|aa)di, p(a|aa)ni, dukan, band, bag, car, jeb, balcony, ground, maidan, mandir, garden, (aa|a)ngan, road, highway, family, dost, nik(a|aa)l(ni|u), hindi, app`;

export const filler: Words = `${NOT_PAST}, ${HOW_LIKELY}, ${NEGATED_VERBS}, ${DEVANAGARI}, ${LATIN}`;
