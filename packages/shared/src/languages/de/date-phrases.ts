import type { DatePhraseTable } from '../date-phrase-table';

const NAMED_DATE = '({weekday}|{weekend}|{month}|{season}|{holiday})';
const COUNT = '({number}|ein|eine|einem|einer|einen)';
const THIS = '(diese|dieser|dieses|diesem|diesen)';
const LAST = `(letzte|letzter|letztes|letztem|letzten|vorige|voriger|voriges|vorigem|vorigen
  |vergangene|vergangener|vergangenes|vergangenem|vergangenen)`;
const BEFORE_LAST = '(vorletzte|vorletzter|vorletztes|vorletztem|vorletzten)';
const PERIOD = '({date}|{unit})';

export const DE_DATE_PHRASES: DatePhraseTable = {
  fillers: 'der|die|das|den|dem|des|zum',
  numbers: `eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf, dreizehn,
    vierzehn, fünfzehn, sechzehn, siebzehn, achtzehn, neunzehn`,
  tens: 'zwanzig, dreißig|dreissig, vierzig, fünfzig, sechzig, siebzig, achtzig, neunzig',
  ordinals: `erste|ersten|erster|erstes, zweite|zweiten|zweiter|zweites, dritte|dritten|dritter,
    vierte|vierten|vierter, fünfte|fünften|fünfter, sechsten, siebten, achten, neunten, zehnten,
    elften, zwölften, dreizehnten, vierzehnten, fünfzehnten, sechzehnten, siebzehnten, achtzehnten,
    neunzehnten, zwanzigsten, einundzwanzigsten, zweiundzwanzigsten, dreiundzwanzigsten,
    vierundzwanzigsten, fünfundzwanzigsten, sechsundzwanzigsten, siebenundzwanzigsten,
    achtundzwanzigsten, neunundzwanzigsten, dreißigsten, einunddreißigsten`,
  months: `januar|jänner|jan, februar|feb, märz|maerz|mär, april|apr, mai, juni|jun, juli|jul,
    august|aug, september|sep|sept, oktober|okt, november|nov, dezember|dez`,
  weekdays: `sonntag|sonntagabend|sonntagmorgen, montag|montagabend|montagmorgen,
    dienstag|dienstagabend|dienstagmorgen, mittwoch|mittwochabend|mittwochmorgen,
    donnerstag|donnerstagabend|donnerstagmorgen, freitag|freitagabend|freitagmorgen,
    samstag|sonnabend|samstagabend|samstagmorgen`,
  seasons: 'frühling|frühjahr, sommer|sommers, herbst, winter|winters',
  weekend: 'wochenende',
  holidays: {
    newYear: 'neujahr|jahreswechsel',
    valentinesDay: 'valentinstag',
    easter: 'ostern',
    halloween: 'halloween',
    christmasEve: 'heiligabend',
    christmas: 'weihnachten',
    newYearsEve: 'silvester',
  },
  units: {
    day: 'tag|tage|tagen',
    week: 'woche|wochen',
    month: 'monat|monats|monate|monaten',
    year: 'jahr|jahres|jahre|jahren',
  },
  periods: {
    day: 'heute, gestern|letzte nacht, vorgestern',
    week: `${THIS} woche, ${LAST} woche|vorwoche, ${BEFORE_LAST} woche`,
    month: `${THIS} (monat|monats), ${LAST} (monat|monats)|vormonat, ${BEFORE_LAST} monat`,
    year: `${THIS} (jahr|jahres)|heuer, ${LAST} (jahr|jahres)|vorjahr, ${BEFORE_LAST} jahr`,
  },
  yearsFromBase: {},
  phrases: {
    compoundNumber: [],
    compoundOrdinal: ['{digits} .'],
    plainDate: [
      '(im|monat|wie war [mein]) ({month}|{season})',
      '(am|an|zu|über|übers|wie war [mein]) ({weekend}|{holiday})',
      `${THIS} ${NAMED_DATE}`,
      '(jahr|jahre) {year}',
      'am {ordinalDay} ({end}|mit|in|im|bei|zurück|wieder|gemacht|passiert|geschrieben|los)',
    ],
    calendarDate: [
      '{weekday} {ordinalDay}',
      '{digitDay} . {monthNumber} .',
      '(am|vom|den|{weekday}) {ordinalDay} {ordinalMonth} [{year}]',
      'am {digitDay} . {monthNumber}',
    ],
    decade: ['({year}|{shortYear}) (er|ern) [jahre|jahren]'],
    previousOccurrence: [`${LAST} ${NAMED_DATE}`],
    unitsAgo: [`[heute] vor [etwa|ungefähr|genau] ${COUNT} {unit} [[und] {number} {unit}]`],
    halfYearAgo: ['vor einem halben jahr'],
    fewUnitsAgo: ['vor (ein paar|einigen|wenigen|mehreren) {unit}'],
    recentUnits: [`${LAST} {number} {unit}`, `seit ${COUNT} {unit}`],
    recentFewUnits: [`(letzten|vergangenen) [paar] {unit}`],
    firstHalf: [`(anfang|beginn|(erste|ersten) hälfte) [von] ${PERIOD}`],
    middle: [`mitte [von] ${PERIOD}`],
    secondHalf: [`(ende|(zweite|zweiten) hälfte) [von] ${PERIOD}`],
    nthOccurrence: ['{ordinal} ({weekday}|{weekend}|{unit}) [im|in|von] {date}'],
    lastOccurrence: [`${LAST} ({weekday}|{weekend}|{unit}) [im|in|von] {date}`],
    weekOf: ['woche (vom|des|ab) ({date}|{ordinalDay})'],
    before: [`[[${COUNT}] {unit}] vor {date}`],
    after: [`[[${COUNT}] {unit}] nach {date}`],
    finalUnits: [`${LAST} {number} {unit} [im|von] {date}`],
    firstUnits: ['ersten {number} {unit} [im|von] {date}', `${COUNT} {unit} ab {date}`],
    between: [
      '[von|vom] {date} bis ({date}|{ordinalDay})',
      '[von|vom] {day} bis {date}',
      'zwischen ({date}|{day}) und {date}',
      '{date} (und|oder) {date}',
    ],
    since: ['(seit|ab) {date}', '(von|vom|seit|zwischen) {date} (bis|und) (jetzt|morgen)'],
  },
  exclusions: [
    'mai|august|juli|jan|feb|mär|apr|jun|jul|aug|sep|okt|nov|dez',
    '{season}|{weekend}|{holiday}',
    '(jeden|jeder|einem|einen|nächsten|nächster|kommenden|herr|herrn|frau) ({weekday}|{month})',
    '(vor|nach|seit) jan|letzten tag',
    `(mein|meine|meinem|meiner|meinen) ${LAST} {unit}`,
    '{year} (schritte|schritten|wörter|kalorien|euro|franken|meter|km|leute|teile|€)',
    '(zimmer|flug|nummer) {year}',
    '24 / 7|{digits} / {digits} (stunde|liter|tasse)',
  ],
};
