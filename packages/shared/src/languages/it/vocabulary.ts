import { stemmer } from '@orama/stemmers/italian';
import { stopwords } from '@orama/stopwords/italian';

import { parseWordGroups, parseWords, type VocabularyDefinition } from '../vocabulary-definition';

export const IT_VOCABULARY: VocabularyDefinition = {
  stopWords: [
    ...stopwords,
    ...parseWords('quando cosa cos com qual quali quant me stato stata stati essere avere'),
  ],
  genericWords: parseWords(`
    andare fare dare prendere mettere dire raccontare parlare scrivere pensare sentire sapere vedere
    succedere potere volere qualcosa qualche tipo volta giorno tempo ultimo primo mai altro diario`),
  referringWords: parseWords('lui lei loro quello quella ciò allora poi dopo'),
  continuationWords: parseWords('e ma'),
  irregularForms: parseWordGroups(`
    andare vado va, fare fatto fatta, dare dato, dire detto dice, prendere preso, mettere messo,
    scrivere scritto, vedere visto, succedere successo, potere posso può, volere voglio vuole,
    leggere letto, bere bevuto bevo, venire vengo viene, uscire esco, chiedere chiesto,
    rispondere risposto, perdere perso, vincere vinto, rompere rotto, scegliere scelto,
    decidere deciso, spendere speso, correre corso, aprire aperto, chiudere chiuso, offrire offerto,
    scoprire scoperto, dipingere dipinto, piangere pianto, nascere nato, morire morto,
    vivere vissuto, conoscere conosciuto, promettere promesso, uomo uomini`),
  stem: stemItalianWord,
  hasCompounds: false,
};

// The "h" of "funghi" and "banche" only keeps the consonant hard before the plural's vowel.
function stemItalianWord(word: string): string {
  return stemmer(word).replace(/(?<=[cg])h$/, '');
}
