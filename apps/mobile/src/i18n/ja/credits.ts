import type { UninflectedCatalogue } from '../catalogue';

export const credits: UninflectedCatalogue['credits'] = {
  buy: 'クレジットを購入',
  labelWithCost_other: '{{label}} · {{count}}クレジット',
  balance: {
    title: '残高',
    freeDaysLeft_other: 'あと{{count}}日無料',
    trialCredits_other: '{{count}}クレジット · 定期購入なし',
    neverExpire: '有効期限はありません',
    offline: 'オンラインになると表示されます',
    loading: '確認しています…',
    unreachable: '今は確認できません',
  },
  trialNotice_other:
    '無料期間はあと{{count}}日以内に終わります。その後は音声入力とコーチングにクレジットを使います。文字入力は無料のままです。',
  prompt: {
    title_other: 'あと{{count}}クレジット必要です',
    transcription_other:
      '文字にするには{{count}}クレジット必要です（残高：{{balance}}）。録音はこの端末に保存されています。',
    session_other:
      '振り返りには{{count}}クレジット必要です（残高：{{balance}}）。記録は保存されているので、いつでもこの日を振り返れます。',
    ask_other: '質問には{{count}}クレジット必要です（残高：{{balance}}）。検索はいつでも無料です。',
    weekReview_other:
      '週のまとめには{{count}}クレジット必要です（残高：{{balance}}）。クレジットは使われていません。',
    monthReview_other:
      '月のまとめには{{count}}クレジット必要です（残高：{{balance}}）。クレジットは使われていません。',
  },
  consent: {
    title: 'AIがオフになっています',
    message:
      '何も送信されていません。文字起こしとコーチングにはAIが必要です。設定からオンに戻せます。',
    action: 'AIの設定を開く',
  },
  packs: {
    terms: 'クレジットに有効期限はありません。定期購入もありません。',
    trialTerms_other:
      'あと最長{{count}}日間はすべて無料です。その間クレジットは減らず、有効期限もありません。',
    coachedDays_other: 'コーチング約{{count}}日分',
    spokenLabel_other: '{{count}}クレジット、{{price}}',
    buy_other: '{{count}}クレジットを購入 · {{price}}',
    unavailableTitle: 'ストアから応答がありません',
    unavailableMessage:
      'この端末でアプリストアにサインインしているか確認して、もう一度お試しください。',
    offlineTitle: 'オフラインです',
    offlineMessage: '接続すると、パックと価格が表示されます。',
    recoveryLink: '別の端末でクレジットを購入した方',
  },
  costs: {
    title: '必要なクレジット',
    transcriptionMinute: '音声入力1分',
    ask: '質問',
    session: '振り返り',
    weekReview: '週のまとめ',
    monthReview: '月のまとめ',
    spokenLabel_other: '{{action}}、{{count}}クレジット',
  },
  purchase: {
    purchasing: '購入を処理しています…',
    credited_other: 'ありがとうございます。残高は{{count}}クレジットになりました。',
    pending: 'この購入は承認待ちです。画面を離れても、クレジットはあとから届きます。',
    cancelled: '購入はキャンセルされました。請求はありません。',
    failed: 'ストアで購入を完了できませんでした。支払いが済んでいれば、クレジットは届きます。',
    unreachable: 'Sottoに接続できなかったため、購入は始まっていません。請求はありません。',
    deferred:
      'お支払いは受け付けられていて、クレジットはあとから届きます。買い直す必要はありません。',
    rejected:
      '確認できない購入がありました。Sottoがもう一度確認します。ストアに返金を申請することもできます。',
    checkAgain: 'もう一度確認',
  },
  recovery: {
    title: '復元コード',
    explanation:
      'アプリストアではクレジットを新しい端末に引き継げませんが、このコードなら引き継げます。安全な場所に控えておいてください。',
    ownCodeTitle: 'この端末のコード',
    privacy: 'コードを知っている人は誰でも、クレジットを移せます。日記を見られることはありません。',
    copy: 'コードをコピー',
    copied: '復元コードをコピーしました。',
    copyFailed: 'コピーできませんでした。代わりに書き留めておいてください。',
    transferTitle: '別の端末からの引き継ぎ',
    transferExplanation: 'その端末のコードを入力すると、クレジットがすべてこの端末に移ります。',
    enterCode: 'コードを入力',
    sheetTitle: 'クレジットをこの端末に移す',
    fieldLabel: 'もう一方の端末の復元コード',
    submit: 'クレジットを移す',
    transferred_other:
      'そのコードにクレジットがあれば、この端末に移りました。残高は{{count}}クレジットです。',
    errors: {
      malformed: 'コードは、数字とA～Fの英字からなる32文字です。',
      ownCode: 'これはこの端末のコードです。もう一方の端末のコードを入力してください。',
      rateLimited:
        '試した回数が多すぎます。クレジットは失われていません。1時間後にもう一度お試しください。',
      unconfirmed:
        '移せたかどうか確認できませんでした。クレジットは失われていないので、もう一度試しても大丈夫です。',
    },
  },
};
