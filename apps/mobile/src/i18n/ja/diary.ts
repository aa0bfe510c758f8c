import type { UninflectedCatalogue } from '../catalogue';

export const diary: UninflectedCatalogue['diary'] = {
  search: '検索',
  pastDays: 'これまでの日々',
  record: '声で記録する',
  type: '書く',
  emptyTitle: 'いま、心にあることは？',
  emptyMessage: 'マイクをタップして話すだけ。\nひとことで十分です。',
  offline: 'オフラインです。録音と文字入力はできます。',
  finishYesterday: '昨日の振り返りがまだです。今しますか？',
  quietDayTitle: '静かな一日',
  quietDayMessage: 'この日の記録はありません。',
  goBack: '戻る',
};
