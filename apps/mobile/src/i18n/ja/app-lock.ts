import type { UninflectedCatalogue } from '../catalogue';

export const appLock: UninflectedCatalogue['appLock'] = {
  title: 'アプリのロック',
  heading: '読めるのは、あなただけ',
  introduction:
    'Sottoを開くたびに顔、指紋、パスコードのいずれかで確認し、アプリの切り替え中は日記を隠します。',
  toggle: 'Sottoをロック',
  note: '端末のロックを使うので、新しいコードを覚える必要はありません。端末のパスコードを削除すると、Sottoもロックなしで開きます。',
  noPasscodeTitle: 'この端末にはパスコードがありません',
  noPasscodeMessage: 'ロックするには、端末の設定でパスコードを決めてください。',
  enablePrompt: 'Sottoのロックをオンにします',
  notEnabled: '確認できなかったため、ロックはオフのままです。',
  lockedTitle: '日記はロックされています',
  lockedMessage: '顔、指紋、パスコードのいずれかで開けます。',
  unlock: 'ロックを解除',
  unlockPrompt: '日記のロックを解除します',
};
