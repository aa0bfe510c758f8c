import { stemmer } from '@orama/stemmers/english';
import { stopwords } from '@orama/stopwords/english';

import { parseWordGroups, parseWords, type VocabularyDefinition } from '../vocabulary-definition';

export const EN_VOCABULARY: VocabularyDefinition = {
  stopWords: [...stopwords, 'a'],
  genericWords: parseWords(`
    go get make take give come put say tell talk write mention think feel know see happen use
    like thing something anything anyone someone kind type time day last first ever often
    much many long else also really usually recently lately ago please diary journal entry`),
  referringWords: parseWords('it that those they them their he him his she her there then else'),
  continuationWords: parseWords('and but so'),
  irregularForms: parseWordGroups(`
    become became, begin began begun, bite bitten, break broke broken, bring brought, build built,
    buy bought, catch caught, choose chose chosen, come came, dig dug, draw drew drawn,
    dream dreamt, drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen, feed fed,
    feel felt, fight fought, find found, fly flew flown flies, forget forgot forgotten,
    forgive forgave forgiven, freeze froze frozen, get got gotten, give gave given,
    go goes went gone, grow grew grown, hang hung, hear heard, hide hid hidden, hold held,
    keep kept, know knew known, lead led, learn learnt, leave left, lend lent, lose lost,
    make made, mean meant, meet met, pay paid, ride rode ridden, ring rang rung, run ran, say said,
    see saw seen, sell sold, send sent, shoot shot, sing sang sung, sit sat, sleep slept,
    speak spoke spoken, spend spent, stand stood, steal stole stolen, swim swam swum,
    take took taken, teach taught, tell told, think thought, throw threw thrown,
    understand understood, wake woke woken, wear wore worn, win won, write wrote written,
    die died dying, lie lied lying, try tried, cry cried,
    child children kid, person people, man men, woman women, foot feet, tooth teeth, mouse mice,
    goose geese, bus buses, loaf loaves, scarf scarves, dye dyed, tie tied,
    knife knives, shelf shelves, wife wives, mother mom mum, father dad`),
  stem: stemmer,
  hasCompounds: false,
};
