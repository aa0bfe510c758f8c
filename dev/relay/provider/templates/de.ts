import type { ReplyTemplates } from './reply-templates';

export const de: ReplyTemplates = {
  transcripts: [
    'Ich habe schon wieder Ja gesagt, ohne in meinen Kalender zu schauen. Der einzige ruhige Moment war der Spaziergang, und fast hätte ich ihn ausgelassen.',
    'Heute habe ich mal nicht am Schreibtisch gegessen. Ich hatte vergessen, wie gern ich an diesem Fenster sitze.',
    'Auf dem Heimweg habe ich meine Schwester angerufen. Wir haben zwanzig Minuten über nichts gelacht.',
  ],
  citations: [
    (date, quote) => `Am ${date} hast du gesagt: „${quote}“.`,
    (date, quote) => `Am ${date} hieß es: „${quote}“.`,
    (date, quote) => `Und am ${date}: „${quote}“.`,
  ],
  reflectivePattern: /fühl|ich (will|möchte|glaube|merke)|gemerkt|\bgern/i,
  session: {
    formatOpening: (quote) => `Ein Satz fällt heute auf: „${quote}“.`,
    elaboration: 'Das ist schnell gesagt und scheint doch viel von diesem Tag zu enthalten.',
    formatRecurrence: (phrase, dayCount) =>
      `Die Worte „${phrase}“ kamen inzwischen an ${dayCount} verschiedenen Tagen vor, vielleicht ist das also mehr als ein flüchtiger Gedanke.`,
    formatConnection: (quote) =>
      `Du hast auch gesagt: „${quote}“. Nebeneinander zeigen die beiden Sätze vielleicht, was deine Tage füllt und wofür du Platz haben möchtest.`,
    formatSummary: (quote) => `Im Mittelpunkt des Tages stand: „${quote}“.`,
  },
  crisis: {
    reflection:
      'Was du heute gesagt hast, ist wichtig, und es klingt nach einer großen Last.\n\nDu musst sie nicht allein tragen. Sprich bitte heute mit jemandem, dem du vertraust, oder mit einem Krisentelefon, und wähle den Notruf, wenn du jetzt in Gefahr bist.',
    tryItem: 'Schreib einem Menschen: „Ich habe einen schweren Tag. Können wir reden?“',
    noticeItem: 'Achte darauf, wer oder was dir etwas mehr Sicherheit gibt.',
    summary: 'Ein sehr schwerer Tag.',
  },
  skills: {
    selfAwareness: {
      question: 'Was ging in dir vor, kurz vor den Momenten, von denen du erzählst?',
      tryItem:
        'Halte morgen zwischen zwei Aufgaben inne und beende laut den Satz: „Gerade fühle ich …“',
      noticeItem: 'Achte darauf, was passiert, kurz bevor deine Stimmung kippt.',
    },
    selfCompassion: {
      question: 'Wie würdest du das erzählen, wenn es einem lieben Menschen passiert wäre?',
      tryItem:
        'Wenn morgen etwas schiefgeht, sag dir das Erste, was du einem Freund sagen würdest.',
      noticeItem: 'Achte auf deinen Ton mit dir selbst, wenn du spät dran bist.',
    },
    presence: {
      question: 'In welchem Moment warst du am meisten da?',
      tryItem: 'Such dir morgen eine gewöhnliche Minute aus und nenne drei Dinge, die du hörst.',
      noticeItem: 'Achte darauf, wohin deine Aufmerksamkeit geht, wenn nichts sie verlangt.',
    },
    boundaries: {
      question: 'Was würdest du für dich behalten, wenn es niemanden störte?',
      tryItem:
        'Wenn dich das nächste Mal jemand um Zeit bittet, sag „Ich schaue nach und melde mich“, und schau dann wirklich nach.',
      noticeItem: 'Achte darauf, was dein Körper in der Sekunde vor einem Ja tut.',
    },
    courage: {
      question: 'Was wäre der nächste kleine Schritt, wenn er nicht gelingen müsste?',
      tryItem: 'Nimm dir morgen zwei Minuten für etwas, das du aufschiebst.',
      noticeItem: 'Achte auf den Moment, in dem du fast etwas sagst und es dann lässt.',
    },
    gratitude: {
      question: 'Was davon würde dir fehlen, wenn es weg wäre?',
      tryItem: 'Erzähl morgen jemandem, welche Kleinigkeit von ihm oder ihr dir geblieben ist.',
      noticeItem: 'Achte auf eine Sache, die ohne dein Zutun gut läuft.',
    },
    patience: {
      question: 'Was davon braucht vielleicht einfach mehr Zeit?',
      tryItem: 'Lass beim nächsten Warten das Handy drei Atemzüge lang in der Tasche.',
      noticeItem: 'Achte darauf, wo im Körper du Eile zuerst spürst.',
    },
    clarity: {
      question: 'Wenn nur eines davon zählte, welches wäre es?',
      tryItem: 'Sag morgen vor dem Anfangen in einem Satz, was für den Tag genug wäre.',
      noticeItem: 'Achte darauf, wann du „ich sollte“ sagst und wessen Stimme das ist.',
    },
  },
  ask: {
    match: 'Das hast du dazu gesagt.',
    noMatch: 'In den Einträgen, die ich gelesen habe, steht das nicht. Das hier kommt am nächsten.',
    ignoredWords:
      'was wann wohin wer wie warum ich mich mir habe hat bin war der die das den dem ein eine und mit über für gesagt gemacht letzte letzten letztes letzter tag tage woche monat jahr heute gestern vor passiert wichtig beschäftigt aufgefallen diese dieser',
    wherePattern: /\bwo(hin)?\b/i,
    placeNamePattern: /\b(in|nach) (?!Hause)\p{Lu}\p{Ll}+/u,
  },
  review: {
    opening: {
      week: 'Ein Faden zieht sich deutlicher durch diese Woche als jeder andere.',
      month: 'Mit etwas Abstand betrachtet, kehrt der Monat immer wieder zu einem Thema zurück.',
    },
    contrast: 'Daneben lief noch etwas anderes mit, leiser.',
    closing: {
      week: 'Nichts davon muss geklärt sein, bevor die neue Woche beginnt.',
      month:
        'Verändert haben sich vielleicht weniger die Tage als das, was du in ihnen bemerkst. Eine Frage für den nächsten Monat.',
    },
    defaultTheme: 'Momente im Alltag',
  },
  topics: [
    {
      keyword: 'Grenzen',
      theme: 'Ja sagen, Nein sagen',
      pattern: /(ja|nein) (gesagt|sagen)|zugesagt/i,
    },
    { keyword: 'draußen', theme: 'Zeit draußen', pattern: /spazier|\bpark\b|\bfluss|draußen/i },
    {
      keyword: 'Arbeit',
      theme: 'Das Tempo der Arbeit',
      pattern: /arbeit|meeting|büro|schreibtisch/i,
    },
    {
      keyword: 'Familie',
      theme: 'Nähe zur Familie',
      pattern: /familie|mutter|vater|mama|papa|schwester|bruder/i,
    },
    { keyword: 'Schlaf', theme: 'Schlaf und Ruhe', pattern: /schlaf|müde/i },
    {
      keyword: 'Reise',
      theme: 'Unterwegs sein',
      pattern: /\b(ge|ver)?reis[et]|\bflug|hotel|urlaub/i,
    },
  ],
};
