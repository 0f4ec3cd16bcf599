import type { Words } from '../../assistant/lexicon';

/** Initials that are also words or units (se, to, ms) are left out. */
const STATES = `sp>são paulo, rj>rio de janeiro, (mg|minas)>belo horizonte, rs>porto alegre, sc>florianópolis,
  pr>curitiba, df>brasília, mt>cuiabá, pb>joão pessoa, rn>natal, acre>rio branco,
  espírito santo>vitória`;

const AREAS = `abc(| paulista)>santo andré, baixada santista>santos, baixada fluminense>duque de caxias,
  região dos lagos>cabo frio, vale do paraíba>são josé dos campos, serra gaúcha>caxias do sul,
  serra catarinense>são joaquim,
  (copacabana|ipanema|leblon|(|barra da )tijuca)>rio de janeiro,
  (ibirapuera|avenida paulista)>são paulo, porto de galinhas>ipojuca, algarve>faro, alentejo>évora, minho>braga,
  trás-os-montes>vila real, serra da estrela>covilhã, madeira>funchal, canárias>santa cruz de tenerife, açores>ponta delgada`;

const TOWNS = `sampa>são paulo, rio>rio de janeiro, (bh|beagá)>belo horizonte, floripa>florianópolis, poa>porto alegre,
  bsb>brasília, cwb>curitiba, ssa>salvador, sjc>são josé dos campos, foz>foz do iguaçu, mogi>mogi das cruzes,
  ribeirão>ribeirão preto, gaia>vila nova de gaia,
  figueira>figueira da foz`;

export const placeNicknames: Words = `${STATES}, ${AREAS}, ${TOWNS},
  (alpes|andes|amazônia|pantanal|patagônia|mediterrâneo|caribe|atlântico|antártida|europa|ásia|áfrica)>`;
