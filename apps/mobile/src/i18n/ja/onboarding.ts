import type { UninflectedCatalogue } from '../catalogue';

export const onboarding: UninflectedCatalogue['onboarding'] = {
  title: '今日を、声に。',
  subtitle: 'Sottoがそっと残して、くり返す思いに気づかせてくれます。',
  changeLanguage: '言語：{{language}}',
  facts: {
    device: {
      title: '日記はこの端末に保存',
      message: 'アカウントは不要です。サーバーに日記は残りません。',
    },
    ai: {
      title: '{{provider}}が文字起こしとコーチング',
      message: '声と言葉は、そのためだけにこのAI事業者へ送られ、保存はされません。',
    },
    care: {
      title: '振り返りのためのもので、治療ではありません',
      message:
        '医学的な助言ではありません。危険を感じるほどつらいときは、地域の救急や専門の相談窓口に連絡してください。',
    },
  },
  agree: '同意して続ける',
  trialNote: '{{dayCount}}日間無料。その後は使った分だけのお支払いです。',
  withoutAi: 'AIなしで続ける',
  step: 'ステップ{{step}}/{{stepCount}}',
  skipIntro: '今はスキップ',
  finish: '日記を開く',
};
