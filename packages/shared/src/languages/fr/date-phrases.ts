import type { DatePhraseTable } from '../date-phrase-table';

const NAMED = '({weekday}|{weekend}|{month}|{season}|{holiday})';
const COUNT = '({number}|une)';
const LAST = '(dernier|dernière|derniers|dernières)';
const PAST = `(${LAST}|passé|passée|passés|passées|précédent|précédente|précédents|précédentes)`;
const TO = "(à|au|jusqu'à|jusqu'au|jusqu'en)";
const PERIOD = '({date}|{unit})';

export const FR_DATE_PHRASES: DatePhraseTable = {
  fillers: "le|la|l'|les|de|d'|du|des",
  numbers: `un, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, treize, quatorze,
    quinze, seize, dix [-] sept, dix [-] huit, dix [-] neuf`,
  tens: 'vingt, trente, quarante, cinquante, soixante',
  ordinals: 'premier|première, deuxième|second|seconde, troisième, quatrième, cinquième',
  months: `janvier|janv|jan, février|févr|fév, mars, avril|avr, mai, juin, juillet|juil, août,
    septembre|sept|sep, octobre|oct, novembre|nov, décembre|déc`,
  weekdays: 'dimanche|dim, lundi|lun, mardi|mar, mercredi|mer, jeudi, vendredi|ven, samedi',
  seasons: 'printemps, été, automne, hiver',
  weekend: 'weekend|week [-] end',
  holidays: {
    newYear: "nouvel an|jour de l'an",
    valentinesDay: 'saint [-] valentin',
    easter: 'pâques',
    halloween: 'halloween',
    christmasEve: '(réveillon|veille) de noël',
    christmas: 'noël',
    newYearsEve: 'saint [-] sylvestre',
  },
  units: {
    day: 'jour|jours',
    week: 'semaine|semaines',
    month: 'mois',
    year: 'an|ans|année|années',
  },
  periods: {
    day: `aujourd'hui|aujourdhui|ce (matin|soir|midi)|cet après [-] midi,
      hier|nuit dernière|cette nuit,
      avant [-] hier`,
    week: 'cette semaine, semaine (dernière|passée|précédente), avant [-] dernière semaine',
    month: 'ce mois [- ci], mois (dernier|passé|précédent), avant [-] dernier mois',
    year: 'cette année, (an|année) (dernier|dernière|passé|passée|précédente)',
  },
  yearsFromBase: { 2000: 'deux mille [{number}]' },
  phrases: {
    compoundNumber: ['{tens} [et] {number}'],
    compoundOrdinal: ['{digits} (er|re|ère|e|ème)'],
    plainDate: [
      '(en|mois de|mois d|durant|pendant|courant) ({month}|{year})',
      "(en|au|à l'|pendant|durant|passé mon|était mon) {season}",
      '(à|au|pour|pendant|durant|passé [mon]|était [mon]) ({weekend}|{holiday})',
      `(ce|cet) ${NAMED}`,
      'année {year}',
      'le {digitDay} ({end}|avec|à|au soir|quand)',
    ],
    calendarDate: [
      '{weekday} {digitDay}',
      '{weekday} {day} {end}',
      '{month} {day} {end}',
      'en {month} {shortYear} {end}',
      'le {digitDay} (-|.) {monthNumber} {end}',
      '{day} (de|du) {date}',
    ],
    decade: ['années ({year}|{shortYear})'],
    previousOccurrence: [`{date} ${PAST}`, `${LAST} ({weekend}|{weekday})`],
    unitsAgo: [`(il y a|il ya|y a|ça fait) [environ] ${COUNT} {unit} [[et] {number} {unit}]`],
    fewUnitsAgo: ['il y a (quelques|plusieurs) {unit}', "l'autre {unit}"],
    recentUnits: [
      `{number} (${LAST} {unit}|{unit} ${PAST})`,
      `${LAST} {number} {unit}`,
      `depuis ${COUNT} {unit}`,
      '(dernier|dernière) {unit}|{unit} (écoulé|écoulée)',
    ],
    recentFewUnits: ['(derniers|dernières) {unit}', 'depuis quelques {unit}'],
    firstHalf: [`(début|première (moitié|quinzaine)) ${PERIOD}`],
    middle: [`(mi|milieu) ${PERIOD}`],
    secondHalf: [`(fin|(deuxième|seconde) (moitié|quinzaine)) ${PERIOD}`],
    nthOccurrence: ['{ordinal} ({weekday}|{weekend}|{unit}) {date}', '{ordinal} {weekday}'],
    lastOccurrence: [`${LAST} ({weekday}|{weekend}|{unit}) {date}`],
    weekOf: ['semaine (du|de) ({date}|{day})'],
    before: [`[[${COUNT}] {unit}] avant {date}`],
    after: [`[[${COUNT}] {unit}] après {date}`],
    duration: [`${COUNT} {unit} à partir {date}`],
    between: [
      `[de|d'|du|depuis|entre] {date} ${TO} ({date}|{digitDay})`,
      `[de|du|depuis] {day} ${TO} {date}`,
      'entre ({date}|{day}) et {date}',
      'entre {date} et {day}',
      '{date} (et|ou) {date}',
    ],
    since: [
      '(depuis|à partir) {date}',
      `(de|du|depuis|entre) {date} (${TO}|et) (maintenant|demain)`,
    ],
  },
  exclusions: [
    'mars|jan|fév|avr|sept|sep|oct|nov|déc|dim|lun|mar|mer|ven',
    '{season}|{weekend}|{holiday}',
    '(chaque|un|prochain) {weekday}|({weekday}|{month}|[ce|le] {weekend}) prochain',
    '(avant|après|depuis|début|fin|milieu|dernière) (mer|sept)|un (mars|été)',
    '(ai|as|a|avons|ont|avait|avais|je|il|elle) été (passé|passée|dernier|dernière)',
    `dernier jour|(mon|ma|mes|son|sa|ses|notre) ${LAST} {unit}`,
    '{year} (pas|mots|calories|euros|dollars|mètres|km|personnes|pièces|€)',
    '(chambre|vol|numéro|lire|lu) {year}',
    '24 / 7|{digits} / {digits} (de|heure|litre|tasse)',
  ],
};
