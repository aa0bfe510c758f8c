import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  buy: 'Credits kaufen',
  labelWithCost_one: '{{label}} · {{count}} Credit',
  labelWithCost_other: '{{label}} · {{count}} Credits',
  balance: {
    title: 'Dein Guthaben',
    freeDaysLeft_one: 'Noch {{count}} Tag gratis',
    freeDaysLeft_other: 'Noch {{count}} Tage gratis',
    trialCredits_one: '{{count}} Credit · Kein Abo',
    trialCredits_other: '{{count}} Credits · Kein Abo',
    neverExpire: 'Sie verfallen nie',
    offline: 'Erscheint, sobald du online bist',
    loading: 'Wird geprüft…',
    unreachable: 'Gerade nicht abrufbar',
  },
  trialNotice_one:
    'Deine Gratiszeit endet innerhalb eines Tages. Danach kosten Sprechen und Coaching Credits, Schreiben bleibt kostenlos.',
  trialNotice_other:
    'Noch {{count}} Tage gratis. Danach kosten Sprechen und Coaching Credits, Schreiben bleibt kostenlos.',
  prompt: {
    title_one: 'Ein Credit fehlt noch',
    title_other: '{{count}} Credits fehlen noch',
    transcription_one:
      'Die Umwandlung in Text kostet {{count}} Credit, du hast {{balance}}. Deine Aufnahme ist auf diesem Handy sicher.',
    transcription_other:
      'Die Umwandlung in Text kostet {{count}} Credits, du hast {{balance}}. Deine Aufnahme ist auf diesem Handy sicher.',
    session_one:
      'Eine Reflexion kostet {{count}} Credit, du hast {{balance}}. Deine Einträge sind sicher, und du kannst den Tag jederzeit abschließen.',
    session_other:
      'Eine Reflexion kostet {{count}} Credits, du hast {{balance}}. Deine Einträge sind sicher, und du kannst den Tag jederzeit abschließen.',
    ask_one:
      'Eine Frage kostet {{count}} Credit, du hast {{balance}}. Die Suche ist immer kostenlos.',
    ask_other:
      'Eine Frage kostet {{count}} Credits, du hast {{balance}}. Die Suche ist immer kostenlos.',
    weekReview_one:
      'Ein Wochenrückblick kostet {{count}} Credit, du hast {{balance}}. Es wurde nichts berechnet.',
    weekReview_other:
      'Ein Wochenrückblick kostet {{count}} Credits, du hast {{balance}}. Es wurde nichts berechnet.',
    monthReview_one:
      'Ein Monatsrückblick kostet {{count}} Credit, du hast {{balance}}. Es wurde nichts berechnet.',
    monthReview_other:
      'Ein Monatsrückblick kostet {{count}} Credits, du hast {{balance}}. Es wurde nichts berechnet.',
  },
  consent: {
    title: 'Die KI ist ausgeschaltet',
    message:
      'Es wurde nichts gesendet. Umwandlung in Text und Coaching brauchen die KI. Du kannst sie in den Einstellungen wieder einschalten.',
    action: 'KI-Einstellungen öffnen',
  },
  packs: {
    terms: 'Credits verfallen nie. Es gibt kein Abo.',
    trialTerms_one:
      'Alles ist noch bis zu einen Tag lang gratis. Credits warten so lange und verfallen nie.',
    trialTerms_other:
      'Alles ist noch {{count}} Tage lang gratis. Credits warten so lange und verfallen nie.',
    coachedDays_one: 'etwa {{count}} Tag mit Coaching',
    coachedDays_other: 'etwa {{count}} Tage mit Coaching',
    spokenLabel_one: '{{count}} Credit, {{price}}',
    spokenLabel_other: '{{count}} Credits, {{price}}',
    buy_one: '{{count}} Credit kaufen · {{price}}',
    buy_other: '{{count}} Credits kaufen · {{price}}',
    unavailableTitle: 'Der Store antwortet nicht',
    unavailableMessage:
      'Prüfe, ob dieses Handy in seinem App-Store angemeldet ist, und versuch es noch einmal.',
    offlineTitle: 'Du bist offline',
    offlineMessage: 'Die Pakete und Preise erscheinen, sobald du verbunden bist.',
    recoveryLink: 'Credits auf einem anderen Handy gekauft?',
  },
  costs: {
    title: 'Was wie viel kostet',
    transcriptionMinute: 'Eine Minute Sprechen',
    ask: 'Eine Frage',
    session: 'Eine Reflexion',
    weekReview: 'Ein Wochenrückblick',
    monthReview: 'Ein Monatsrückblick',
    spokenLabel_one: '{{action}}, {{count}} Credit',
    spokenLabel_other: '{{action}}, {{count}} Credits',
  },
  purchase: {
    purchasing: 'Dein Kauf wird abgeschlossen…',
    credited_one: 'Danke. Du hast jetzt {{count}} Credit.',
    credited_other: 'Danke. Du hast jetzt {{count}} Credits.',
    pending:
      'Dieser Kauf wartet auf Freigabe. Du musst hier nicht warten, die Credits kommen nach.',
    cancelled: 'Der Kauf wurde abgebrochen. Es wurde nichts berechnet.',
    failed:
      'Der Store konnte den Kauf nicht abschließen. Falls etwas abgebucht wurde, kommen deine Credits trotzdem an.',
    unreachable:
      'Sotto war nicht erreichbar, der Kauf wurde also nicht gestartet. Es wurde nichts berechnet.',
    deferred:
      'Deine Zahlung ist sicher, und die Credits sind unterwegs. Du musst nicht noch einmal kaufen.',
    rejected:
      'Ein Kauf ließ sich nicht bestätigen. Sotto prüft ihn erneut. Du kannst auch im Store eine Erstattung anfordern.',
    checkAgain: 'Erneut prüfen',
  },
  recovery: {
    title: 'Wiederherstellungs\u00adcode',
    explanation:
      'Die App-Stores können Credits nicht auf ein neues Handy bringen, dieser Code schon. Bewahre eine Kopie sicher auf.',
    ownCodeTitle: 'Der Code dieses Handys',
    privacy: 'Wer ihn hat, kann deine Credits übernehmen. Zugang zu deinem Tagebuch gibt er nicht.',
    copy: 'Code kopieren',
    copied: 'Dein Wiederherstellungscode wurde kopiert.',
    copyFailed: 'Der Code ließ sich nicht kopieren. Du kannst ihn stattdessen aufschreiben.',
    transferTitle: 'Hast du das Handy gewechselt?',
    transferExplanation:
      'Gib den Code des anderen Handys ein, um alle seine Credits hierher zu übertragen.',
    enterCode: 'Code eingeben',
    sheetTitle: 'Credits hierher übertragen',
    fieldLabel: 'Wiederherstellungscode des anderen Handys',
    submit: 'Credits übertragen',
    transferred_one:
      'Falls zu diesem Code Credits gehörten, sind sie jetzt auf diesem Handy. Du hast {{count}} Credit.',
    transferred_other:
      'Falls zu diesem Code Credits gehörten, sind sie jetzt auf diesem Handy. Du hast {{count}} Credits.',
    errors: {
      malformed: 'Ein Code hat 32 Zeichen: Ziffern und die Buchstaben A bis F.',
      ownCode: 'Das ist der Code dieses Handys. Gib den von deinem anderen Handy ein.',
      rateLimited:
        'Das waren viele Versuche. Keine Credits sind verloren. Versuch es in einer Stunde noch einmal.',
      unconfirmed:
        'Sotto konnte die Übertragung nicht bestätigen. Keine Credits sind verloren, du kannst es ruhig noch einmal versuchen.',
    },
  },
};
