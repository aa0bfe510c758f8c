import type { UninflectedCatalogue } from '../catalogue';

export const errors: UninflectedCatalogue['errors'] = {
  readTitle: '開けませんでした',
  readMessage: '日記はこの端末に残っていて、何も変更されていません。',
  crashTitle: '問題が起きました',
  notFoundTitle: '見つかりませんでした',
  notFoundMessage: '削除されたのかもしれません。',
  backToDiary: '日記に戻る',
  saveFailed: '保存できませんでした。端末の空き容量を増やして、もう一度お試しください。',
  call: {
    offline: 'オフラインです。接続してからもう一度お試しください。',
    consentRequired: 'AIがオフのため、何も送信されていません。',
    unreachable:
      'Sottoに接続できませんでした。もう一度試しても、クレジットが二重に使われることはありません。',
    providerFailed: '今回はコーチから返事がありませんでした。クレジットは使われていません。',
    providerRefused: 'この内容には、コーチがお応えできませんでした。クレジットは使われていません。',
    busy: 'ただいま混み合っています。クレジットは使われていません。1分ほどしてからお試しください。',
    inProgress: 'まだ処理中です。1分ほどしてからお試しください。',
    insufficientCredits: 'クレジットが足りません。残高はそのままです。',
    rateLimited: '短い時間に操作が続きました。1分ほどしてからお試しください。',
    installLimit:
      'このネットワークから多くの端末が登録されています。時間をおくか、別のネットワークでお試しください。',
    trialLimit: '無料期間中の1日の上限に達しました。1日以内にまた使えるようになります。',
    tooLarge: '長すぎて送信できません。クレジットは使われていません。',
    noSpeech: '声を聞き取れませんでした。クレジットは使われていません。',
    recoveryCodeUnknown: 'そのコードにはクレジットがありません。確認して、もう一度お試しください。',
    purchasePending: 'ストアがこの購入を確認しています。',
    receiptInvalid: 'ストアで購入を確認できなかったため、クレジットは追加されていません。',
    storeUnavailable: '今はストアに接続できません。あとでもう一度お試しください。',
    unexpected: 'うまくいきませんでしたが、失われたものはありません。もう一度お試しください。',
  },
};
