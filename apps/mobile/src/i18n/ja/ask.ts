import type { UninflectedCatalogue } from '../catalogue';

export const ask: UninflectedCatalogue['ask'] = {
  overline: 'あなたの記録から',
  title: '質問',
  questionLabel: 'あなたの質問',
  placeholder: '日記に聞いてみる…',
  send: '送信',
  cost_other: '回答1回につき{{count}}クレジットです。',
  emptyTitle: '日記は覚えています',
  emptyMessage:
    '人や場所、あのころのことを聞いてみてください。回答には、もとになった日が表示されます。',
  noEntriesTitle: 'まずは、ひとつの記録から',
  noEntriesMessage:
    '回答は、あなた自身の言葉から生まれます。今日のことを少し話してから、聞いてみてください。',
  goToDiary: '今日の日記へ',
  suggestions: {
    topic: '「{{topic}}」について何を話した？',
    lastWeek: '先週はどんなことがあった？',
    lastMonth: '先月はどうだった？',
    thisWeek: '今週はどうだった？',
    today: '今日はどんなことがあった？',
    month: '{{month}}には何があった？',
  },
  waiting: 'これまでの日々をたどっています…',
  answered: '回答が届きました',
  unanswered:
    'まだ回答がありません。もう一度試しても、クレジットが二重に使われることはありません。',
  noMatch: 'それについての記録は見つかりませんでした。',
  noMatchDetail:
    '何も送信されず、クレジットも使われていません。別の言葉や日付なら見つかるかもしれません。',
  lookAcrossRecent: '最近の記録から探す',
  noRecentEntries: '探せる記録がまだありません。',
  aiLabel: 'AIが書いた文章です。治療ではありません。',
  openDay: '{{date}}を開く',
  clear: {
    action: '会話を消去',
    title: 'この会話を消去しますか？',
    message: '質問と回答は完全に削除されます。記録はそのまま残ります。',
    confirm: '消去',
  },
};
