import type { DatePhraseTable } from '../date-phrase-table';

const YEAR = '{year}[年]';
const PERIOD = '({date}|{unit})';
const AFTER_NOUN = '(に|は|の|って|頃|ごろ|中|何|どう)';

export const JA_DATE_PHRASES: DatePhraseTable = {
  fillers: 'の',
  numbers:
    '一|ひと, 二|ふた, 三, 四, 五, 六, 七, 八, 九, 十, 十一, 十二, 十三, 十四, 十五, 十六, 十七, 十八, 十九',
  tens: '二十, 三十, 四十, 五十, 六十, 七十, 八十, 九十',
  ordinals: '最初|第一, 第二, 第三, 第四, 第五',
  months: `(1|01|一)月, (2|02|二)月, (3|03|三)月, (4|04|四)月, (5|05|五)月, (6|06|六)月,
    (7|07|七)月, (8|08|八)月, (9|09|九)月, (10|十)月, (11|十一)月, (12|十二)月`,
  weekdays: '日曜[日], 月曜[日], 火曜[日], 水曜[日], 木曜[日], 金曜[日], 土曜[日]',
  seasons: '春, 夏, 秋, 冬',
  weekend: '週末|土日',
  holidays: {
    newYear: '[お]正月|元日|元旦|年末年始|年始',
    valentinesDay: 'バレンタイン[デー]',
    easter: 'イースター',
    halloween: 'ハロウィン|ハロウィーン',
    christmasEve: 'クリスマス[・]イブ',
    christmas: 'クリスマス',
    newYearsEve: '大晦日|大みそか',
  },
  units: {
    day: '日[間]',
    week: '週[間]',
    month: '[ヶ|ヵ|か|カ|ケ|箇]月[間]',
    year: '年[間]',
  },
  periods: {
    day: '今日|本日|今朝|今夜|今晩, 昨日|きのう|昨夜|昨晩|ゆうべ, 一昨日|おととい',
    week: '今週, 先週, 先々週|先先週',
    month: '今月, 先月, 先々月|先先月',
    year: '今年|ことし|本年, 去年|昨年|前年, 一昨年|おととし',
  },
  yearsFromBase: { 1925: '昭和{number}', 1988: '平成{number}', 2018: '令和{number}' },
  phrases: {
    compoundNumber: ['{tens}{number}'],
    compoundOrdinal: ['第{digits}'],
    plainDate: [
      '{year}年',
      `({season}[休み]|{weekend}|{holiday})${AFTER_NOUN}`,
      '(この|今)({season}|{weekend}|{weekday})',
      '{day}日',
    ],
    calendarDate: [
      `[${YEAR}]{month}{day}日`,
      `${YEAR}{month}`,
      '{day}日{weekday}',
      '{monthNumber}(/|-|.){digitDay}(/|-|.){year}',
      '{year}(/|-|.){monthNumber}(/|-|.){digitDay}',
      '{monthNumber}/{digitDay}',
      '{monthNumber}(-|.){digitDay}に',
    ],
    decade: ['({year}|{shortYear})年代'],
    previousOccurrence: ['(先|昨|この前|この間|こないだ|前)({weekday}|{weekend}|{season})'],
    unitsAgo: ['{number}{unit}[と][{number}{unit}][ほど|くらい|ぐらい]前'],
    fewUnitsAgo: ['数{unit}前', '先{unit}', '何{unit}か前'],
    recentUnits: ['(過去|この|ここ|最近|直近){number}{unit}'],
    recentFewUnits: ['(過去|この|ここ|最近)数{unit}'],
    firstHalf: ['{date}(初め|始め|はじめ|初頭|初旬|上旬|前半|上半期|頭)', '{unit}(初め|始め|前半)'],
    middle: ['{date}(中旬|半ば|中頃|中ごろ)'],
    secondHalf: [`${PERIOD}(末|終わり|下旬|後半|下半期)`],
    nthOccurrence: [
      '{date}{ordinal}({weekday}|{weekend}|{unit})',
      '{date}{number}({unit}目|番目{weekday})',
    ],
    lastOccurrence: ['{date}(最後|最終)({weekday}|{weekend}|{unit})'],
    weekOf: ['{date}の週'],
    before: ['{date}[から|より]{number}{unit}前', '{date}(の|より|以)前'],
    after: ['{date}[から]{number}{unit}後', '{date}の後'],
    duration: ['{date}から{number}{unit}'],
    between: ['{date}から{date}[まで]', '{date}(と|か){date}'],
    since: ['{date}(から|以降|以来)'],
  },
  exclusions: [
    '{season}|{weekend}|{holiday}',
    '(青|思|千|晩){season}(に|は|の|って|頃|中)',
    '(毎週|来週|毎年|来年|来月|毎月|次|今度)({weekday}|{month}|{day}日|{weekend}[は|に|の])',
    '一日|1日(に何|中|の|を|あたり|{number})',
    '{number}日(間|目|連続|坊主|分|以上|おき|ごと|後|で|も|続)',
    '{year}(円|歩|字|文字|メートル|m|キロ|人|ドル|回|号|kcal)',
    '{unit}の(終わり|初め|始め)|週末',
    '(仕事|旅行|出張|取引|連絡|行き|バイト)先(日|月|年|週)',
  ],
};
