import type { Catalogue } from '../catalogue';

export const backup: Catalogue['backup'] = {
  title: 'Deine Daten',
  manageTitle: 'Hinzufügen oder entfernen',
  offer: {
    link: 'Tagebuch wiederherstellen oder importieren',
    found: 'Dein früheres Tagebuch lässt sich wiederherstellen.',
    restored_one: '{{count}} Eintrag wartet in deinem Tagebuch.',
    restored_other: '{{count, number}} Einträge warten in deinem Tagebuch.',
  },
  export: {
    title: 'Nimm dein Tagebuch mit',
    explanation:
      'Eine JSON-Datei mit allen Einträgen, Reflexionen, Rückblicken und Fragen. Wer die Datei hat, kann sie lesen. Bewahre sie also geschützt auf.',
    action: 'Tagebuch exportieren',
    working: 'Dein Export wird vorbereitet…',
    recordingsLeftOut_one: '{{count}} Aufnahme ist noch kein Text und fehlt deshalb.',
    recordingsLeftOut_other: '{{count, number}} Aufnahmen sind noch kein Text und fehlen deshalb.',
    damaged_one: '{{count}} Element war nicht lesbar und fehlt deshalb im Export.',
    damaged_other: '{{count, number}} Elemente waren nicht lesbar und fehlen deshalb im Export.',
    failed:
      'Der Export hat nicht geklappt. Gib Speicher auf deinem Handy frei und versuch es noch einmal.',
  },
  file: {
    title: 'Dein nächstes Handy',
    switch: 'Im Handy-Backup sichern',
    paused: 'Pausiert, bis du das frühere Tagebuch wiederherstellst oder neu anfängst.',
    onExplanation:
      'Sotto legt eine Kopie deines Tagebuchs und den Code für deine Credits dort ab, wo das iCloud- oder Google-Backup deines Handys sie erfasst. Dieses Backup muss in den Handy-Einstellungen eingeschaltet sein. Sotto verschlüsselt die Kopie nicht zusätzlich und sichert nie Aufnahmen.',
    offExplanation:
      'Dein Tagebuch ist nur auf diesem Handy. Geht es verloren oder wird es ersetzt, brauchst du einen Export für dein Tagebuch und den Wiederherstellungscode für deine Credits.',
    offTitle: 'Tagebuch nicht mehr sichern?',
    offMessage:
      'Dein Tagebuch bleibt auf diesem Handy, zieht aber nicht auf ein neues um. Bisherige Backups behalten ihre Kopie, bis dein Handy sie ersetzt.',
    offConfirm: 'Ausschalten',
  },
  found: {
    title: 'Willkommen zurück',
    sheetMessage: 'Im Backup deines Handys war ein Sotto-Tagebuch. Möchtest du es zurückhaben?',
    open: 'Ja, weiter',
    overline: 'Aus deinem Handy-Backup',
    cardMessage:
      'Dein früheres Tagebuch ist da. Wenn du es wiederherstellst, ziehen auch deine Credits auf dieses Handy um.',
    restore: 'Tagebuch wiederherstellen',
    discard: 'Lieber neu anfangen',
    discardTitle: 'Neu anfangen?',
    discardMessage:
      'Das Tagebuch aus dem Backup wird von diesem Handy gelöscht, und seine Credits werden nicht übertragen. Das lässt sich nicht rückgängig machen.',
    discardConfirm: 'Löschen und neu anfangen',
  },
  restore: {
    title: 'Tagebuch importieren',
    rowDescription: 'Aus einem Sotto-Export oder Day One',
    explanation: 'Sotto ergänzt, was fehlt. Was schon auf diesem Handy ist, bleibt unverändert.',
    filesTitle: 'Diese Dateien liest Sotto',
    sottoLabel: 'Ein Sotto-Export',
    sottoDescription: 'Bringt deine Einträge, Reflexionen, Rückblicke und Fragen zurück.',
    dayOneLabel: 'Ein Day-One-Export',
    dayOneDescription:
      'Exportiere in Day One als JSON ohne Medien. Deine Texte kommen samt Datum mit, Fotos und Audio nicht.',
    pickFile: 'Datei auswählen',
    working: 'Dein Tagebuch wird geladen…',
    workingMessage: 'Lass Sotto geöffnet, bis alles fertig ist.',
  },
  result: {
    title: {
      sotto: 'Dein Tagebuch ist zurück',
      dayOne: 'Dein Tagebuch ist eingezogen',
      unchanged: 'Nichts Neues dabei',
    },
    unchanged: 'Dein Tagebuch ist genau wie vorher.',
    finished: 'Sotto hat dein Tagebuch fertig geladen.',
    addedTitle: 'Hinzugefügt',
    entries_one: '{{count}} Eintrag',
    entries_other: '{{count, number}} Einträge',
    sessions_one: '{{count}} Reflexion',
    sessions_other: '{{count, number}} Reflexionen',
    reviews_one: '{{count}} Rückblick',
    reviews_other: '{{count, number}} Rückblicke',
    askMessages_one: '{{count}} Nachricht unter „Fragen“',
    askMessages_other: '{{count, number}} Nachrichten unter „Fragen“',
    profile: 'Dein Fokus und deine Sprache',
    skippedTitle: 'Übersprungen',
    duplicates_one: '{{count}} Element, das schon auf diesem Handy war',
    duplicates_other: '{{count, number}} Elemente, die schon auf diesem Handy waren',
    skipped: {
      sotto_one: '{{count}} nicht lesbares Element',
      sotto_other: '{{count, number}} nicht lesbare Elemente',
      dayOne_one: '{{count}} Eintrag ohne lesbaren Text oder lesbares Datum',
      dayOne_other: '{{count, number}} Einträge ohne lesbaren Text oder lesbares Datum',
    },
    creditsPending: 'Deine Credits ziehen auf dieses Handy um, sobald Sotto eine Verbindung hat.',
    reminderPaused:
      'Deine Erinnerung ist aus, bis du sie in den Einstellungen wieder einschaltest.',
  },
  errors: {
    empty: {
      title: 'Diese Datei ist leer',
      message:
        'Nichts wurde geändert. Falls sie online gespeichert ist, lade sie erst herunter und versuch es noch einmal.',
    },
    fileTooLarge: {
      title: 'Diese Datei ist zu groß',
      message:
        'Sotto liest Dateien bis 200 MB. Nichts wurde geändert. Exportiere in Day One noch einmal ohne Medien.',
    },
    jsonTooLarge: {
      title: 'Diese Datei enthält zu viel Text',
      message:
        'Sotto liest bis zu 100 MB Text auf einmal. Nichts wurde geändert. Exportiere jedes Tagebuch oder Jahr einzeln.',
    },
    notUtf8: {
      title: 'Das ist kein Text, den Sotto lesen kann',
      message:
        'Vielleicht ist es ein Bild oder ein Export, den eine andere App anders gespeichert hat. Nichts wurde geändert. Wähle den ursprünglichen Export.',
    },
    notJson: {
      title: 'Das ist kein JSON-Export',
      message:
        'Nichts wurde geändert. Wähle einen Sotto-Export oder exportiere aus Day One als JSON.',
    },
    truncated: {
      title: 'Diese Datei ist unvollständig oder beschädigt',
      message:
        'Nichts wurde geändert. Lade sie neu herunter oder exportiere sie erneut und versuch es dann noch einmal.',
    },
    wrongFile: {
      title: 'Diese Datei stammt aus einer anderen App',
      message: 'Nichts wurde geändert. Sotto liest eigene Exporte und die von Day One.',
    },
    newerVersion: {
      title: 'Diese Datei stammt aus einer neueren Sotto-Version',
      message: 'Nichts wurde geändert. Aktualisiere Sotto und versuch es noch einmal.',
    },
    noJournalInZip: {
      title: 'In dieser ZIP-Datei ist kein Tagebuch',
      message: 'Nichts wurde geändert. Wähle in Day One beim Exportieren JSON.',
    },
    readFailed: {
      title: 'Diese Datei ließ sich nicht öffnen',
      message:
        'Die Datei war nicht lesbar. Nichts wurde geändert. Lade sie auf dieses Handy und versuch es noch einmal.',
    },
    saveFailed: {
      title: 'Das ließ sich nicht hinzufügen',
      message:
        'Vielleicht ist dein Handy voll. Was schon hier war, ist sicher. Gib Speicher frei und versuch es noch einmal.',
    },
    settingsSaveFailed: {
      title: 'Nur der letzte Schritt fehlt',
      message:
        'Deine Einträge sind da, aber für den Rest ist dein Handy vielleicht zu voll. Gib Speicher frei und importiere noch einmal. Nichts wird verdoppelt.',
    },
  },
  wipe: {
    title: 'Alle Daten löschen',
    explanation:
      'Sotto ist danach wieder wie beim ersten Öffnen. Das lässt sich nicht rückgängig machen.',
    lossTitle: 'Was verloren geht',
    entriesDescription: 'Mit allen Reflexionen, Rückblicken, Fragen und Entwürfen.',
    recordings_one: '{{count}} Aufnahme, die noch kein Text ist',
    recordings_other: '{{count, number}} Aufnahmen, die noch kein Text sind',
    recordingsDescription: 'Ein Export enthält keine Aufnahmen.',
    unknownCredits: 'Alle übrigen Credits',
    creditsDescription: 'Sie lassen sich nicht wiederherstellen, auch nicht aus einem Export.',
    settings: 'Deine Einstellungen und die Backup-Kopie',
    settingsDescription: 'Mit deinem Fokus, deiner Vorstellung und deinen Erinnerungen.',
    outOfReach:
      'Exporte, die du woanders gespeichert hast, bleiben dort. Bisherige Backups behalten ihre Kopie, bis dein Handy sie ersetzt.',
    exportFirst: 'Erst Tagebuch exportieren',
    confirmTitle: 'Alles löschen?',
    confirmMessage: 'Dein Tagebuch, deine Aufnahmen und deine Credits sind dann endgültig weg.',
    confirm: 'Alles löschen',
    cancel: 'Tagebuch behalten',
    notStarted:
      'Nichts wurde gelöscht. Gib Speicher auf deinem Handy frei und versuch es noch einmal.',
    working: 'Deine Daten werden gelöscht…',
    failedTitle: 'Es wurde nicht alles gelöscht',
    failedMessage:
      'Ein Teil deiner Daten ist noch auf diesem Handy. Versuch es noch einmal und starte dein Handy neu, falls das wieder passiert.',
  },
};
