import type { OtherWords } from '../../assistant/lexicon';

export const otherWords: OtherWords = {
  scripts: ['latin'],
  letters: 'ñ¿¡áéíóú',
  placeCues:
    'en, y en, cerca de, (ciudad|pueblo|provincia) de, viaj(e|o|ar) a, de?, para?, y para?, por?, tiempo?, clima?, qué tal?',
  placeForms: '',
  placeNicknames:
    '(cdmx|df)>ciudad de méxico, bcn>barcelona, (caba|bs as)>buenos aires, mallorca>palma, menorca>ciutadella, lanzarote>arrecife, gran canaria>las palmas de gran canaria, tenerife>santa cruz de tenerife',
  here: 'aquí, acá, casa, local, donde (estoy|vivo), cerca de mí, (mi|nuestra|esta) (zona|ciudad|ubicación|área|localidad|localización|región), mi (pueblo|barrio)',
  courtesies: {
    greeting: 'hola, buenas, buenos días, buenas tardes, cómo estás, qué onda, qué tal',
    thanks: 'gracias, te lo agradezco, muy amable',
    farewell: 'adiós, chao, chau, hasta (luego|pronto), nos vemos, buenas noches, eso es todo',
    agreement: 'sí, no, vale, bueno, bien, genial, perfecto, de acuerdo, entendido, dale, listo, ja(ja|jaja)',
    help: 'ayuda, qué (puedes|sabes) hacer, qué (|te )puedo preguntar(|te), (quién|qué) eres, cómo funciona(|s), cómo te llamas, qué idiomas',
  },
  offTopic: `pon?, ponme?, reproduc*, toca?, escuchar, canci(ón|ones), música, álbum, cantante, película, serie?, libro?, poema, radio, chiste, receta, juego?, jugar?,
    termostato, horno, nevera, calefacción, aire acondicionado, ventilador?, lámpara, luces, luz?, enciend(e|a), encender, prende, apag(a|ar), volumen, enchufe, aspiradora,
    (sube|baja|ajusta|cambia|aumenta|haz|hazme|prepara)?, alarma, despi(é|e)rtame, temporizador, recuérdame, recordatorio, calendario, agenda, reuni(ón|ones)?, cita?,
    evento?, lista?, qué tengo?, plan(|es)?, programad(o|a)?, pas(a|ó|ando)?, correo, email, tuit*, tweet, mensaje?, llam(a|ar)?, (envía|manda)?, notifica*?, avísame?,
    (añade|agrega|borra|elimina|cancela|crea|configura|establece)?, compr(a|ar)?, pid(e|o)?, pedir?, precio, cuesta, acciones, bolsa?, ventas, dólar(|es), banco?, reserv(a|ar)?,
    billete?, vuelo?, tren(|es)?, taxi?, autobús?, hotel?, restaurante?, tráfico?, noticia?, resultado?, cocin(a|ar)?, cocción, hornear, hervir, café?, pollo, pizza?, sopa, comida?,
    (cuánto|tengo|mucho|tanto|más|a) tiempo?, tiempo (libre|de espera|de viaje|de entrega), tarda(|r|rá)?, qué hora (es|son)?, (dime|es) la hora?, hora actual?, hora (en|de)?, horari(o|a)?, fecha?,
    qué día (es|cae)?, cambio climático, calentamiento global, fiebre, presión arterial, temperatura corporal, habitación?, traduc*, cómo se dice, defin*, quién?, capital de?,
    tuve?, mi vida?, dónde (está|hay)?, descríbeme?, describ(e|ir)?, titulares?, ajustes?, silencio?, audio(|libro)?, me gusta?, juega?, altavoz?, queja?, reanuda(|r)?`,
  filler: `-s, el, la, los, las, lo, un, una, al, del, de, a, en, con, sin, por, para, sobre, durante, según, hacia, como, que, q, k, cuál, cuáles, dónde, si, pero, ni, ya, aún, todavía,
    yo, me, mi, te, tu, se, su, nos, le, nuestr(o|a), usted, conmigo, est(e|a|o), es(e|a|o), algún, algun(o|a), algo, nada, tod(o|a), otr(o|a), mism(o|a), cada, tan, tanto, muy,
    much(o|a), poc(o|a), bastante, cuánt(os|as), es, son, ser, será(|n), sea, está(|n), estar, estará(|n), estaría, esté, estoy, estamos, hay, haber, habrá, haya, ha, he,
    hace(|n), hacer, hará, haga, haciendo, va(|n), voy, vamos, vaya, ir, irme, iré, tengo, tiene, tenemos, tener, tendr(é|á|emos), necesit*, necesario, falta, quiero, quisiera, gustaría,
    saber, sabes, dime, di, dice(|s), decir(|me), dame, das, dar(|me), dan, muestra(|me), enséñame, cuéntame, infórmame, mira(|r), ver, busca(|r), consulta(|r), comprueba, revisa, confirma, abre,
    crees, parece, supone, espera(|n|mos), espero, prevé, previst(o|a), pronosticad(o|a), anuncia(|n), viene, llega(|r|rá|remos), sigue, seguir(|á), vuelve, volver(|á), cae(|r|rá), sopla(|r|rá),
    llev(o|ar|arme|e), traer, traigo, coger, cojo, sacar, saco, usar, uso, poner(|me|se), pongo, echarme, salgo, salga, dejar, abrir, cerrar, significa, quiere,
    probabilidad(|es), posibilidad(|es), probable, posible, riesgo, porcentaje, informe, reporte, información, detalle, datos, nivel(|es), índice, velocidad, dirección, escala, media, promedio,
    fuerte, alt(o|a), baj(o|a), liger(o|a), grues(o|a), mal, mal(o|a), feo, lindo, bonito, normal, vigente, activ(o|a), encima, debajo, exactamente, entonces, pues, oye, favor, porfa, verdad, vez,
    allí, allá, ahí, ciudad, zona, centro, general, trabajo, trabajar, oficina, cole(|gio), escuela, calle, campo, montaña, sierra, costa, parque, coche, niño, bebé, perro, planta, boda, partido, aplicación, app, invierno, verano, lana, crema, cumpleaños, amigo, cierto, obtener, actualización, ambiente, exterior, norte, sur, momento, idea`,
};
