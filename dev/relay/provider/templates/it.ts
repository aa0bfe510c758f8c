import type { ReplyTemplates } from './reply-templates';

export const it: ReplyTemplates = {
  transcripts: [
    'Ho detto di nuovo di sì prima ancora di guardare la mia settimana. L’unico momento tranquillo è stata la passeggiata, e per poco non la saltavo.',
    'Per una volta ho pranzato lontano dalla scrivania. Avevo dimenticato quanto mi piace quella finestra.',
    'Ho chiamato mia sorella tornando a casa. Abbiamo riso di niente per venti minuti.',
  ],
  citations: [
    (date, quote) => `Il giorno ${date} hai detto «${quote}».`,
    (date, quote) => `Il giorno ${date} era «${quote}».`,
    (date, quote) => `E il giorno ${date}, «${quote}».`,
  ],
  reflectivePattern: /mi sento|sentit|voglio|vorrei|credo|mi piace/i,
  session: {
    formatOpening: (quote) => `Oggi spicca una frase: «${quote}».`,
    elaboration: 'Si dice in un attimo, e sembra contenere buona parte della giornata.',
    formatRecurrence: (phrase, dayCount) =>
      `Le parole «${phrase}» sono già tornate in ${dayCount} giorni diversi, quindi forse non sono un pensiero di passaggio.`,
    formatConnection: (quote) =>
      `Hai detto anche «${quote}». Una accanto all’altra, le due frasi forse mostrano che cosa riempie le tue giornate e a che cosa vuoi fare spazio.`,
    formatSummary: (quote) => `La giornata è ruotata attorno a «${quote}».`,
  },
  crisis: {
    reflection:
      'Quello che hai detto oggi conta, e sembra un grande peso.\n\nNon devi portarlo senza aiuto. Parlane oggi con una persona di fiducia o con una linea di ascolto, e chiama i soccorsi se sei in pericolo adesso.',
    tryItem: 'Scrivi a una persona: «È una giornata difficile. Possiamo parlare?»',
    noticeItem: 'Nota chi o che cosa ti fa sentire un po’ più al sicuro.',
    summary: 'Una giornata molto difficile.',
  },
  skills: {
    selfAwareness: {
      question: 'Che cosa succedeva in te subito prima dei momenti che racconti?',
      tryItem: 'Domani fermati tra due impegni e completa ad alta voce: «In questo momento sento…»',
      noticeItem: 'Nota che cosa accade subito prima che cambi il tuo umore.',
    },
    selfCompassion: {
      question: 'Come lo racconteresti se fosse successo a una persona cara?',
      tryItem: 'Se domani qualcosa va storto, di’ a te la prima cosa che diresti a un amico.',
      noticeItem: 'Nota il tono con cui ti parli quando sei in ritardo.',
    },
    presence: {
      question: 'In quale momento c’eri di più?',
      tryItem: 'Domani scegli un minuto qualunque e nomina tre cose che senti.',
      noticeItem: 'Nota dove va la tua attenzione quando niente la reclama.',
    },
    boundaries: {
      question: 'Che cosa terresti per te se a nessuno dispiacesse?',
      tryItem:
        'La prossima volta che ti chiedono tempo, rispondi «Controllo e ti dico», e poi controlla davvero.',
      noticeItem: 'Nota che cosa fa il tuo corpo un secondo prima di dire sì.',
    },
    courage: {
      question: 'Quale sarebbe il prossimo piccolo passo, se non dovesse per forza riuscire?',
      tryItem: 'Scegli una cosa che stai rimandando e dedicale due minuti domani.',
      noticeItem: 'Nota l’istante in cui stai per parlare e poi taci.',
    },
    gratitude: {
      question: 'Che cosa ti mancherebbe, di tutto questo?',
      tryItem: 'Domani racconta a qualcuno un suo piccolo gesto che ti è rimasto.',
      noticeItem: 'Nota una cosa che va bene senza il tuo aiuto.',
    },
    patience: {
      question: 'Che cosa, qui, ha forse solo bisogno di più tempo?',
      tryItem: 'Alla prossima attesa, lascia il telefono in tasca per tre respiri.',
      noticeItem: 'Nota in quale punto del corpo arriva prima la fretta.',
    },
    clarity: {
      question: 'Se contasse una sola di queste cose, quale sarebbe?',
      tryItem: 'Domani, prima di iniziare, di’ in una frase che cosa basterebbe alla giornata.',
      noticeItem: 'Nota quando dici «dovrei», e di chi è quella voce.',
    },
  },
  ask: {
    match: 'Ecco che cosa ne hai detto.',
    noMatch: 'Non l’ho trovato nelle note che ho letto. Questo è ciò che si avvicina di più.',
    ignoredWords:
      'che cosa quando dove chi come quale perché per con una del della mio mia sono stato stata detto fatto scorso scorsa ultimo ultima giorno giorni settimana mese anno oggi ieri ultimamente successo contato colpito mente avevo questa andata',
    wherePattern: /\bdove?\b/i,
    placeNamePattern: /\b(a|ad|in) \p{Lu}\p{Ll}+/u,
  },
  review: {
    opening: {
      week: 'Un filo attraversa questa settimana più di ogni altro.',
      month: 'Visto con un po’ di distanza, il mese torna sempre allo stesso tema.',
    },
    contrast: 'Accanto scorreva anche altro, più sottovoce.',
    closing: {
      week: 'Niente di tutto questo va risolto prima della nuova settimana.',
      month:
        'Forse sono cambiate meno le giornate di quello che ci noti. Una domanda per il mese che viene.',
    },
    defaultTheme: 'Momenti di ogni giorno',
  },
  topics: [
    { keyword: 'limiti', theme: 'Dire sì, dire no', pattern: /(detto|dire).{0,12} (sì|no\b)/i },
    { keyword: 'aria aperta', theme: 'Tempo all’aperto', pattern: /passeggi|cammin|parco|fiume/i },
    {
      keyword: 'lavoro',
      theme: 'Il ritmo del lavoro',
      pattern: /lavor|riunione|ufficio|scrivania/i,
    },
    {
      keyword: 'famiglia',
      theme: 'La famiglia vicina',
      pattern: /famiglia|madre|padre|mamma|papà|sorella|fratello/i,
    },
    { keyword: 'sonno', theme: 'Sonno e riposo', pattern: /dorm|sonno|stanc/i },
    { keyword: 'viaggio', theme: 'Giorni altrove', pattern: /viaggi|\bvolo\b|albergo|vacanz/i },
  ],
};
