import { stemmer } from '@orama/stemmers/spanish';

import { parseWordGroups, parseWords, type VocabularyDefinition } from '../vocabulary-definition';

// The Spanish list of @orama/stopwords holds content words such as "trabajo" and "acuerdo".
const STOP_WORDS = `
  a al ante con contra de del desde durante en entre hacia hasta para por según sin sobre tras
  el la lo los las un una unos unas y e o u ni pero sino que porque pues si aunque como cuando donde
  cual cuales quien quienes cuanto cuanta cuantos cuantas adonde
  yo tú él ella ello usted nosotros nosotras vosotros vosotras ellos ellas ustedes
  me te se nos os le les mí ti conmigo contigo mis tus su sus mío mía nuestro nuestra nuestros nuestras
  este esta esto estos estas ese esa eso esos esas aquel aquella aquello aquí ahí allí allá
  no ya muy más menos tan tanto también tampoco así aún todavía entonces luego antes después
  algo alguien algún alguno alguna algunos algunas nada nadie cada todo toda todos todas
  otro otra otros otras mismo misma mucho mucha muchos muchas poco
  ser soy eres es somos son era eras éramos eran fui fue fuimos fueron sido sea será sería
  estar estoy estás está estamos están estaba estábamos estaban estuve estuvo estuvimos estado
  haber he has ha hemos han hay había habían hubo
  tener tengo tienes tiene tenemos tienen tenía tenían tuve tuvo tenido
`;

export const ES_VOCABULARY: VocabularyDefinition = {
  stopWords: parseWords(STOP_WORDS),
  genericWords: parseWords(`
    ir hacer dar poner tomar decir contar hablar escribir mencionar pensar sentir saber ver pasar
    poder querer cosa tipo vez veces día tiempo último primero tal últimamente diario`),
  referringWords: parseWords('eso ese esa ello ella ellos ellas allí ahí allá entonces después'),
  continuationWords: parseWords('y pero'),
  irregularForms: parseWordGroups(`
    ir voy iba vamos, hacer hago hice hizo hicimos hecho, dar doy di dio dimos dieron,
    poner pongo puse puso puesto, decir digo dice dije dijo dijeron dicho, ver veo vi vio vimos visto,
    poder puedo pude pudo, querer quiero quise quiso, saber supe supo, venir viene vine vino vinieron,
    traer traigo traje trajo, conducir conduje condujo, leer leí leyó, oír oí oyó, caer caí cayó,
    dormir duermo durmió, morir murió muerto, pedir pido pidió, sentir siento sintió,
    elegir elijo eligió, jugar juego jugué, pensar pienso, empezar empiezo empecé, volver vuelvo vuelto,
    costar cuesta, contar cuento, encontrar encuentro, perder pierdo, soñar sueño, doler duele,
    romper roto, escribir escrito, abrir abierto, almorzar almuerzo almorcé,
    probar pruebo, recordar recuerdo, cerrar cierro, despertar despierto, volar vuelo,
    luz luces, voz voces, pez peces`),
  stem: stemSpanishWord,
  hasCompounds: false,
};

// The stemmer does not undo spelling changes (lápices, pesqué, organicé), and knows some endings
// only with their accents, which folding has removed.
function stemSpanishWord(word: string): string {
  const baseWord = word
    .replace(/(?<=[aeiou])ces$/, 'z')
    .replace(/que$/, 'co')
    .replace(/ice$/, 'izo')
    .replace(/cion$/, 'ción');
  return stemmer(baseWord).replace(/(?<=...)i$/, '');
}
