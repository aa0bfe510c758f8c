import type { UninflectedCatalogue } from '../catalogue';

export const backup: UninflectedCatalogue['backup'] = {
  title: 'あなたのデータ',
  manageTitle: '追加と削除',
  offer: {
    link: '日記を復元・読み込み',
    found: '以前の日記を復元できます。',
    restored_other: '{{count, number}}件の記録が日記に入っています。',
  },
  export: {
    title: '日記を持ち出す',
    explanation:
      '記録、振り返り、まとめ、質問のすべてを1つのJSONファイルにします。ファイルがあれば誰でも読めるので、人目に触れない場所に保管してください。',
    action: '日記を書き出す',
    working: '書き出しを準備しています…',
    recordingsLeftOut_other:
      '{{count, number}}件の録音はまだ文字になっていないため、含まれません。',
    damaged_other: '{{count, number}}件の項目は読み取れなかったため、含まれていません。',
    failed: '書き出せませんでした。端末の空き容量を増やして、もう一度お試しください。',
  },
  file: {
    title: '機種変更に備えて',
    switch: '端末のバックアップに含める',
    paused: '以前の日記を復元するか、新しく始めるまで一時停止しています。',
    onExplanation:
      '日記のコピーとクレジットの復元コードを、端末のiCloudまたはGoogleのバックアップ対象になる場所に保存します。端末の設定でバックアップをオンにしておいてください。Sotto独自の暗号化は行いません。録音が含まれることはありません。',
    offExplanation:
      '日記はこの端末にしかありません。紛失や機種変更のときは、日記には書き出したファイルが、クレジットには復元コードが必要です。',
    offTitle: '日記をバックアップから外しますか？',
    offMessage:
      '日記はこの端末に残りますが、新しい端末には引き継がれません。作成済みのバックアップには、上書きされるまでコピーが残ります。',
    offConfirm: 'オフにする',
  },
  found: {
    title: 'おかえりなさい',
    sheetMessage: '端末のバックアップにSottoの日記が見つかりました。復元しますか？',
    open: 'はい、続ける',
    overline: '端末のバックアップから',
    cardMessage: '以前の日記があります。復元すると、クレジットもこの端末に移ります。',
    restore: '日記を復元',
    discard: '新しく始める',
    discardTitle: '新しく始めますか？',
    discardMessage:
      'バックアップの日記はこの端末から削除され、クレジットも引き継がれません。この操作は取り消せません。',
    discardConfirm: '削除して新しく始める',
  },
  restore: {
    title: '復元・読み込み',
    rowDescription: 'SottoやDay Oneのファイルから',
    explanation: '足りないものだけを追加します。この端末にあるものは変わりません。',
    filesTitle: '読み込めるファイル',
    sottoLabel: 'Sottoで書き出したファイル',
    sottoDescription: '記録、振り返り、まとめ、質問を復元します。',
    dayOneLabel: 'Day Oneで書き出したファイル',
    dayOneDescription:
      'Day Oneで、メディアを含めずにJSON形式で書き出してください。文章と日付を引き継ぎます。写真と音声は含まれません。',
    pickFile: 'ファイルを選ぶ',
    working: '日記を読み込んでいます…',
    workingMessage: '終わるまでSottoを開いたままにしてください。',
  },
  result: {
    title: {
      sotto: '日記が戻りました',
      dayOne: '日記の引っ越しが終わりました',
      unchanged: '追加するものはありません',
    },
    unchanged: '日記は元のままです。',
    finished: '日記の読み込みが終わりました。',
    addedTitle: '追加したもの',
    entries_other: '記録{{count, number}}件',
    sessions_other: '振り返り{{count, number}}件',
    reviews_other: 'まとめ{{count, number}}件',
    askMessages_other: '「質問」のメッセージ{{count, number}}件',
    profile: 'テーマと言語',
    skippedTitle: '追加しなかったもの',
    duplicates_other: 'すでにこの端末にある項目{{count, number}}件',
    skipped: {
      sotto_other: '読み取れなかった項目{{count, number}}件',
      dayOne_other: '文章か日付を読み取れなかった記録{{count, number}}件',
    },
    creditsPending: '接続でき次第、クレジットがこの端末に移ります。',
    reminderPaused: 'リマインダーは、設定でオンに戻すまでオフのままです。',
  },
  errors: {
    empty: {
      title: 'ファイルが空です',
      message:
        '何も変更されていません。オンラインに保存されている場合は、ダウンロードしてからもう一度お試しください。',
    },
    fileTooLarge: {
      title: 'ファイルが大きすぎます',
      message:
        '読み込めるのは200 MBまでです。何も変更されていません。Day Oneで、メディアを含めずに書き出し直してください。',
    },
    jsonTooLarge: {
      title: '文章の量が多すぎます',
      message:
        '一度に読み込める文章は100 MBまでです。何も変更されていません。ジャーナルごと、または1年ごとに書き出してください。',
    },
    notUtf8: {
      title: 'Sottoで読める文章ではありません',
      message:
        '画像か、ほかのアプリが別の形式で保存したファイルかもしれません。何も変更されていません。書き出した元のファイルを選んでください。',
    },
    notJson: {
      title: 'JSON形式のファイルではありません',
      message:
        '何も変更されていません。Sottoで書き出したファイルを選ぶか、Day OneからJSON形式で書き出してください。',
    },
    truncated: {
      title: 'ファイルが途中で切れているか、壊れています',
      message:
        '何も変更されていません。ダウンロードか書き出しをやり直して、もう一度お試しください。',
    },
    wrongFile: {
      title: 'ほかのアプリのファイルです',
      message: '何も変更されていません。読み込めるのは、SottoかDay Oneで書き出したファイルです。',
    },
    newerVersion: {
      title: '新しいバージョンのSottoのファイルです',
      message: '何も変更されていません。Sottoをアップデートして、もう一度お試しください。',
    },
    noJournalInZip: {
      title: 'このZIPファイルには日記がありません',
      message: '何も変更されていません。Day Oneで書き出すときにJSONを選んでください。',
    },
    readFailed: {
      title: 'ファイルを開けませんでした',
      message:
        'ファイルを読み取れず、何も変更されていません。この端末にダウンロードして、もう一度お試しください。',
    },
    saveFailed: {
      title: '追加できませんでした',
      message:
        '端末の容量が足りないかもしれません。元からあるものは無事です。空き容量を増やして、もう一度お試しください。',
    },
    settingsSaveFailed: {
      title: 'あと一歩で完了です',
      message:
        '記録は読み込めましたが、残りを保存する容量が足りないかもしれません。空き容量を増やして、もう一度復元してください。重複することはありません。',
    },
  },
  wipe: {
    title: 'すべてのデータを削除',
    explanation: 'Sottoは、初めて開いたときの状態に戻ります。この操作は取り消せません。',
    lossTitle: '失われるもの',
    entriesDescription: '振り返り、まとめ、質問、下書きもすべて含みます。',
    recordings_other: 'まだ文字になっていない録音{{count, number}}件',
    recordingsDescription: '録音は書き出しに含まれません。',
    unknownCredits: '残っているクレジット',
    creditsDescription: '書き出したファイルからも復元できません。',
    settings: '設定とバックアップ用のコピー',
    settingsDescription: 'テーマ、自己紹介、リマインダーも含みます。',
    outOfReach:
      'ほかの場所に書き出したファイルはそのまま残ります。作成済みのバックアップには、上書きされるまでコピーが残ります。',
    exportFirst: '先に日記を書き出す',
    confirmTitle: 'すべて削除しますか？',
    confirmMessage: '日記、録音、クレジットは完全に失われます。',
    confirm: 'すべて削除',
    cancel: '日記を残す',
    notStarted: '何も削除されていません。端末の空き容量を増やして、もう一度お試しください。',
    working: 'データを削除しています…',
    failedTitle: '削除が完了しませんでした',
    failedMessage:
      'データの一部がこの端末に残っています。もう一度お試しください。繰り返す場合は、端末を再起動してください。',
  },
};
