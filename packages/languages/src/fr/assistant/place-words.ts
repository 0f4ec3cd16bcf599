import type { PlaceWords } from '../../assistant/lexicon';
import { placeNicknames } from './place-names';

export const placeWords: PlaceWords = {
  placeCues: `à, près de, du côté de, (ville|village|commune|région) de, au?, aux?, en?, sur?, pour?, de?, du?, d-?,
    vers?, dans (le|la|les)?, et (pour|sur|en)?, météo?, temps?, et?`,
  placeForms: 'l->',
  placeNicknames,
  countries: ['FR', 'BE', 'CH', 'LU'],
  here: `ici, icitte, qu’ici, chez (moi|nous), à la maison, local(|e|ement), où (je suis|j’habite|je vis|je me trouve),
    (près|autour) de moi, dans le coin, (ma|notre|cette) (ville|région|zone|position|localité|commune|localisation),
    mon (quartier|coin|secteur|emplacement|village), par (ici|chez nous), où (on est|nous sommes),
    ville (natale|de résidence), à domicile, dans les (environs|parages),
    pour la maison, ma (ville natale|commune|région)`,
  spots: `piscine, parc, square, stade, club, bureau, école, collège, lycée, crèche, fac, campus, chantier,
    centre-ville, banlieue, aéroport, autoroute, périph, zoo, cimetière, écurie, chalet, base de loisirs,
    (au|du|sur le) (lac|port|marché|golf|camping|boulot|travail|village|terrain), en (ville|forêt),
    à la (campagne|ferme|plage|rivière),
    (en|à la) montagne, sur la côte, (au bord de la|à la|en) mer, dans (la vallée|le désert|le quartier|les marais), gare`,
  ordinaryEndings: `tion, tions, ement, ements, aient, erait, erais, erons, eront, issent, iser, ifier, euse, able,
    isme, iste, er, ir, dre, ant, age, ure, eur, ée, ées, erie, ance, ence, ité, ade, aire`,
};
