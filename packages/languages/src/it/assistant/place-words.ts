import type { PlaceWords } from '../../assistant/lexicon';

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

const CLOSE_BY = `lago maggiore>>verbania, lago d’iseo>>iseo, trasimeno>>castiglione del lago, lago di como>>como,
  lago di garda>>desenzano del garda, lago d’orta>>omegna, gardaland>>peschiera del garda, mirabilandia>>ravenna,
  malpensa>>gallarate, linate>>milano, conero>>sirolo`;

/** Too wide for one town to speak for, or too far above the nearest. */
const NO_TOWN = `(alpi|dolomiti|appennini|appennino|mediterraneo|adriatico|tirreno|caraibi|europa|asia|africa)>,
  (antartide|monte bianco|monte rosa|cervino|cervinia|gran paradiso|monviso|adamello|campiglio|madonna di campiglio)>,
  (cimone|monte cimone|corno alle scale|gran sasso|campo imperatore|majella|maiella|terminillo|amiata|etna|vesuvio)>,
  (futa|passo della futa|raticosa|cisa|stelvio|passo dello stelvio|tonale|pordoi|marmolada|monte baldo|monte grappa)>,
  (tre cime|tre cime di lavaredo|misurina|alpe di siusi|plan de corones)>`;

export const placeWords: PlaceWords = {
  placeCues: `a, ad, tempo a, vicino (a|ad), dalle parti di, (città|provincia|comune|zona) di,
    (andare|vado|andiamo) a?, in?, (nel|nelle|negli)?, (su|sul|sulle)?, al?, all-?, di?, per?, e (per|in)?, meteo?,
    sull-?, tempo?, previsioni?, meteo (a|ad), meteo (di|per)?, temperatura (a|ad)`,
  placeForms: 'dell->, nell->, sull->',
  placeNicknames: `${AREAS}, ${TOWNS}, ${CLOSE_BY}, ${NO_TOWN},
    argentario>porto santo stefano, circeo>san felice circeo, langhe>alba, monferrato>casale monferrato,
    franciacorta>rovato, garfagnana>castelnuovo di garfagnana, mugello>borgo san lorenzo, cadore>pieve di cadore,
    val pusteria>brunico, val di fiemme>cavalese, val di non>cles, valsusa>susa, milano marittima>cervia,
    lignano>lignano sabbiadoro, san benedetto>san benedetto del tronto, (san siro|navigli)>milano, mondello>palermo,
    poetto>cagliari, bolo>bologna, sila>san giovanni in fiore, val d’orcia>pienza, lidi ferraresi>comacchio,
    val camonica>darfo boario terme, porretta>porretta terme, bassano>bassano del grappa,
    salsomaggiore>salsomaggiore terme, montecatini>montecatini terme, abano>abano terme, chianciano>chianciano terme,
    levico>levico terme, desenzano>desenzano del garda, peschiera>peschiera del garda, casalecchio>casalecchio di reno,
    lamezia>lamezia terme, castellammare>castellammare di stabia, civitanova>civitanova marche, oporto>porto,
    giardini margherita>bologna, (villa borghese|villa pamphili)>roma, (parco sempione|idroscalo)>milano,
    codice postale>`,
  countries: ['IT'],
  here: `qui, qua, casa, casa mia, da (me|noi), local(e|i), dove (sono|vivo|abito|mi trovo), vicino a me,
    da queste parti, dalle mie parti, in zona, nei dintorni,
    (mia|nostra|questa) (zona|città|posizione|area|località|regione), mio (paese|quartiere),
    (qui da noi|qui da me|qua da noi|dove siamo|dove sto|mio comune|qui vicino|qui intorno),
    città natale`,
  spots: `(piscina|club|circolo|parco|ufficio|scuola|asilo|università|campus|palestra|chiesa|stadio|spiaggia),
    (litorale|lungomare|aeroporto|zoo|giardino|cortile|fattoria|agriturismo|bosco|montagna|collina|colli|valle),
    (lago|fiume|campagna|periferia|centro|piazza|cantiere), centro commerciale, campo da golf,
    in (città|paese|collina|pianura), al (lavoro|parco|mare), all’(asilo|università|aeroporto)`,
  ordinaryEndings: `mente, ando, endo, armi, ermi, irmi, arsi, ersi, irsi, arci, arlo, arla, arli, iamo, eremo, erò,
    erà, ebbe, zione, zioni, issimo, issima, avo, avano`,
};
