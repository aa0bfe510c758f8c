import { stemmer } from '@orama/stemmers/french';
import { stopwords } from '@orama/stopwords/french';

import { parseWordGroups, parseWords, type VocabularyDefinition } from '../vocabulary-definition';

export const FR_VOCABULARY: VocabularyDefinition = {
  stopWords: [
    ...stopwords,
    ...parseWords('quand quoi comment combien pourquoi ça elles chez si plus très tout être avoir'),
  ],
  genericWords: parseWords(`
    aller faire prendre mettre donner dire parler écrire mentionner penser sentir savoir voir passer
    pouvoir vouloir chose quelque genre fois jour temps dernier premier déjà autre récemment journal`),
  referringWords: parseWords('ça cela lui eux ils elles celui celle ensuite alors'),
  continuationWords: parseWords('et mais'),
  irregularForms: parseWordGroups(`
    aller allé allée allés vais va, faire fait fais faisait, prendre pris prise prends, mettre mis mets,
    dire dit dis, écrire écrit écris, voir vu vue vois, savoir su sais, pouvoir pu peux peut,
    vouloir voulu veux veut voulait, boire bu bois, lire lu lis, recevoir reçu, venir venu vient,
    vivre vécu, naître né née, mourir mort, offrir offert, ouvrir ouvert, découvrir découvert,
    apprendre appris, comprendre compris, promettre promis, perdre perdu, vendre vendu,
    rendre rendu, entendre entendu, répondre répondu, attendre attendu, courir couru,
    peindre peint, coudre cousu, connaître connu, apercevoir aperçu, œil yeux, travail travaux,
    payer paie, jeu jeux, feu feux`),
  stem: stemFrenchWord,
  hasCompounds: false,
};

// The stemmer knows the participle's endings only with their accent, which folding has removed.
function stemFrenchWord(word: string): string {
  return stemmer(word.replace(/ees?$/, 'é').replace(/(?<=[eo]u)x$/, ''));
}
