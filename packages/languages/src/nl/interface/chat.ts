import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Vragen',
  askBar: 'Vraag naar het weer',
  forecastFrom: (when) => `verwachting van ${when}`,
  welcome: 'Wat wil je weten?',
  scope: 'Regen, wind, wat je aantrekt of de beste tijd om naar buiten te gaan, hier of ergens anders.',
  conversation: 'Gesprek',
  question: 'Je vraag',
  placeholder: 'Vraag het in je eigen taal',
  send: 'Versturen',
  startOver: 'Nieuw gesprek',
  suggestions: 'Voorgestelde vragen',
  answering: 'Ik bekijk de verwachting',
  busy: 'Het is druk, probeer het zo weer.',
  measures: {
    precipProb: 'Neerslagkans',
    precipMm: 'Neerslag',
    tempC: 'Temperatuur',
    windKmh: 'Wind',
    uvIndex: 'Zonkracht',
  },
  upTo: (value) => `tot ${value}`,
};
