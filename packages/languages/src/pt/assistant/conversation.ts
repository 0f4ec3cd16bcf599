import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'Olá! O que você quer saber sobre o tempo?',
  thanks: 'De nada!',
  farewell: 'Até mais!',
  agreement: 'Mais alguma coisa sobre o tempo?',
  help: 'Pergunte sobre chuva, temperatura, vento, sol, qualidade do ar ou alertas, aqui ou em qualquer cidade, para até 7 dias. Também posso dizer o que vestir e a melhor hora para sair.',
  declined: 'Desculpe, só posso ajudar com a previsão do tempo.',
  lacking: 'Desculpe, não tenho esse dado. Posso falar de chuva, temperatura, vento, sol, qualidade do ar e alertas.',
  complaint: 'Desculpe. A previsão pode errar, e eu também: tente perguntar de outro jeito.',
  accuracy: 'Ela é mais confiável para os próximos dois ou três dias.',
  someSun: 'O sol aparece um pouco.',
  noSun: 'Pouco ou nenhum sol.',
  overLand: 'Para mar ou lago, só tenho o vento em terra, sem dados de ondas.',
  noSnowDepth: 'Não sei quanta neve há nas pistas.',
  noHail: 'Não deve cair granizo.',
  maybeHail: 'Pode cair granizo.',
  warningsNotCovered: 'Não recebo os alertas oficiais deste local, então consulte o serviço de meteorologia da região.',
  pollenNotCovered: 'Não tenho previsão de pólen para este local.',
  warningsUnavailable: 'Não consigo verificar os alertas oficiais no momento.',
  airUnavailable: 'Não consigo obter dados do ar nem de pólen no momento.',
  forecastUnavailable: 'Não consigo obter uma previsão atual para esse local. Tente daqui a pouco.',
  nearestTown: 'Usei a cidade da minha lista mais próxima do lugar que você pediu.',
  townsOnly: 'Tenho previsão para cidades, mas não para montanhas nem regiões amplas. Tente uma cidade próxima.',
  placeOffline: 'Sem conexão, só posso responder sobre seus locais salvos.',
  dry: 'Sem chuva.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `A previsão cobre só 7 dias, de agora até ${last}.`,
  partly: ({ last }) => `É o que consigo ver: a previsão cobre só 7 dias, até ${last}.`,
  missing: ({ when }) => `A previsão não traz esse dado ${when}.`,
  unknownPlace: ({ name }) => `Não conheço nenhum lugar chamado “${name}”. Tente uma cidade maior por perto.`,
  source: ({ name, updated }) => `Eu uso a previsão${maybe` fornecida por ${name},`} atualizada ${updated}.`,
  otherLanguage: ({ languages }) => `Desculpe, não entendi. Respondo sobre o tempo nestes idiomas: ${languages}.`,
  offline: ({ when }) => `Você está sem conexão, então usei a previsão salva ${when}.`,
  summaryTitle: ({ weekday, place }) => `${place}, ${lower(weekday)}`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${FALLS[what]} ${isLikely ? 'provável' : 'possível'}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Vento de força ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'E amanhã?',
  andWeekend: 'E no fim de semana?',
  andWind: 'E o vento?',
  rain: 'Vai chover?',
  temperature: 'Quantos graus vai fazer?',
  clothes: 'O que devo vestir?',
  sunscreen: 'Preciso de protetor solar?',
  rainStops: 'Quando para de chover?',
  umbrellaToday: 'Preciso de guarda-chuva hoje?',
  weatherTomorrow: 'Como fica o tempo amanhã?',
  weatherWeekend: 'Como fica o tempo no fim de semana?',
  frostTonight: 'Vai ter geada esta noite?',
  windToday: 'Vai ventar muito hoje?',
  bestDayOut: 'Qual é o melhor dia para caminhar?',
  warnings: 'Há algum alerta meteorológico?',
};
