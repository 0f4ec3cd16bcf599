import type { TimeWords } from '../../assistant/lexicon';

export const timeWords: TimeWords = {
  numbers: `0 zero, 1 (um|uma)?, 2 (dois|duas), 3 três, 3 (alguns|algumas|poucos|poucas)?, 4 quatro, 5 cinco, 6 seis, 7 sete, 8 oito, 9 nove, 10 dez,
    11 onze, 12 doze, 13 treze, 14 (catorze|quatorze), 15 quinze, 16 dez(e|a)sseis, 17 dez(e|a)ssete, 18 dezoito, 19 dez(e|a)nove,
    20 vinte, 30 trinta, 40 quarenta, 50 cinquenta, 60 sessenta, 70 setenta, 80 oitenta, 90 noventa`,
  multipliers: '100 cem, 1000 mil',
  ordinals: '1 primeiro?',
  days: '0 (hoje|hj|resto do dia), 1 (amanhã|amanhan|amn), 2 depois de amanhã',
  weekdays:
    '1 segunda(|-feira), 2 terça(|-feira), 3 quarta(|-feira), 4 quinta(|-feira), 5 sexta(|-feira), 6 (sábado|sáb), 7 domingo',
  // January is weak so that it can stand in "rio de janeiro".
  months: `1 janeiro?, 2 fevereiro, 3 março, 4 abril, 5 maio, 6 junho, 7 julho, 8 agosto, 9 setembro, 10 outubro, 11 novembro,
    12 dezembro`,
  // "No Natal" is Christmas, and "em Natal" the city.
  holidays: `101 ano novo, 421 (dia|feriado) de tiradentes, 1031 halloween, 1102 finados, 1224 (véspera de natal|consoada),
    1225 (o|no|do|pro|neste|nesse|dia de) natal, 1231 (réveillon|virada do ano|passagem de ano)`,
  dateOrder: 'dayFirst',
  parts: {
    earlyHours: 'madrugada',
    morning: 'manhã, manhãzinha, cedo, cedinho, ao amanhecer',
    midday: '(|à )hora (do|de) almoço, (|ao )almoço, (|a )meio do dia',
    afternoon: '(|à )tarde, (|à )tardinha, (ao|a) (fim|final|início|meio) da tarde, depois (do|de) almoço',
    evening:
      '(|à )noitinha, (|ao )(fim|final) do dia, (|ao )(começo|início) da noite, depois do (trabalho|expediente|jantar), hora (do|de) jantar, ao (anoitecer|pôr do sol)',
    night: '(|à )noite, anoite, noturn(o|a)',
    daytime: '(durante o|ao longo do|de) dia',
  },
  namedHours: '12 meio(| )dia, 24 meia(| )noite, 1 à uma?',
  clockShifts: '30 <e meia, 15 <e um quarto, -15 <menos um quarto, -15 (um quarto|quinze) (para as|pras)',
  timeUnits: {
    second: 'segundos',
    minute: 'minuto, min, 30 meia hora',
    hour: 'hora, h, hs, hrs, 6 horas?',
    day: 'dia, 3 dias?, 7 (semanal|estendida), 15 quinzena',
    week: 'semana',
    month: 'mês, meses, 1 mensal',
    year: 'ano',
  },
  periods: {
    now: 'agora, agr, agorinha, a(|c)tualmente, a(|c)tua(l|is)?, (neste|nesse|no|de) momento, (chovendo|nevando|ventando|garoando|está a (chover|nevar))?',
    soon: 'em breve, daqui a (pouco|pouquinho|bocado|nada), já já, prestes a',
    later: 'mais (tarde|logo), logo mais, logo?, depois?',
    weekend: '(fim|final) (de|da) semana, fds, findi',
    workweek: 'dias úteis, semana de trabalho',
    dayAfter: 'dia (seguinte|a seguir), no outro dia',
    past: 'ontem, anteontem, ultimamente',
    beyond:
      '(no|na|neste|nesse|nesta|nessa|este|esse|próximo|próxima) (verão|inverno|outono|primavera), páscoa, carnaval, semana santa, corpus christi',
  },
  links: {
    this: '(|n|d)(este|esta|estes|estas|esse|essa|esses|essas)',
    next: 'próxim(o|a|os|as), <que (vem|vêm|entra), <seguinte(|s)',
    last: 'últim(o|a|os|as), <passad(o|a)',
    hence: 'em, daqui (a|à), daqui, dentro de',
    ago: 'há, <atrás',
    from: 'desde, a partir (de|da|das|do), depois (de|da|das|do), após, de?, das?, do?, <em diante',
    until: 'até, antes (de|da|das|do), a?, às?, ao?',
    between: 'entre',
    and: 'e, ou, também, e (em|no|na|para|pra)',
    clock:
      'às, pelas, (por volta|perto|lá pelas|em torno) das, (para as|pras), ao?, a?, umas?, <(h|hs|hrs|hora|horas), <em ponto',
    am: '<am',
    pm: '<pm',
    minutesPast: '<e',
    minutesTo: '(para as|pras)?, <menos',
    date: '(|no |o )dia',
    not: 'em vez de, ao invés de',
    pastTense: 'choveu, chovia, nevou, geou, ventou, fez, fazia, esteve, estava, foi, houve, teve',
  },
};
