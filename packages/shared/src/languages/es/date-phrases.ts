import type { DatePhraseTable } from '../date-phrase-table';

const NAMED_DATE = '({weekday}|{weekend}|{month}|{season}|{holiday})';
const COUNT = '({number}|un|una)';
const LAST = '(último|última|últimos|últimas)';
const PAST = '(pasado|pasada|pasados|pasadas|anterior|anteriores)';
const FEW = '(unos|unas|algunos|algunas|varios|varias|pocos|pocas)';
const TO = '(a|al|hasta)';
const PERIOD = '({date}|{unit})';

export const ES_DATE_PHRASES: DatePhraseTable = {
  fillers: 'el|la|los|las|de|del|día',
  numbers: `uno, dos|un par, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce, trece,
    catorce, quince, dieciséis, diecisiete, dieciocho, diecinueve, veinte, veintiuno|veintiún,
    veintidós, veintitrés, veinticuatro, veinticinco, veintiséis, veintisiete, veintiocho,
    veintinueve`,
  tens: 'veinte, treinta, cuarenta, cincuenta, sesenta, setenta, ochenta, noventa',
  ordinals: `primero|primer|primera, segundo|segunda, tercero|tercer|tercera, cuarto|cuarta,
    quinto|quinta`,
  months: `enero|ene, febrero|feb, marzo|mar, abril|abr, mayo|may, junio|jun, julio|jul, agosto|ago,
    septiembre|setiembre|sep|sept|set, octubre|oct, noviembre|nov, diciembre|dic`,
  weekdays: 'domingo, lunes|lun, martes, miércoles|mié, jueves|jue, viernes|vie, sábado|sáb',
  seasons: 'primavera, verano, otoño, invierno',
  weekend: 'fin de semana|finde',
  holidays: {
    newYear: 'año nuevo',
    valentinesDay: 'san valentín',
    easter: 'pascua|semana santa',
    halloween: 'halloween',
    christmasEve: 'nochebuena',
    christmas: 'navidad|navidades',
    newYearsEve: 'nochevieja',
  },
  units: { day: 'día|días', week: 'semana|semanas', month: 'mes|meses', year: 'año|años' },
  periods: {
    day: 'hoy|esta (mañana|tarde|noche), ayer|anoche, anteayer|antier|anteanoche|antes de ayer',
    week: 'esta semana, semana (pasada|anterior)|pasada semana, semana antepasada',
    month: 'este mes, mes (pasado|anterior)|pasado mes, mes antepasado',
    year: 'este año|lo que va de año, año (pasado|anterior)|pasado año, año antepasado',
  },
  yearsFromBase: { 1900: 'mil novecientos {number}', 2000: 'dos mil [{number}]' },
  phrases: {
    compoundNumber: ['{tens} y {number}'],
    compoundOrdinal: ['{digits} (º|ª|°|ro|er|do|ra)'],
    plainDate: [
      '(en|durante|mes de|(qué tal|cómo) (fue|estuvo) [mi]) ({month}|{year})',
      '(en|durante|(qué tal|cómo) (fue|estuvo) [mi]) ({season}|{weekend}|{holiday})',
      'el {weekend}|(por|para) {holiday}',
      `(este|esta|estas) ${NAMED_DATE}`,
      'año {year}',
      'el día {day}',
      'el {digitDay} ({end}|con|en|por|cuando)',
    ],
    calendarDate: [
      '{weekday} {digitDay}',
      '{weekday} {day} {end}',
      '[en] {month} {day} {end}',
      '(el|en) {digitDay} (del|-|.) {monthNumber} {end}',
      'el {monthNumber} (-|.) {digitDay} {end}',
      '{day} (de|del) {date}',
    ],
    decade: ['(años|década) ({year}|{shortYear})'],
    previousOccurrence: [`{date} ${PAST}`, `(${PAST}|${LAST}) ${NAMED_DATE}`],
    unitsAgo: [`hace [unos|unas] ${COUNT} {unit} [[y] {number} {unit}]`, `${COUNT} {unit} atrás`],
    halfYearAgo: ['hace medio año'],
    fewUnitsAgo: [`hace [unos|unas] [${FEW}] {unit}`, `${FEW} {unit} atrás`, 'el otro {unit}'],
    recentUnits: [
      `(${LAST}|${PAST}) {number} {unit}`,
      `{number} (${LAST} {unit}|{unit} ${PAST})`,
      '(último|última) {unit}',
      `desde hace ${COUNT} {unit}`,
    ],
    recentFewUnits: ['(últimos|últimas|pasados|pasadas) {unit}'],
    firstHalf: [
      `(principio|principios|inicio|inicios|comienzo|comienzos|primeros|primera (mitad|quincena))
        ${PERIOD}`,
    ],
    middle: [`(mediados|a mitad) ${PERIOD}`],
    secondHalf: [
      `(final|finales|fines de|fin|segunda (mitad|quincena)) {date}`,
      '(final|finales) {unit}',
    ],
    nthOccurrence: ['{ordinal} ({weekday}|{weekend}|{unit}) {date}', '{ordinal} {weekday}'],
    lastOccurrence: [`${LAST} ({weekday}|{weekend}|{unit}) {date}`],
    weekOf: ['semana (de|del|que (comienza|empieza|empezó|inicia)|a partir) ({date}|{day})'],
    before: [`[[${COUNT}] {unit}] antes {date}`],
    after: [`[[${COUNT}] {unit}] después {date}`],
    finalUnits: [`${LAST} {number} {unit} (de|del) {date}`],
    firstUnits: ['(primeros|primeras) {number} {unit} {date}', `${COUNT} {unit} a partir {date}`],
    between: [
      `[de|del|desde] {date} ${TO} ({date}|{digitDay})`,
      `[de|del|desde] {day} ${TO} {date}`,
      'entre ({date}|{day}) y {date}',
      'entre {date} y {day}',
      '{date} (y|o) {date}',
    ],
    since: ['(desde|a partir) {date}', `(de|desde|entre) {date} (${TO}|y) (ahora|mañana)`],
  },
  exclusions: [
    `hace ${COUNT} {unit} y (medio|media)`,
    'abril|mayo|julio|ene|feb|mar|abr|may|jun|jul|ago|sep|set|oct|nov|dic',
    '{season}|{weekend}|{holiday}',
    '(próximo|cada|todos los|los|un|con|a|santo) {weekday}',
    '(próximo|cada) {month}|[el] ({weekday}|{weekend}) que viene',
    '(en|este|desde|antes|después|final|último|{ordinal}) [el|del] (mar|set)',
    '(julio|abril|domingo) (y|o|a) (julio|abril|domingo)',
    'el {digits} (,|:) {digits}',
    'hoy en día|hoy día|último día|hace días',
    `(mi|mis|su|sus|nuestro|nuestra) ${LAST} {unit}`,
    '{year} (pasos|palabras|calorías|euros|pesos|dólares|metros|km|personas|piezas|€)',
    '($|€|habitación|vuelo|número|leer|leí) {year}',
    '24 / 7|{digits} / {digits} (de|taza|hora|kilo)',
  ],
};
