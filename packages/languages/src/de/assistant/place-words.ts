import type { PlaceWords } from '../../assistant/lexicon';
import { placeNicknames } from './place-names';

export const placeWords: PlaceWords = {
  placeCues: `in, und in, wie (ist es|ists) in, in (der|den)?, nähe von, im raum, rund um,
    (reise|fahre|fliege|fahren|fliegen) nach, nach?, f(ü|ue)r?, und für?, bei?, auf?, von?, im?, am?, an der?,
    was ist mit?, wetter?, <wetter?, wetter(bericht|vorhersage)?, vorhersage?, nähe, (land|)kreis, raum?, region?,
    gegend (um|von), umgebung von, richtung?, z?`,
  placeForms: '-s>, -er>, -en>e, -ner>en',
  placeNicknames,
  countries: ['DE', 'AT', 'CH', 'LI'],
  here: `hier, zu(| )hause, daheim, bei (mir|uns), vor ort, lokal, örtlich, in (der|meiner) nähe, wo ich (bin|wohne),
    heimat(stadt|ort), wohnort,
    (mein|unser|dies)(|e|er|em|en) (|aktuellen )(gegend|stadt|ort|standort|region|umgebung|gebiet|position),
    bei uns (hier|daheim), hier bei (mir|uns), hierzulande, dahoam, dahei, in der (gegend|umgebung|region)`,
  spots: `(am|an den|zum|auf dem) (see|fluss|kanal|deich|platz|markt|berg),
    (im|in den) (wald|park|grünen|dorf|tal|stall), auf dem (land|feld|acker|hof|wasser), in (der|die) stadt,
    innenstadt, altstadt, zentrum, büro, schule, kita, kindergarten, uni, campus, stadion, sportplatz, spielplatz,
    golfplatz, tennisplatz, campingplatz, baustelle, pool, freibad, club, verein, friedhof, flughafen, autobahn,
    schrebergarten, stadtpark, koppel, zoo, biergarten,
    (auf|bei) der arbeit,
    an der (küste|see), am (meer|strand|hafen|bahnhof|stadtrand), in den bergen, im (gebirge|umland|vorort|garten), golfclub`,
  ordinaryEndings: `ung, ungen, keit, heit, schaft, ieren, iert, lich, liche, lichen, isch, ische, ischen, bar, sam,
    tion, tät, ete, eten, lein, fest, feier, party, tour, fahrt, arbeit, arbeiten, platz, zeit, tag, kurs, spiel, weg,
    stand, dienst, probe, stunde, gefahr, plan, pflanzen, blumen, bäume`,
};
