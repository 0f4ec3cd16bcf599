import type { Words } from '../../assistant/lexicon';

/** The place list has regions only. Départements that share a name with a town or an everyday word are left out. */
const DEPARTMENTS = `ain>bourg-en-bresse, aisne>laon, allier>moulins, alpes-de-haute-provence>digne-les-bains,
  hautes-alpes>gap, alpes-maritimes>nice, ardèche>privas, ardennes>charleville-mézières, ariège>foix, aude>carcassonne,
  aveyron>rodez, bouches-du-rhône>marseille, calvados>caen, cantal>aurillac, charente>angoulême,
  charente-maritime>la rochelle, corrèze>tulle, corse-du-sud>ajaccio, haute-corse>bastia, côte-d’or>dijon,
  côtes-d’armor>saint-brieuc, creuse>guéret, dordogne>périgueux, doubs>besançon, drôme>montélimar, eure>évreux,
  eure-et-loir>chartres, finistère>quimper, gard>nîmes, haute-garonne>toulouse, gers>auch, gironde>bordeaux,
  hérault>montpellier, ille-et-vilaine>rennes, indre>châteauroux, indre-et-loire>tours, isère>grenoble,
  jura>lons-le-saunier, landes>mont-de-marsan, loir-et-cher>blois, loire>saint-étienne, haute-loire>le puy-en-velay,
  loire-atlantique>nantes, loiret>orléans, lot>cahors, lot-et-garonne>agen, lozère>mende, maine-et-loire>angers,
  marne>reims, haute-marne>chaumont, meurthe-et-moselle>nancy, meuse>bar-le-duc, morbihan>vannes, moselle>metz,
  nièvre>nevers, oise>beauvais, orne>alençon, pas-de-calais>arras, puy-de-dôme>clermont-ferrand,
  pyrénées-atlantiques>pau, hautes-pyrénées>tarbes, pyrénées-orientales>perpignan, bas-rhin>strasbourg,
  haut-rhin>colmar, rhône>lyon, haute-saône>vesoul, saône-et-loire>mâcon, sarthe>le mans, savoie>chambéry,
  haute-savoie>annecy, seine-maritime>rouen, seine-et-marne>melun, yvelines>versailles, deux-sèvres>niort,
  somme>amiens, tarn>albi, tarn-et-garonne>montauban, var>toulon, vaucluse>avignon, vendée>la roche-sur-yon,
  haute-vienne>limoges, vosges>épinal, yonne>auxerre, essonne>corbeil-essonnes, hauts-de-seine>nanterre,
  seine-saint-denis>bobigny, val-de-marne>créteil, val-d’oise>cergy`;

const PROVINCES = `côte d’azur>nice, provence>marseille, camargue>arles, languedoc>montpellier, roussillon>perpignan,
  alsace>strasbourg, lorraine>metz, bourgogne>dijon, franche-comté>besançon, auvergne>clermont-ferrand,
  limousin>limoges, picardie>amiens, aquitaine>bordeaux, périgord>périgueux, pays basque>bayonne, béarn>pau,
  poitou>poitiers, touraine>tours, (|l’)île de ré>saint-martin-de-ré, (|l’île d’|île d’)oléron>saint-pierre-d’oléron,
  tahiti>papeete, canaries>santa cruz de tenerife, (baléares|majorque)>palma de mallorca, gaspésie>gaspé,
  estrie>sherbrooke, outaouais>gatineau, mauricie>trois-rivières, (région parisienne|idf)>paris,
  beaujolais>villefranche-sur-saône, vercors>villard-de-lans, luberon>apt, cotentin>cherbourg-en-cotentin,
  sologne>romorantin-lanthenay, morvan>autun, anjou>angers, berry>bourges, côte basque>biarritz,
  côte d’opale>boulogne-sur-mer, baie de somme>abbeville, (verdon|gorges du verdon)>castellane, paca>marseille,
  laurentides>saint-jérôme, charlevoix>baie-saint-paul, abitibi>val-d’or, région lyonnaise>lyon, dans le nord>lille,
  (saint|st)-malo>saint-malo, (sud-ouest|sud-est|nord-est|nord-ouest|dans le sud|dans le midi)>`;

const TOWNS = `paname>paris, roissy>roissy-en-france, barcelonne>barcelona, (bxl|bx)>bruxelles, mtl>montréal,
  havre>le havre, mans>le mans, caire>le caire, cap>le cap, aix>aix-en-provence, clermont>clermont-ferrand,
  chamonix>chamonix-mont-blanc, puy(|-en-velay)>le puy-en-velay, (|le )touquet>le touquet-paris-plage,
  sables-d’olonne>les sables-d’olonne, creusot>le creusot, lavandou>le lavandou, grau-du-roi>le grau-du-roi,
  croisic>le croisic, tréport>le tréport, (sainté|st-é)>saint-étienne, (marseilles|massilia)>marseille,
  stras>strasbourg, (montpel|mtp)>montpellier, tlse>toulouse, bdx>bordeaux, (saint|st)-trop>saint-tropez,
  cham>chamonix-mont-blanc, boulogne>boulogne-billancourt, brive>brive-la-gaillarde, charleville>charleville-mézières,
  cherbourg>cherbourg-en-cotentin, évian>évian-les-bains, thonon>thonon-les-bains, (|la )baule>la baule-escoublac,
  (montmartre|roland-garros|tour eiffel)>paris, la défense>courbevoie,
  (croix-rousse|part-dieu|tête d’or|fourvière)>lyon, casa>casablanca, ouaga>ouagadougou, kin>kinshasa,
  tana>antananarivo, tremblant>mont-tremblant, noirmoutier>noirmoutier-en-l’île, belle-île>le palais,
  puy du fou>les epesses, parc astérix>plailly, montpelier>montpellier, (saint|st)-jean-de-luz>saint-jean-de-luz,
  cap d’agde>agde, argelès>argelès-sur-mer, cap d’antibes>antibes, juan-les-pins>antibes, canet>canet-en-roussillon,
  romans>romans-sur-isère, chalon>chalon-sur-saône, digne>digne-les-bains, marne-la-vallée>serris,
  bassin d’arcachon>arcachon`;

const NEAR_A_TOWN = `(disney|disneyland|disneyland paris|eurodisney)>>serris, calanques>>cassis, (|l’)alpe d’huez>>huez,
  (dune du pilat|cap ferret)>>arcachon, (|lac )léman>>lausanne, futuroscope>>poitiers, serre-chevalier>>briançon,
  mont-(saint|st)-michel>>pontorson, hossegor>>capbreton, porquerolles>>hyères, sainte-victoire>>aix-en-provence,
  queyras>>guillestre, lac du bourget>>aix-les-bains, (|lac de )serre-ponçon>>embrun`;

/** The towns at their feet are too much warmer to speak for them. */
const HEIGHTS = `mont-blanc>, aiguille du midi>, (|mont )ventoux>, (|puy de )sancy>, (|mont )aigoual>, pic du midi>,
  (|col du )(galibier|tourmalet|lautaret)>, (canigou|vanoise|mercantour|écrins|chartreuse|belledonne)>,
  (la plagne|les arcs|avoriaz)>, (alpes|pyrénées|cévennes|massif central)>`;

export const placeNicknames: Words = `${DEPARTMENTS}, ${PROVINCES}, ${TOWNS}, ${NEAR_A_TOWN}, ${HEIGHTS},
  (méditerranée|atlantique|antilles|caraïbes|europe|asie|afrique|antarctique)>,
  code postal>`;
