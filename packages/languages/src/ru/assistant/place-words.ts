import type { PlaceWords } from '../../assistant/lexicon';

export const placeWords: PlaceWords = {
  placeCues: `в?, во?, на?, для?, под?, около?, возле?, рядом с?, насчёт?, погода?,
    в (городе|посёлке|селе|деревне|станице)?, для города, в г`,
  placeForms: `-ае>ай, -е>а, -е>, -и>ь, -и>я, -е>ь, -ле>ел, -е>я, -е>й, -е>о, -ы>а, -и>а, -у>а, -ю>я, -а>, -я>ь, -у>,
    -це>ец, -ке>ок, -ах>ы, -ах>и, -ях>и, -ом>ый, -ем>ий, -ом>ий, -ом>ое, -ой>ая, -ую>ая, -ых>ые, -их>ие, -ого>ый,
    -его>ий, -ого>ий, -ом>, -ой>а, -ью>ь, -я>й`,
  placeNicknames: `(питер|спб|петербург|ленинград)>saint petersburg, (мск|подмосковье)>moscow,
    (екб|ебург|екат)>yekaterinburg, (нск|новосиб)>novosibirsk, (нижний|нн)>nizhniy novgorod, ростов>rostov on don,
    ростов великий>rostov, владик>vladivostok, челны>naberezhnyye chelny, минводы>mineralnyye vody,
    (штаты|америка)>united states, бали>denpasar, крым>simferopol, камчатка>petropavlovsk kamchatsky,
    сахалин>yuzhno sakhalinsk, якутия>yakutsk, башкирия>ufa, кубань>krasnodar, чукотка>anadyr,
    (майорка|мальорка)>palma, тенерифе>santa cruz de tenerife, (эмираты|оаэ)>united arab emirates,
    (альпы|кавказ|европа|азия|африка|арктика|антарктида|скандинавия|прибалтика)>, сибирь>novosibirsk,
    урал>yekaterinburg, дальний восток>vladivostok, байкал>irkutsk, (красная площадь|кремль|вднх)>moscow,
    роза хутор>krasnaya polyana`,
  countries: ['RU', 'BY', 'KZ'],
  here: `здесь, тут, у нас, дома, поблизости, рядом со мной, где я (нахожусь|живу), местн*, в центре города,
    (мо(ём|его|ей|й)|наш(ем|его|ей)|эт(ом|ого|ой)|родном|текущ(ем|его)) (город|район|регион|област|мест)*`,
  spots: '',
  ordinaryEndings: '',
};
