import type { Words } from '../../assistant/lexicon';

const AREAS = `salento>lecce, gargano>vieste, (alto adige|sud(| )tirolo)>bolzano, trentino>trento, friuli>udine,
  emilia>bologna, (romagna|riviera romagnola)>rimini, brianza>monza, valtellina>sondrio, versilia>viareggio,
  maremma>grosseto, chianti>greve in chianti, ciociaria>frosinone, castelli romani>frascati, irpinia>avellino,
  cilento>agropoli, costiera amalfitana>amalfi, cinque terre>monterosso al mare, (gallura|costa smeralda)>olbia,
  (|isola d’)elba>portoferraio, eolie>lipari, canarie>santa cruz de tenerife,
  (baleari|maiorca)>palma de mallorca, val gardena>ortisei, val di fassa>canazei,
  torinese>torino, milanese>milano, bresciano>brescia, bergamasca>bergamo, varesotto>varese, veronese>verona,
  padovano>padova, vicentino>vicenza, trevigiano>treviso, modenese>modena, casertano>caserta, salernitano>salerno,
  barese>bari, palermitano>palermo, catanese>catania`;

const TOWNS = `aquila>l’aquila, spezia>la spezia, cairo>il cairo, aia>l’aia,
  reggio emilia>reggio nell’emilia, cortina>cortina d’ampezzo, sharm>sharm el-sheikh, ostia>lido di ostia,
  (parioli|trastevere|testaccio)>roma, (vomero|posillipo)>napoli`;

export const placeNicknames: Words = `${AREAS}, ${TOWNS},
  (alpi|dolomiti|appennini|appennino|mediterraneo|adriatico|tirreno|caraibi|europa|asia|africa|antartide)>`;
