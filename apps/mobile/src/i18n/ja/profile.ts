import type { UninflectedCatalogue } from '../catalogue';

export const profile: UninflectedCatalogue['profile'] = {
  skillTitle: '育てたい力は？',
  skillSubtitle: 'ひとつ選びます。あとから変えられます。',
  skills: {
    selfAwareness: { name: '自己理解', description: '自分のくせに気づく' },
    selfCompassion: { name: '自分への優しさ', description: '自分の味方でいる' },
    presence: { name: '今ここ', description: '目の前を味わう' },
    boundaries: { name: '境界線', description: '穏やかに断る' },
    courage: { name: '勇気', description: '一歩を踏み出す' },
    gratitude: { name: '感謝', description: 'よいことに気づく' },
    patience: { name: '待つ力', description: '焦らず見守る' },
    clarity: { name: '見きわめる力', description: '大切なことを知る' },
  },
  goalsTitle: '目指していることは？',
  goalsSubtitle: '3つまで選ぶか、自分で書いてください。',
  goalsLimit: '3つ選びました。ほかを選ぶには、ひとつ外してください。',
  ownGoal: '自分で決める目標',
  ownGoalPlaceholder: 'あなたの言葉で…',
  addGoal: '目標を追加',
  suggestedGoals: {
    stress: 'ストレスを減らす',
    sleep: 'よく眠る',
    selfKindness: '自分に優しくする',
    relationships: '大切な人との仲を深める',
    work: '仕事とほどよく付き合う',
    feelings: '自分の気持ちを理解する',
    direction: 'やりたいことを見つける',
  },
  language: '言語',
  languageNote: 'アプリの表示、録音、コーチングに使われます。',
};
