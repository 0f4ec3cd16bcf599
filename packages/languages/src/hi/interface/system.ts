import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'मौसम',
  location: 'आपकी लोकेशन से पूर्वानुमान और सबसे नज़दीकी वेबकैम खोजा जाता है। इसे कभी आपकी पहचान से नहीं जोड़ा जाता।',
  microphone: 'माइक्रोफ़ोन से आप बोलकर मौसम के बारे में पूछ सकते हैं।',
  speechRecognition: 'आवाज़ पहचानने की सुविधा आपके बोले हुए सवाल को टेक्स्ट में बदलती है।',
};
