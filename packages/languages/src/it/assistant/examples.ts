import type { Examples } from '../../assistant/language';

export const examples: Examples = {
  'Che tempo fa?': 'weather now',
  'sta piovendo': 'rain now',
  'piovera domattina': 'rain Tue 06:00-12:00',
  'meteo dopodomani': 'weather Wed',
  'piove stasera alle sette e mezza?': 'rain Mon 19:30',
  'vento domani alle otto meno un quarto': 'wind Tue 07:45',
  'pioggia mercoledì dalle 14 alle 17': 'rain Wed 14:00-17:00',
  'che tempo farà tra un’ora?': 'weather Mon 10:20',
  'tra due giorni fa freddo?': 'cold Wed',
  'che tempo faceva due giorni fa?': 'out_of_range',
  'supereremo i venti gradi questa settimana?': 'temperature:>20 Mon-Sun',
  'domani farà più caldo di oggi?': 'hot:more Tue, Mon',
  'che giorno fa più freddo?': 'cold:most Mon-Sun',
  'quando smette di piovere?': 'rain:stops Mon-Sun',
  'posso stendere i panni giovedì?': 'laundry Thu',
  'serve l’ombrello il quattordici maggio?': 'umbrella Fri',
  'pioverà domani? > e a Londra?': 'rain Tue @London',
  'meteo a Roccacannuccia': 'unknown_place',
  'grazie mille': 'small_talk',
  'quanto tempo ci vuole per cuocere un uovo': 'declined',
};
