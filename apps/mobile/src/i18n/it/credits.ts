import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  buy: 'Acquista crediti',
  labelWithCost_one: '{{label}} · {{count}} credito',
  labelWithCost_other: '{{label}} · {{count}} crediti',
  balance: {
    title: 'Il tuo saldo',
    freeDaysLeft_one: 'Ancora {{count}} giorno gratis',
    freeDaysLeft_other: 'Ancora {{count}} giorni gratis',
    trialCredits_one: '{{count}} credito · Senza abbonamento',
    trialCredits_other: '{{count}} crediti · Senza abbonamento',
    neverExpire: 'Non scadono mai',
    offline: 'Comparirà quando sarai online',
    loading: 'Verifica in corso…',
    unreachable: 'Al momento non è disponibile',
  },
  trialNotice_one:
    'La prova gratuita finisce entro un giorno. Poi la voce e il coaching usano crediti, mentre scrivere resta gratis.',
  trialNotice_other:
    'Ancora {{count}} giorni gratis. Poi la voce e il coaching usano crediti, mentre scrivere resta gratis.',
  prompt: {
    title_one: 'Manca un credito',
    title_other: 'Mancano {{count}} crediti',
    transcription_one:
      'La trascrizione costa {{count}} credito e tu ne hai {{balance}}. La registrazione è al sicuro su questo telefono.',
    transcription_other:
      'La trascrizione costa {{count}} crediti e tu ne hai {{balance}}. La registrazione è al sicuro su questo telefono.',
    session_one:
      'Una riflessione costa {{count}} credito e tu ne hai {{balance}}. Le tue note sono al sicuro, e puoi concludere questa giornata quando vuoi.',
    session_other:
      'Una riflessione costa {{count}} crediti e tu ne hai {{balance}}. Le tue note sono al sicuro, e puoi concludere questa giornata quando vuoi.',
    ask_one:
      'Una domanda costa {{count}} credito e tu ne hai {{balance}}. La ricerca è sempre gratis.',
    ask_other:
      'Una domanda costa {{count}} crediti e tu ne hai {{balance}}. La ricerca è sempre gratis.',
    weekReview_one:
      'Un bilancio settimanale costa {{count}} credito e tu ne hai {{balance}}. Nessun addebito.',
    weekReview_other:
      'Un bilancio settimanale costa {{count}} crediti e tu ne hai {{balance}}. Nessun addebito.',
    monthReview_one:
      'Un bilancio mensile costa {{count}} credito e tu ne hai {{balance}}. Nessun addebito.',
    monthReview_other:
      'Un bilancio mensile costa {{count}} crediti e tu ne hai {{balance}}. Nessun addebito.',
  },
  consent: {
    title: 'L’IA è disattivata',
    message:
      'Non è stato inviato nulla. Serve per la trascrizione e per il coaching, e puoi riattivarla in Impostazioni.',
    action: 'Apri le impostazioni IA',
  },
  packs: {
    terms: 'I crediti non scadono mai. Non c’è abbonamento.',
    trialTerms_one:
      'È tutto gratis per un altro giorno al massimo. I crediti aspettano e non scadono mai.',
    trialTerms_other:
      'È tutto gratis per altri {{count}} giorni. I crediti aspettano e non scadono mai.',
    coachedDays_one: 'circa {{count}} giorno di coaching',
    coachedDays_other: 'circa {{count}} giorni di coaching',
    spokenLabel_one: '{{count}} credito, {{price}}',
    spokenLabel_other: '{{count}} crediti, {{price}}',
    buy_one: 'Acquista {{count}} credito · {{price}}',
    buy_other: 'Acquista {{count}} crediti · {{price}}',
    unavailableTitle: 'Lo store non risponde',
    unavailableMessage:
      'Controlla di aver fatto l’accesso allo store su questo telefono, poi riprova.',
    offlineTitle: 'Sei offline',
    offlineMessage: 'I pacchetti e i prezzi compariranno quando torni online.',
    recoveryLink: 'Hai crediti su un altro telefono?',
  },
  costs: {
    title: 'Quanto costa',
    transcriptionMinute: 'Un minuto di voce',
    ask: 'Una domanda',
    session: 'Una riflessione',
    weekReview: 'Un bilancio settimanale',
    monthReview: 'Un bilancio mensile',
    spokenLabel_one: '{{action}}, {{count}} credito',
    spokenLabel_other: '{{action}}, {{count}} crediti',
  },
  purchase: {
    purchasing: 'Completo il tuo acquisto…',
    credited_one: 'Grazie. Ora hai {{count}} credito.',
    credited_other: 'Grazie. Ora hai {{count}} crediti.',
    pending: 'L’acquisto è in attesa di approvazione. Puoi uscire, i crediti arriveranno dopo.',
    cancelled: 'L’acquisto è stato annullato. Nessun addebito.',
    failed:
      'Lo store non ha completato l’acquisto. Se c’è stato un addebito, i crediti arriveranno comunque.',
    unreachable: 'Sotto non era raggiungibile, quindi l’acquisto non è partito. Nessun addebito.',
    deferred: 'Il pagamento è al sicuro e i crediti sono in arrivo. Non serve acquistare di nuovo.',
    rejected:
      'Un acquisto non è stato confermato. Sotto lo verificherà di nuovo, oppure puoi chiedere un rimborso allo store.',
    checkAgain: 'Verifica di nuovo',
  },
  recovery: {
    title: 'Codice di recupero',
    explanation:
      'Gli store non possono portare i crediti su un nuovo telefono, ma questo codice sì. Tienine una copia al sicuro.',
    ownCodeTitle: 'Il codice di questo telefono',
    privacy: 'Chiunque lo abbia può prendere i tuoi crediti. Non dà accesso al diario.',
    copy: 'Copia il codice',
    copied: 'Il codice di recupero è stato copiato.',
    copyFailed: 'Impossibile copiare il codice. Puoi annotarlo a mano.',
    transferTitle: 'Arrivi da un altro telefono?',
    transferExplanation: 'Inserisci il suo codice per spostare qui tutti i suoi crediti.',
    enterCode: 'Inserisci un codice',
    sheetTitle: 'Sposta qui i crediti',
    fieldLabel: 'Codice di recupero dell’altro telefono',
    submit: 'Sposta i crediti',
    transferred_one:
      'Se quel codice aveva dei crediti, ora sono su questo telefono. Hai {{count}} credito.',
    transferred_other:
      'Se quel codice aveva dei crediti, ora sono su questo telefono. Hai {{count}} crediti.',
    errors: {
      malformed: 'Un codice ha 32 caratteri: cifre e lettere dalla A alla F.',
      ownCode: 'È il codice di questo telefono. Inserisci quello dell’altro.',
      rateLimited: 'Sono tanti tentativi. Nessun credito è andato perso. Riprova tra un’ora.',
      unconfirmed:
        'Sotto non ha potuto confermare lo spostamento. Nessun credito è andato perso, e puoi riprovare senza rischi.',
    },
  },
};
