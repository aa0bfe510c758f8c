import type { UninflectedCatalogue } from '../catalogue';

export const reminders: UninflectedCatalogue['reminders'] = {
  title: 'リマインダー',
  introduction: '一日を話す時間を、そっとお知らせします。日記の内容が表示されることはありません。',
  toggle: '通知する',
  time: '時刻',
  days: '曜日',
  noDays: '通知を受け取るには、曜日を1つ以上選んでください。',
  preview: '通知の見え方',
  deniedTitle: '通知がオフになっています',
  deniedMessage: 'リマインダーを受け取るには、端末の設定で通知を許可してください。',
  scheduleFailed: 'リマインダーを更新できませんでした。次にSottoを開いたときに、もう一度試します。',
  summary: {
    daysAndTime: '{{days}} {{time}}',
    everyDay: '毎日',
    dayRange: '{{start}}～{{end}}',
    daySeparator: '・',
    noDays: '曜日が未選択',
    denied: '通知オフ',
  },
  notification: {
    channelName: 'リマインダー',
    title: '今日はどんな一日でしたか？',
    body: '声に出してみませんか。ひとことで十分です。',
  },
};
