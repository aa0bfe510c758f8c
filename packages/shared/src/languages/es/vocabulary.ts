import { stemmer } from '@orama/stemmers/spanish';

import type { VocabularyDefinition } from '../vocabulary-definition';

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

export const spanishVocabulary: VocabularyDefinition = {
  stopWords: STOP_WORDS.trim().split(/\s+/),
  stem: stemmer,
};
