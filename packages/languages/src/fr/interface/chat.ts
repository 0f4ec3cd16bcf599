import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Demander',
  askBar: 'Posez une question météo',
  forecastFrom: (when) => `prévisions\u00a0: ${when}`,
  welcome: 'Que voulez-vous savoir\u00a0?',
  scope: 'Pluie, vent, tenue à prévoir ou meilleur moment pour sortir, ici ou dans toute autre ville.',
  conversation: 'Conversation',
  question: 'Votre question',
  placeholder: 'Écrivez dans votre langue',
  send: 'Envoyer',
  startOver: 'Nouvelle conversation',
  suggestions: 'Questions suggérées',
  answering: 'Je consulte les prévisions',
  busy: 'Service saturé, réessayez dans un instant.',
  measures: {
    precipProb: 'Risque de précipitations',
    precipMm: 'Précipitations',
    tempC: 'Température',
    windKmh: 'Vent',
    uvIndex: 'Indice UV',
  },
  upTo: (value) => `jusqu’à ${value}`,
};
