import type { Catalogue } from '../catalogue';

export const safety: Catalogue['safety'] = {
  aiLabel: 'Scritto dall’IA a partire dalle tue parole. Non è una terapia.',
  helpLink: 'Ti serve aiuto adesso?',
  disclaimer:
    'Sotto serve per la riflessione e il coaching. Non è una terapia né un parere medico. In caso di crisi, contatta i servizi di emergenza o un aiuto professionale nella tua zona.',
  callLine: 'Chiama {{phoneNumber}} · {{country}}',
  callNumber: 'Chiama {{phoneNumber}}',
  callFailed:
    'Se la chiamata non è partita, componi il numero {{phoneNumber}} da qualsiasi telefono.',
  openDirectory: 'Trova una linea di ascolto',
  directoryFailed: 'Se la pagina non si è aperta, visita {{address}} da un browser.',
  limitedHours:
    'Questa linea non è attiva 24 ore su 24. Se non risponde nessuno, chiama il numero {{emergencyNumber}}.',
  notice: {
    title: 'Non devi portare questo peso senza aiuto',
    message:
      'Alcune cose che hai detto sembrano molto pesanti da portare. Sotto non è una terapia. Per favore, contatta i servizi di emergenza o un aiuto professionale nella tua zona.',
    otherHelp: 'Altro paese o linea di ascolto',
    chooseCountry: 'Scegli il tuo paese',
  },
  help: {
    title: 'Aiuto in caso di crisi',
    heading: 'Parla con qualcuno adesso',
    subtitle: 'Non servono le parole giuste, e non deve per forza essere un’emergenza.',
    country: 'Paese',
    deviceCountry: 'Quello di questo telefono',
    otherCountry: 'Altrove',
    lineTitle: 'Linea di ascolto',
    alwaysOpen: 'Qualcuno risponde giorno e notte.',
    emergencyTitle: 'In caso di pericolo immediato',
    emergencyMessage: 'Se c’è un pericolo per te o per un’altra persona, chiama i soccorsi.',
    localEmergencyMessage:
      'Se c’è un pericolo per te o per un’altra persona, chiama il numero di emergenza locale.',
    directoryTitle: 'Linee di ascolto nel mondo',
    directoryMessage:
      'Find A Helpline indica, paese per paese, chi contattare per telefono, SMS o chat.',
  },
  report: {
    action: 'Segnala',
    titles: {
      session: 'Segnala questa riflessione',
      answer: 'Segnala questa risposta',
      review: 'Segnala questo bilancio',
    },
    message: 'Sotto invia il motivo che scegli, e nessuna parola tua o del coach.',
    reasons: {
      harmful: 'Potrebbe fare del male',
      offensive: 'È un testo offensivo',
      inaccurate: 'Contiene errori',
      unhelpful: 'Non aiuta',
    },
    send: 'Invia segnalazione',
    sent: 'Grazie. La segnalazione è stata inviata.',
    failed: 'Impossibile inviare la segnalazione. Riprova tra poco.',
  },
  countries: {
    AT: 'Austria',
    AU: 'Australia',
    BR: 'Brasile',
    CA: 'Canada',
    CH: 'Svizzera',
    DE: 'Germania',
    ES: 'Spagna',
    FR: 'Francia',
    GB: 'Regno Unito',
    IE: 'Irlanda',
    IN: 'India',
    IT: 'Italia',
    JP: 'Giappone',
    MX: 'Messico',
    NL: 'Paesi Bassi',
    NZ: 'Nuova Zelanda',
    PT: 'Portogallo',
    US: 'Stati Uniti',
  },
};
