import type { SignInMailPhrases } from '../../en/mail/sign-in';

export const signInMail: SignInMailPhrases = {
  subject: 'आपका साइन इन कोड',
  intro: (site) => `${site} पर साइन इन करने के लिए यह कोड डालें:`,
  validity: 'यह 10 मिनट तक और सिर्फ़ एक बार के लिए मान्य है। इसे कभी किसी को न बताएँ।',
  notYou: 'अगर आपने कोड नहीं माँगा था, तो इस ईमेल को अनदेखा कर सकते हैं।',
};
