import type { DatePhraseTable } from '../date-phrase-table';

const NAMED_DATE = '({weekday}|{weekend}|{month}|{season}|{holiday})';
const THIS = '(este|esta|neste|nesta|deste|desta|esse|essa|nesse|nessa|desse|dessa)';
const LAST = '(último|última|últimos|últimas)';
const PAST = '(passado|passada|passados|passadas|anterior|anteriores)';
const FEW = '(uns|umas|alguns|algumas|vários|várias|poucos|poucas)';
const TO = '(a|ao|até)';
const PERIOD = '({date}|{unit})';
const ORDINAL_WEEKDAY = '(segunda|terça|quarta|quinta|sexta)';

export const PT_DATE_PHRASES: DatePhraseTable = {
  fillers: 'o|os|as|de|do|da|dos|das|dia',
  numbers: `um|uma, dois|duas, três, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, treze,
    catorze|quatorze, quinze, dezesseis|dezasseis, dezessete|dezassete, dezoito, dezenove|dezanove`,
  tens: 'vinte, trinta, quarenta, cinquenta, sessenta, setenta, oitenta, noventa',
  ordinals: 'primeiro|primeira, segundo|segunda, terceiro|terceira, quarto|quarta, quinto|quinta',
  months: `janeiro|jan, fevereiro|fev, março|mar, abril|abr, maio|mai, junho|jun, julho|jul,
    agosto|ago, setembro|set, outubro|out, novembro|nov, dezembro|dez`,
  weekdays: `domingo, segunda [[-] feira], terça [[-] feira], quarta [[-] feira],
    quinta [[-] feira], sexta [[-] feira], sábado`,
  seasons: 'primavera, verão, outono, inverno',
  weekend: '(fim|final) de semana|fds',
  holidays: {
    newYear: 'ano novo|réveillon|(passagem|virada) (de|do) ano',
    valentinesDay: 'são valentim',
    easter: 'páscoa',
    halloween: 'halloween',
    christmasEve: 'véspera de natal|consoada',
    christmas: 'natal',
    newYearsEve: 'véspera de ano novo',
  },
  units: { day: 'dia|dias', week: 'semana|semanas', month: 'mês|meses', year: 'ano|anos' },
  periods: {
    day: `hoje|${THIS} (manhã|tarde|noite), ontem|noite passada, anteontem|antes de ontem`,
    week: `${THIS} semana, semana (passada|anterior), semana retrasada`,
    month: `${THIS} mês, mês (passado|anterior), mês retrasado`,
    year: `${THIS} ano, ano (passado|anterior), ano retrasado`,
  },
  yearsFromBase: { 1900: 'mil novecentos e {number}', 2000: 'dois mil [e {number}]' },
  phrases: {
    compoundNumber: ['{tens} e {number}'],
    compoundOrdinal: ['{digits} (º|°)'],
    plainDate: [
      '(em|durante|mês de|como foi [meu]) ({month}|{year})',
      '(no|na|durante|como foi [meu|minha]) ({season}|{weekend}|{holiday})',
      `${THIS} ${NAMED_DATE}`,
      'ano {year}',
      'dia {digitDay}',
      'no {digitDay} {end}',
      'dia {day} {end}',
    ],
    calendarDate: [
      '{weekday} {digitDay}',
      '{weekday} {day} {end}',
      '[em] {month} {day} {end}',
      '(em|dia) {digitDay} (do|-|.) {monthNumber} {end}',
      'em {monthNumber} (-|.) {digitDay} {end}',
    ],
    decade: ['(anos|década) ({year}|{shortYear})'],
    previousOccurrence: [
      `{date} ${PAST}`,
      `(${PAST}|${LAST}) ${NAMED_DATE}`,
      'na {weekday} ({end}|à (noite|tarde)|de manhã|com|no|em|quando)',
    ],
    unitsAgo: [
      '(há|faz) [uns|umas|cerca de] {number} {unit} [[e] {number} {unit}]',
      '{number} {unit} [[e] {number} {unit}] atrás',
    ],
    halfYearAgo: ['há meio ano|meio ano atrás'],
    fewUnitsAgo: [`(há|faz) ${FEW} {unit}`, `${FEW} {unit} atrás`, 'outro {unit}'],
    recentUnits: [
      `(${LAST}|${PAST}) {number} {unit}`,
      `{number} (${LAST} {unit}|{unit} ${PAST})`,
      '(último|última) {unit}',
    ],
    recentFewUnits: ['(últimos|últimas) {unit}'],
    firstHalf: [`(início|começo|princípio|primeira (metade|quinzena)) ${PERIOD}`],
    middle: [`(meados|meio (do|da|de)) ${PERIOD}`],
    secondHalf: [
      '(fim|final|finais|segunda (metade|quinzena)) {date}',
      '(fim|final) (do|da) {unit}',
    ],
    nthOccurrence: ['{ordinal} ({weekday}|{weekend}|{unit}) {date}'],
    lastOccurrence: [`${LAST} ({weekday}|{weekend}|{unit}) {date}`],
    weekOf: ['semana (de|do) ({date}|{day})'],
    before: ['[[{number}] {unit}] antes {date}'],
    after: ['[[{number}] {unit}] (depois|após) {date}'],
    finalUnits: [`${LAST} {number} {unit} (de|do) {date}`],
    firstUnits: ['(primeiros|primeiras) {number} {unit} {date}', '{number} {unit} a partir {date}'],
    between: [
      `[de|do|desde] {date} ${TO} ({date}|{digitDay})`,
      `[de|do|desde] {day} ${TO} {date}`,
      'entre ({date}|{day}) e {date}',
      'entre {date} e {day}',
      '{date} (e|ou) {date}',
    ],
    since: ['(desde [a]|a partir) {date}', `(de|desde|entre) {date} (${TO}|e) (agora|amanhã)`],
  },
  exclusions: [
    'há {number} {unit} e (meio|meia)',
    // Without its cedilla, "março" is the name Marco.
    'março|jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez|rio de janeiro',
    `${ORDINAL_WEEKDAY}|{season}|{weekend}|{holiday}`,
    `(${THIS}|desde a|antes da|depois da) ${ORDINAL_WEEKDAY} (vez|tentativa|sessão|aula|consulta)`,
    '(próximo|próxima|cada|todo|toda|um|uma) ({weekday}|{month})|[no] ({weekday}|{weekend}) que vem',
    '(em|durante|desde|antes|depois|após|meio|fim|{number}|{ordinal}) (mar|dez|set)',
    'hoje em dia|último dia|outro (ano|mês)',
    `(meu|minha|meus|minhas|seu|sua|nosso|nossa) ${LAST} {unit}`,
    '{year} (passos|palavras|calorias|euros|reais|dólares|metros|km|pessoas|peças|€)',
    '($|€|quarto|voo|número|ler|li) {year}',
    '24 / 7|{digits} / {digits} (de|xícara|hora|quilo)',
  ],
};
