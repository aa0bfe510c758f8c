import type { UninflectedCatalogue } from '../catalogue';

export const history: UninflectedCatalogue['history'] = {
  onThisDay: { monthsAgo_other: '{{count}}か月前の今日', yearsAgo_other: '{{count}}年前の今日' },
  calendar: {
    title: 'これまでの日々',
    previousMonth: '前の月',
    nextMonth: '次の月',
    chooseMonth: '月を選ぶ',
    currentMonth: '今月に戻る',
    entries: '記録あり',
    noEntries: '記録なし',
    coached: '振り返りあり',
    emptyTitle: '静かなひと月',
    emptyMessage: '{{month}}の記録はありません。',
    emptyCurrentTitle: '今月の記録はまだありません',
    emptyCurrentMessage: '話したり書いたりした日が、ここに並びます。',
    goToToday: '今日の日記へ',
    recordingOnly_other: 'まだ文字になっていない録音があります。',
    reflectionOnly: '記録は削除されていますが、振り返りは残っています。',
  },
  search: {
    label: '記録を検索',
    placeholder: '検索',
    clear: '検索を消去',
    initialTitle: 'あのときを探す',
    initialMessage:
      '名前や場所、気持ちで探してみてください。検索は無料で、この端末の中だけで行われます。',
    emptyDiaryTitle: '探せる記録はまだありません',
    emptyDiaryMessage: '話したり書いたりすると、その言葉をここで探せます。',
    noResultsTitle: '見つかりませんでした',
    noResultsMessage: '表記を確かめるか、言葉を減らしてみてください。',
    moreResults_other: '{{count}}件を超える記録',
  },
  phrase: {
    overline: 'くり返し出てくる言葉',
    title: '「{{phrase}}」',
    dayCount_other: 'この言葉が出てきた日は、{{count}}日あります。',
    changed: 'この記録は、その後変更または削除されました。',
  },
  unreadableDay: '今はこの日を読み取れません。',
};
