import type { PlaceWords } from '../../assistant/lexicon';

/** Initials that are also words or units (se, to, ms) are left out. */
const STATES = `sp>são paulo, rj>rio de janeiro, (mg|minas)>belo horizonte, rs>porto alegre, sc>florianópolis,
  pr>curitiba, df>brasília, mt>cuiabá, pb>joão pessoa, rn>natal, acre>rio branco,
  espírito santo>vitória`;

const AREAS = `abc(| paulista)>santo andré, baixada santista>santos, baixada fluminense>duque de caxias,
  região dos lagos>cabo frio, vale do paraíba>são josé dos campos, serra gaúcha>caxias do sul,
  serra catarinense>são joaquim,
  (copacabana|ipanema|leblon|(|barra da )tijuca)>rio de janeiro,
  (ibirapuera|avenida paulista)>são paulo, porto de galinhas>>ipojuca, algarve>faro, alentejo>évora, minho>braga,
  trás-os-montes>vila real, madeira>funchal, canárias>santa cruz de tenerife, açores>ponta delgada`;

const TOWNS = `sampa>são paulo, rio>rio de janeiro, (bh|beagá)>belo horizonte, floripa>florianópolis, poa>porto alegre,
  bsb>brasília, cwb>curitiba, ssa>salvador, sjc>são josé dos campos, foz>foz do iguaçu, mogi>mogi das cruzes,
  ribeirão>ribeirão preto, gaia>vila nova de gaia,
  figueira>figueira da foz`;

export const placeWords: PlaceWords = {
  placeCues: `em, e em, perto (de|do|da), (cidade|município|região|ilha) (de|do|da), (no|na|nos|nas)?, (de|do|da)?,
    (para|pra|pro)?, para (o|a)?, e (no|na|para|pra)?, tempo?, tempo (no|na)?, clima?, previsão?, previsão do tempo?,
    tempo em`,
  placeForms: '',
  placeNicknames: `${STATES}, ${AREAS}, ${TOWNS},
    (alpes|andes|amazônia|pantanal|patagônia|mediterrâneo|caribe|atlântico|antártida|europa|ásia|áfrica)>,
    serra (da estrela|da mantiqueira|do mar|do rio do rastro|da canastra)>, monte (verde|roraima)>,
    pico (paraná|da bandeira|da neblina|das agulhas negras|do marumbi|do areeiro|ruivo)>,
    (bc|camboriú)>balneário camboriú, (jampa|jp)>joão pessoa, udi>uberlândia, jf>juiz de fora,
    (sbc|são bernardo)>são bernardo do campo, rio preto>são josé do rio preto, angra>angra dos reis,
    noronha>fernando de noronha, (trancoso|arraial d’ajuda)>>porto seguro, praia da pipa>>tibau do sul,
    morro de são paulo>>cairu, maresias>>são sebastião, ilha do mel>>paranaguá, caiobá>matinhos,
    chapada diamantina>>lençóis, chapada dos veadeiros>>alto paraíso de goiás, lençóis maranhenses>>barreirinhas,
    (barigui|ctba)>curitiba, (pampulha|belô)>belo horizonte, (maracanã|cristo redentor)>rio de janeiro,
    caparica>costa da caparica, (ny|nyc)>new york, gyn>goiânia, ilha grande>>angra dos reis, interlagos>são paulo,
    búzios>armação de búzios, (jericoacoara|jeri)>>camocim, canoa quebrada>>aracati, praia do forte>>mata de são joão,
    itapoá>>guaratuba, (garopaba|praia do rosa)>>imbituba, urubici>>são joaquim, cumbuco>>caucaia, holambra>>jaguariúna,
    gerês>>terras de bouro, (pedreira paulo leminski|arena da baixada|couto pereira)>curitiba,
    (morumbi|itaquerão|allianz parque)>são paulo, mineirão>belo horizonte, (jurerê|canasvieiras)>florianópolis,
    praia dos carneiros>tamandaré,
    (código postal|cep)>`,
  countries: ['BR', 'PT'],
  here: `aqui, cá, (|em )casa, loca(l|is), onde (|eu )(estou|moro|vivo), perto de mim, por perto,
    (minha|nossa|esta|nesta) (cidade|região|zona|área|localização|localidade|terra), meu bairro,
    (aki|aq|por aqui|aqui em casa|onde (tô|estamos)|minha rua|meu município)`,
  spots: `(piscina|clube|parque|escritório|escola|colégio|creche|faculdade|facul|universidade|campus|academia|ginásio),
    (igreja|estádio|quadra|praia|lago|lagoa|represa|litoral|orla|aeroporto|shopping|zoológico|jardim|quintal),
    (sítio|chácara|fazenda|roça|mata|floresta|montanha|morro|campo|centro|praça|obra), (clube|campo) de golfe,
    (na|pela) (cidade|baixa), no (trabalho|serviço|bairro), (ao|no|pro) (parque|parquinho), na serra`,
  ordinaryEndings: `mente, ando, endo, indo, amos, emos, imos, aram, eram, ava, avam, ção, ções, mento, íssimo, íssima,
    zinho, zinha, asse, esse`,
};
