import type { DatePhraseTable } from '../date-phrase-table';

const NAMED_DATE = '({weekday}|{weekend}|{month}|{season}|{holiday})';
const COUNT = '({number}|un|una)';
const THIS = "(questo|questa|quest')";
const LAST = '(ultimo|ultima|ultimi|ultime)';
const PAST = '(scorso|scorsa|scorsi|scorse|passato|passata|passati|passate|precedente|precedenti)';
const FEW = '(qualche|alcuni|alcune|pochi|poche|diversi|diverse)';
const TO = "[fino] (a|ad|al|all'|alla)";
const PERIOD = '({date}|{unit})';

export const IT_DATE_PHRASES: DatePhraseTable = {
  fillers: "il|lo|la|l'|i|gli|le|di|d'|del|dello|della|dell'",
  numbers: `uno, due|un paio, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici,
    tredici, quattordici, quindici, sedici, diciassette, diciotto, diciannove, venti, ventuno,
    ventidue, ventitré, ventiquattro, venticinque, ventisei, ventisette, ventotto, ventinove,
    trenta, trentuno`,
  tens: 'venti, trenta, quaranta, cinquanta, sessanta, settanta, ottanta, novanta',
  ordinals: 'primo, secondo|seconda, terzo|terza, quarto|quarta, quinto|quinta',
  months: `gennaio|gen, febbraio|feb, marzo|mar, aprile|apr, maggio|mag, giugno|giu, luglio|lug,
    agosto|ago, settembre|set|sett, ottobre|ott, novembre|nov, dicembre|dic`,
  weekdays: 'domenica, lunedì|lun, martedì, mercoledì|mer, giovedì, venerdì|ven, sabato|sab',
  seasons: 'primavera, estate, autunno, inverno',
  weekend: 'fine settimana|weekend|week [-] end',
  holidays: {
    newYear: 'capodanno',
    valentinesDay: 'san valentino',
    easter: 'pasqua|pasquetta',
    halloween: 'halloween',
    christmasEve: 'vigilia di natale',
    christmas: 'natale',
    newYearsEve: "san silvestro|ultimo dell'anno",
  },
  units: {
    day: 'giorno|giorni',
    week: 'settimana|settimane',
    month: 'mese|mesi',
    year: 'anno|anni',
  },
  periods: {
    day: `oggi|stamattina|stamani|stasera|questa (mattina|sera),
      ieri|stanotte|scorsa notte|notte scorsa,
      altro ieri|altroieri|ieri l'altro|avantieri`,
    week: `${THIS} settimana, settimana ${PAST}|scorsa settimana`,
    month: `${THIS} mese, mese ${PAST}|scorso mese`,
    year: `${THIS} anno, anno ${PAST}|scorso anno`,
  },
  yearsFromBase: { 2000: 'duemila [{number}]' },
  phrases: {
    compoundNumber: [],
    compoundOrdinal: ['{digits} (º|°)'],
    plainDate: [
      '(a|ad|in|nel|durante|mese di) ({month}|{year})',
      "(in|d'|durante|(andato|andata|stato|stata) [mia|mio]) {season}",
      '(a|per|nel|durante|(andato|andata|stato|stata) [mia|mio]) ({weekend}|{holiday})',
      `${THIS} ${NAMED_DATE}`,
      'anno {year}',
      "(il|l'|giorno) {digitDay} ({end}|con|a|in|quando)",
      'per il {day} {end}',
    ],
    calendarDate: [
      '{weekday} {digitDay}',
      '{weekday} {day} {end}',
      '{month} {day} {end}',
      'il {digitDay} (-|.) {monthNumber} {end}',
      'il {monthNumber} (-|.) {digitDay} {end}',
      '{day} (di|del|dello) {date}',
    ],
    decade: ['anni ({year}|{shortYear})'],
    previousOccurrence: [`{date} ${PAST}`, `(${PAST}|${LAST}) ${NAMED_DATE}`],
    unitsAgo: [`${COUNT} {unit} [[e] {number} {unit}] [[e] {number} {unit}] fa`],
    halfYearAgo: ['mezzo anno fa'],
    fewUnitsAgo: [`[${FEW}] {unit} fa`, "l'altro {unit}"],
    recentUnits: [
      `(${LAST}|${PAST}) {number} {unit}`,
      `{number} (${LAST} {unit}|{unit} ${PAST})`,
      '(ultimo|ultima) {unit}',
    ],
    recentFewUnits: [
      '(ultimi|ultime|scorsi|scorse) {unit}',
      '{unit} (scorsi|scorse|passati|passate)',
    ],
    firstHalf: [`(inizio|inizi|primi di|prima metà) ${PERIOD}`],
    middle: [`metà ${PERIOD}`],
    secondHalf: ['(fine|seconda metà) {date}', "(a fine|fine (del|della|dell')) {unit}"],
    // "Prima" is not among the ordinals, because "prima di marzo" means before March.
    nthOccurrence: [
      '({ordinal}|prima) ({weekday}|{weekend}|{unit}) {date}',
      '({ordinal}|la prima) {weekday}',
    ],
    lastOccurrence: [`${LAST} ({weekday}|{weekend}|{unit}) {date}`],
    weekOf: ["settimana (del|dell'|di) ({date}|{day})"],
    before: [`[[${COUNT}] {unit}] prima (di|del|dello|della|dell') {date}`],
    after: [`[[${COUNT}] {unit}] dopo {date}`],
    finalUnits: [`${LAST} {number} {unit} (di|del) {date}`],
    firstUnits: [
      '(primi|prime) {number} {unit} {date}',
      `${COUNT} {unit} a partire (da|dal) {date}`,
    ],
    between: [
      `[da|dal|dall'|dalla] {date} ${TO} ({date}|{digitDay})`,
      `[da|dal|dall'] {day} ${TO} {date}`,
      '(tra|fra) ({date}|{day}) (e|ed) {date}',
      '(tra|fra) {date} (e|ed) {day}',
      '{date} (e|o) {date}',
    ],
    since: [
      "(da|dal|dallo|dalla|dall') {date}",
      `(da|dal|tra|fra) {date} (${TO}|e) (ora|adesso|domani)`,
    ],
  },
  exclusions: [
    'gen|feb|mar|apr|mag|giu|lug|ago|set|sett|ott|nov|dic',
    '{season}|{weekend}|{holiday}',
    '(ogni|un|una|prossimo|prossima|con|zia) {weekday}|({weekday}|{month}) (prossimo|prossima)',
    '(a|in|nel|dal|da|dopo|durante|ultimo) (mar|giù|ago|set)',
    '[dopo il|prima del|dal] {ordinal} set',
    'il {digits} (,|:) {digits}',
    "al giorno d'oggi|ultimo giorno|fine settimana",
    `(mio|mia|miei|mie|suo|sua|nostro|nostra) ${LAST} {unit}`,
    '{year} (passi|parole|calorie|euro|dollari|metri|km|persone|pezzi|€)',
    '(€|stanza|volo|numero|leggere|letto) {year}',
    '24 / 7|{digits} / {digits} (di|ora|litro|tazza)',
  ],
};
