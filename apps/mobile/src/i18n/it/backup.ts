import type { Catalogue } from '../catalogue';

export const backup: Catalogue['backup'] = {
  title: 'I tuoi dati',
  manageTitle: 'Aggiungi o elimina',
  offer: {
    link: 'Ripristina o importa un diario',
    found: 'Il tuo diario di prima è pronto per il ripristino.',
    restored_one: '{{count}} nota ti aspetta nel diario.',
    restored_other: '{{count, number}} note ti aspettano nel diario.',
  },
  export: {
    title: 'Porta il diario con te',
    explanation:
      'Un file JSON con tutte le note, le riflessioni, i bilanci e le domande. Chiunque abbia il file può leggerlo, quindi tienilo in un posto riservato.',
    action: 'Esporta il mio diario',
    working: 'Preparo l’esportazione…',
    recordingsLeftOut_one: '{{count}} registrazione non è ancora testo, quindi resta fuori.',
    recordingsLeftOut_other:
      '{{count, number}} registrazioni non sono ancora testo, quindi restano fuori.',
    damaged_one: '{{count}} elemento non era leggibile, quindi non è nell’esportazione.',
    damaged_other:
      '{{count, number}} elementi non erano leggibili, quindi non sono nell’esportazione.',
    failed: 'L’esportazione non è riuscita. Libera spazio sul telefono e riprova.',
  },
  file: {
    title: 'Il tuo prossimo telefono',
    switch: 'Includi nel backup del telefono',
    paused: 'In pausa finché non ripristini il diario precedente o ricominci da zero.',
    onExplanation:
      'Sotto tiene una copia del diario, e il codice dei tuoi crediti, dove il backup iCloud o Google del telefono può prenderla. Quel backup deve essere attivo nelle impostazioni del telefono. Sotto non aggiunge una propria cifratura e non include mai le registrazioni.',
    offExplanation:
      'Il diario è solo su questo telefono. Se lo perdi o lo cambi, ti serviranno un’esportazione per il diario e il codice di recupero per i crediti.',
    offTitle: 'Escludere il diario dai backup?',
    offMessage:
      'Il diario resta su questo telefono, ma non passerà a uno nuovo. I backup già fatti conservano la loro copia finché non vengono sostituiti.',
    offConfirm: 'Disattiva',
  },
  found: {
    title: 'Che bello rivederti',
    sheetMessage: 'Nel backup del telefono c’era un diario di Sotto. Vuoi riaverlo?',
    open: 'Sì, continua',
    overline: 'Dal backup del telefono',
    cardMessage:
      'Il tuo diario di prima è qui. Ripristinandolo, anche i crediti passano a questo telefono.',
    restore: 'Ripristina il mio diario',
    discard: 'Preferisco ricominciare',
    discardTitle: 'Ricominciare da zero?',
    discardMessage:
      'Il diario del backup verrà eliminato da questo telefono e i suoi crediti non passeranno qui. Non si può annullare.',
    discardConfirm: 'Elimina e ricomincia',
  },
  restore: {
    title: 'Ripristina o importa',
    rowDescription: 'Da un’esportazione di Sotto o Day One',
    explanation: 'Sotto aggiunge ciò che manca. Quello che è già su questo telefono non cambia.',
    filesTitle: 'I file che Sotto legge',
    sottoLabel: 'Un’esportazione di Sotto',
    sottoDescription: 'Riporta qui note, riflessioni, bilanci e domande.',
    dayOneLabel: 'Un’esportazione di Day One',
    dayOneDescription:
      'In Day One, esporta in JSON senza contenuti multimediali. Arrivano le tue parole con le loro date, ma non foto e audio.',
    pickFile: 'Scegli un file',
    working: 'Il tuo diario sta arrivando…',
    workingMessage: 'Tieni aperto Sotto fino alla fine.',
  },
  result: {
    title: {
      sotto: 'Il tuo diario è tornato',
      dayOne: 'Il tuo diario ha traslocato',
      unchanged: 'Niente di nuovo da aggiungere',
    },
    unchanged: 'Il tuo diario è com’era prima.',
    finished: 'Sotto ha finito di importare il tuo diario.',
    addedTitle: 'Aggiunti',
    entries_one: '{{count}} nota',
    entries_other: '{{count, number}} note',
    sessions_one: '{{count}} riflessione',
    sessions_other: '{{count, number}} riflessioni',
    reviews_one: '{{count}} bilancio',
    reviews_other: '{{count, number}} bilanci',
    askMessages_one: '{{count}} messaggio in «Chiedi»',
    askMessages_other: '{{count, number}} messaggi in «Chiedi»',
    profile: 'Il tuo percorso e la lingua',
    skippedTitle: 'Saltati',
    duplicates_one: '{{count}} elemento già su questo telefono',
    duplicates_other: '{{count, number}} elementi già su questo telefono',
    skipped: {
      sotto_one: '{{count}} elemento non leggibile',
      sotto_other: '{{count, number}} elementi non leggibili',
      dayOne_one: '{{count}} nota senza testo o data leggibili',
      dayOne_other: '{{count, number}} note senza testo o data leggibili',
    },
    creditsPending: 'I crediti passeranno a questo telefono appena Sotto riuscirà a connettersi.',
    reminderPaused: 'Il promemoria è spento finché non lo riattivi in Impostazioni.',
  },
  errors: {
    empty: {
      title: 'Questo file è vuoto',
      message: 'Non è cambiato nulla. Se è salvato online, prima scaricalo e poi riprova.',
    },
    fileTooLarge: {
      title: 'Questo file è troppo grande',
      message:
        'Sotto legge file fino a 200 MB. Non è cambiato nulla. In Day One, esporta di nuovo senza contenuti multimediali.',
    },
    jsonTooLarge: {
      title: 'Questo file contiene troppo testo',
      message:
        'Sotto legge fino a 100 MB di testo per volta. Non è cambiato nulla. Esporta un diario o un anno alla volta.',
    },
    notUtf8: {
      title: 'Sotto non riesce a leggere questo testo',
      message:
        'Potrebbe essere un’immagine, o un’esportazione che un’altra app ha salvato in modo diverso. Non è cambiato nulla. Scegli l’esportazione originale.',
    },
    notJson: {
      title: 'Non è un’esportazione JSON',
      message:
        'Non è cambiato nulla. Scegli un’esportazione di Sotto, oppure esporta da Day One in JSON.',
    },
    truncated: {
      title: 'Questo file è incompleto o danneggiato',
      message: 'Non è cambiato nulla. Scaricalo o esportalo di nuovo, poi riprova.',
    },
    wrongFile: {
      title: 'Questo file viene da un’altra app',
      message: 'Non è cambiato nulla. Sotto legge le proprie esportazioni e quelle di Day One.',
    },
    newerVersion: {
      title: 'Questo file viene da una versione più recente',
      message: 'Non è cambiato nulla. Aggiorna Sotto, poi riprova.',
    },
    noJournalInZip: {
      title: 'In questo zip non c’è un diario',
      message: 'Non è cambiato nulla. In Day One, scegli JSON quando esporti.',
    },
    readFailed: {
      title: 'Impossibile aprire questo file',
      message:
        'Il file non era leggibile e non è cambiato nulla. Scaricalo su questo telefono e riprova.',
    },
    saveFailed: {
      title: 'L’aggiunta non è riuscita',
      message:
        'Forse il telefono è pieno. Quello che c’era già è al sicuro. Libera spazio e riprova.',
    },
    settingsSaveFailed: {
      title: 'Manca solo l’ultimo passo',
      message:
        'Le tue note ci sono, ma forse manca spazio per il resto. Libera spazio e ripristina di nuovo. Non ci saranno doppioni.',
    },
  },
  wipe: {
    title: 'Elimina tutti i dati',
    explanation: 'Sotto torna com’era alla prima apertura. Non si può annullare.',
    lossTitle: 'Cosa andrà perso',
    entriesDescription: 'Con tutte le riflessioni, i bilanci, le domande e le bozze.',
    recordings_one: '{{count}} registrazione che non è ancora testo',
    recordings_other: '{{count, number}} registrazioni che non sono ancora testo',
    recordingsDescription: 'L’esportazione non include le registrazioni.',
    unknownCredits: 'I crediti che ti restano',
    creditsDescription: 'Non si possono recuperare, nemmeno da un’esportazione.',
    settings: 'Le impostazioni e la copia di backup',
    settingsDescription: 'Con il tuo percorso, la presentazione e i promemoria.',
    outOfReach:
      'Le esportazioni salvate altrove restano dove sono. I backup già fatti conservano la loro copia finché non vengono sostituiti.',
    exportFirst: 'Prima esporta il mio diario',
    confirmTitle: 'Eliminare tutto?',
    confirmMessage: 'Il diario, le registrazioni e i crediti spariranno per sempre.',
    confirm: 'Elimina tutto',
    cancel: 'Tieni il mio diario',
    notStarted: 'Non è stato eliminato nulla. Libera spazio sul telefono e riprova.',
    working: 'Elimino i tuoi dati…',
    failedTitle: 'L’eliminazione è incompleta',
    failedMessage:
      'Alcuni dati sono ancora su questo telefono. Riprova e, se succede ancora, riavvia il telefono.',
  },
};
