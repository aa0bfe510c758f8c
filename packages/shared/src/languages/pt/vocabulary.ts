import { stemmer } from '@orama/stemmers/portuguese';
import { stopwords } from '@orama/stopwords/portuguese';

import { parseWordGroups, parseWords, type VocabularyDefinition } from '../vocabulary-definition';

export const PT_VOCABULARY: VocabularyDefinition = {
  stopWords: [
    ...stopwords,
    ...parseWords('onde aonde quais quanto quanta quantos quantas porque pra pro sobre lá ser ter'),
  ],
  genericWords: parseWords(`
    ir fazer dar tomar ficar dizer contar falar escrever mencionar pensar sentir saber ver acontecer
    poder querer coisa algo algum tipo vez vezes dia tempo último primeiro ultimamente diário`),
  referringWords: parseWords('isso disso nisso ele ela eles elas dele dela lá ali então depois'),
  continuationWords: parseWords('e mas'),
  irregularForms: parseWordGroups(`
    ir vou vai ia, fazer faço fiz fez fizemos feito, dar dou dei deu, dizer digo disse dito,
    ver vejo vi viu vimos visto, vir venho vim veio vieram, poder posso pude, querer quero quis,
    saber sei soube, trazer trago trouxe, ler leio li leu lido, ouvir ouço, pedir peço,
    perder perco, dormir durmo, sentir sinto, escrever escrito, abrir aberto, morrer morto,
    pão pães, mão mãos, cão cães, som sons`),
  stem: stemPortugueseWord,
  hasCompounds: false,
};

/** Endings that change a word's spelling in a way that the stemmer does not undo. */
const BASE_ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/[oa]es$/, 'ao'],
  [/(?<=..)a(cao|mento)s?$/, 'ar'],
  [/(?<=.[aeo])is$/, 'l'],
  [/ns$/, 'm'],
  [/quei$/, 'cou'],
  [/guei$/, 'gou'],
  [/(?<=..)ei$/, 'ou'],
];

function stemPortugueseWord(word: string): string {
  return stemmer(
    BASE_ENDINGS.reduce((base, [ending, baseEnding]) => base.replace(ending, baseEnding), word),
  );
}
