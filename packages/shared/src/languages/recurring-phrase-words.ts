import type { LanguageCode } from './language-code';

/** Each list is words in their ordinary spelling, separated by white space. */
interface RecurringPhraseWords {
  /** Frequent in speech and empty as a topic, like a stop word. */
  filler: string;
  /** Joins two clauses, so no phrase runs across it. */
  connector: string;
  /** Changes the meaning of the next word, so no phrase starts just after it. */
  qualifier: string;
  /** Says that something has happened before. */
  repetition: string;
}

export const RECURRING_PHRASE_WORDS: Record<LanguageCode, RecurringPhraseWords> = {
  en: {
    filler: `think thought know knew mean guess suppose sure like just really actually basically
      quite pretty bit little lot lots kind sort thing things stuff something anything everything
      nothing one two three ten half first last next every much many even ever well okay ok oh um uh
      yeah maybe probably anyway though also still already now right way get gets got getting go goes
      going went gone come came make made take took put say tell told says seems felt feel today
      tonight yesterday tomorrow morning afternoon evening night day days week weeks month year years
      time times minute minutes hour hours ago back around whole rest end good nice new long`,
    connector: 'and but or because so then while when which until if',
    qualifier: `not no never always too don't doesn't didn't can't couldn't won't wouldn't wasn't
      isn't haven't hadn't shouldn't should keep`,
    repetition: 'again',
  },
  es: {
    filler: `creo pienso sé verdad bueno pues vale igual quizá realmente tipo poco cosa cosas así
      bien bastante rato hace hacer hecho hice ir fui voy va ser ver después luego ahora aquí hoy ayer
      mañana tarde noche día días semana mes año minutos hora horas dos tres diez media fin final`,
    connector: 'y e pero o porque aunque cuando mientras entonces',
    qualifier: 'no nunca siempre demasiado demasiada sin otra debería',
    repetition: 'vez',
  },
  fr: {
    filler: `pense crois sais vrai vraiment bon bah ben euh enfin genre voilà juste peu truc trucs
      chose choses bien très plus assez tout tous toute rien ça va vais fait faire allé allée coup
      même après avant aujourd'hui hier demain matin midi soir nuit jour jours journée semaine mois
      année minutes heure heures fois deux trois dix a y comme chez`,
    connector: 'et mais ou parce car donc puis alors quand si',
    qualifier: 'pas jamais toujours trop sans devrais',
    repetition: 'encore',
  },
  de: {
    filler: `glaube denke weiß eigentlich irgendwie halt eben mal einfach wirklich ganz ziemlich
      bisschen etwas sache sachen ding gut ja naja äh schon noch gerade geht ging gibt gab gemacht
      machen heute gestern morgen früh mittag abend abends nacht tag tage woche monat jahr minuten
      stunde stunden zwei drei zehn halbe paar`,
    connector: 'und aber oder weil denn dann dass wenn obwohl',
    qualifier: 'nicht kein keine keinen nie immer ohne sollte',
    repetition: 'wieder',
  },
  pt: {
    filler: `acho penso sei verdade tipo né pois bom bem assim realmente meio pouco bocado coisa
      coisas tudo nada vou vai ir fazer fiz faz ser ter lá aí agora ainda hoje ontem amanhã manhã
      tarde noite dia dias semana mês ano minutos hora horas dois duas três dez meia fim pra`,
    connector: 'mas ou porque então quando enquanto embora',
    qualifier: 'não nunca sempre sem outra devia',
    repetition: 'vez novamente',
  },
  it: {
    filler: `penso credo so vero davvero cioè tipo insomma comunque praticamente proprio po po' poco
      cosa cose roba bene molto tutto niente così fatto fare vado va andato andata stato stata ora
      adesso dopo prima oggi ieri domani stamattina stasera mattina pomeriggio sera notte giorno
      giorni giornata settimana mese anno minuti ore volta due tre dieci fine`,
    connector: 'ma però o perché quindi poi quando mentre',
    qualifier: 'non mai sempre troppo troppa senza dovrei',
    repetition: 'ancora',
  },
  // A Japanese word is listed by its kanji or katakana, without the hiragana that follow.
  ja: {
    filler: `思 気 感 言 行 来 見 少 本当 結局 多分 何 私 僕 俺 自分 人 事 時 今 今日 昨日 明日 今朝
      今夜 今週 先週 最近 毎日 一日 朝 昼 夜 夕方 午前 午後 時間 前 後 中 方 ちょっと なんとなく
      なんだか やっぱり とりあえず そういえば`,
    connector: 'でも そして だから それで',
    qualifier: '',
    repetition: 'また',
  },
};
