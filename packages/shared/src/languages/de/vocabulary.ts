import { stemmer } from '@orama/stemmers/german';
import { stopwords } from '@orama/stopwords/german';

import { parseWordGroups, parseWords, type VocabularyDefinition } from '../vocabulary-definition';

export const DE_VOCABULARY: VocabularyDefinition = {
  stopWords: [
    ...stopwords,
    ...parseWords('wann wer wen wem warum wieso wohin woher worüber womit dass beim wurde konnte'),
  ],
  genericWords: parseWords(`
    gehen machen tun nehmen geben kommen sagen erzählen sprechen schreiben erwähnen denken fühlen
    wissen sehen passieren ding sache art mal tag zeit letzte erste zuletzt schon oft lange mehr tagebuch`),
  referringWords: parseWords('er ihn ihm sie dort da dabei danach davor dazu darüber damals sonst'),
  continuationWords: parseWords('und aber'),
  irregularForms: parseWordGroups(`
    gehen ging gegangen, tun tat getan, nehmen nahm nimmt genommen, geben gab gibt, kommen kam,
    sprechen sprach spricht gesprochen, schreiben schrieb, denken dachte, wissen weiß wusste,
    sehen sah sieht, essen aß isst gegessen, trinken trank getrunken, finden fand gefunden,
    fahren fuhr, fliegen flog, laufen lief, lesen las liest, schlafen schlief, singen sang gesungen,
    schwimmen schwamm geschwommen, treffen traf trifft getroffen, helfen half hilft geholfen,
    bringen brachte, bleiben blieb, verlieren verlor, gewinnen gewann gewonnen, beginnen begann begonnen,
    vergessen vergaß, bekommen bekam, leihen lieh, rufen rief, ziehen zog, brechen brach gebrochen,
    sterben starb gestorben, tragen trug, sitzen saß gesessen, stehen stand, liegen lag,
    streichen strich, schneiden schnitt, entscheiden entschied, empfehlen empfahl empfohlen,
    anrufen angerufen, einkaufen eingekauft, aufräumen aufgeräumt, einladen eingeladen,
    abholen abgeholt, ausgeben ausgegeben, anfangen angefangen, aufstehen aufgestanden,
    umziehen umgezogen umzug, mitbringen mitgebracht, ausleihen ausgeliehen, anmelden angemeldet,
    üben geübt, säen gesät, ei eier`),
  stem: stemGermanWord,
  hasCompounds: true,
};

// The stemmer keeps the "ge" of a participle and the "t" of verb endings: gekauft, kaufte, kaufen.
function stemGermanWord(word: string): string {
  const withoutPrefix = word.replace(/^(ab|an|auf|aus|ein|mit|um|vor|zu)?ge(?=.{3,}(t|en)$)/, '$1');
  return stemmer(withoutPrefix.replace(/(?<=.{4})innen$/, 'in')).replace(/(?<=.{3})e?t$/, '');
}
