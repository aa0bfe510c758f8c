import type { Catalogue } from '../catalogue';

export const settings: Catalogue['settings'] = {
  overline: 'A modo tuo',
  title: 'Impostazioni',
  groups: { focus: 'Percorso', app: 'App', data: 'I tuoi dati', about: 'Informazioni' },
  rows: {
    skill: 'Qualità',
    goals: 'Obiettivi',
    intro: 'Presentazione',
    export: 'Esporta in JSON',
    backup: 'Backup',
    restore: 'Ripristina o importa',
    recovery: 'Codice di recupero',
    delete: 'Elimina tutti i dati',
  },
  goalCount_one: '{{count}} obiettivo',
  goalCount_other: '{{count}} obiettivi',
  introRecorded: 'Registrata',
  introMissing: 'Nessuna',
  version: 'Sotto {{version}}',
  ai: {
    title: 'Consenso all’IA',
    heading: 'Decidi tu cosa inviare',
    introduction:
      'Sotto usa {{provider}} per trascrivere la tua voce e scrivere il tuo coaching. {{provider}} non conserva ciò che riceve.',
    toggle: 'Condividi con {{provider}}',
    toggleDescription: 'Le registrazioni e le note che servono al coach',
    needsTitle: 'Richiede l’IA',
    needsMessage:
      'La trascrizione, «Concludi e rifletti», «Chiedi» e i bilanci. Finché è disattivata, le registrazioni aspettano sul telefono e vengono inviate quando la attivi.',
    withoutTitle: 'Funziona anche senza',
    withoutMessage:
      'Scrittura, lettura, ricerca, promemoria, esportazione e aiuto in caso di crisi.',
    privacyLink: 'Cosa viene inviato di preciso',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Le tue parole restano tue',
    subtitle: 'Niente account, pubblicità o tracciamento.',
    policyLink: 'Leggi l’informativa completa',
    policyFailed: 'Impossibile aprire l’informativa sulla privacy.',
    sections: {
      phone: {
        title: 'Su questo telefono',
        body: 'Qui restano note, riflessioni, domande, bilanci e il tuo percorso. Una registrazione viene eliminata appena diventa testo.\n\nLa ricerca, i promemoria e il controllo delle parole di crisi funzionano sul telefono e non avvisano nessuno.',
      },
      backup: {
        title: 'Nel backup del telefono',
        body: 'Perché il diario arrivi su un nuovo telefono, Sotto tiene un file che il backup del telefono copia su iCloud o Google. Contiene il diario e il codice di recupero dei crediti, mai una registrazione.\n\nSotto non aggiunge una propria cifratura a questo file né alle esportazioni. Puoi disattivare il backup in Impostazioni.',
      },
      provider: {
        title: 'Inviato a {{provider}}',
        body: 'Solo con il tuo consenso, e attraverso il nostro server. {{provider}} non lo conserva e non riceve la tua identità.\n\nPer la trascrizione: la registrazione e la tua lingua.\n\nPer una riflessione: le note di quel giorno, brevi appunti dalle riflessioni precedenti e le frasi che ritornano.\n\nPer una risposta: la tua domanda, fino a 30 note e le ultime domande e risposte.\n\nPer un bilancio: le note e gli appunti di quella settimana o di quel mese e, per un mese, alcuni bilanci precedenti.\n\nLa qualità che coltivi, gli obiettivi, la presentazione e la lingua accompagnano ogni riflessione, risposta e bilancio.',
      },
      server: {
        title: 'Sul nostro server',
        body: 'Nessuna tua parola o registrazione. Conserva il saldo e la prova con un codice casuale; il tipo, l’ora e il costo di ogni utilizzo per 30 giorni; e un’impronta di ogni acquisto. Il pagamento resta ad Apple o Google.\n\nI suoi registri mostrano il tipo di ogni richiesta, quando è arrivata e com’è finita, e il motivo che scegli in una segnalazione. Le richieste dal tuo indirizzo di rete vengono contate per poco tempo, per prevenire abusi, e l’indirizzo non finisce nei registri.',
      },
      deletion: {
        title: 'Quando elimini',
        body: '«Elimina tutti i dati» cancella i tuoi dati da questo telefono e il file di backup, e rimuove il saldo dal nostro server. Le impronte degli acquisti restano, senza più legami con te, perché una ricevuta non si possa usare due volte.\n\nSta a te rimuovere le esportazioni che hai condiviso e i backup che il telefono ha già fatto.',
      },
    },
  },
};
