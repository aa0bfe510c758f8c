import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  readTitle: 'Impossibile aprire',
  readMessage: 'Il diario è ancora su questo telefono e non è cambiato nulla.',
  crashTitle: 'Qualcosa è andato storto',
  notFoundTitle: 'Non è più qui',
  notFoundMessage: 'Forse è stato eliminato.',
  backToDiary: 'Torna al diario',
  saveFailed: 'Impossibile salvare. Libera spazio sul telefono e riprova.',
  call: {
    offline: 'Sei offline. Riprova quando torni online.',
    consentRequired: 'L’IA è disattivata, quindi non è stato inviato nulla.',
    unreachable: 'Sotto non era raggiungibile. Se riprovi, non paghi due volte.',
    providerFailed: 'Stavolta il coach non ha risposto. Nessun addebito.',
    providerRefused: 'Il coach non ha potuto rispondere a questo. Nessun addebito.',
    busy: 'Il coach è occupato. Nessun addebito. Riprova tra un minuto.',
    inProgress: 'È ancora in lavorazione. Riprova tra un minuto.',
    insufficientCredits: 'I crediti non bastano. Nessun addebito.',
    rateLimited: 'Sono tante richieste in poco tempo. Riprova tra un minuto.',
    installLimit:
      'Molti telefoni si sono collegati da questa rete. Riprova più tardi o da un’altra rete.',
    trialLimit:
      'Hai raggiunto il limite giornaliero della prova gratuita. Si azzera entro un giorno.',
    tooLarge: 'È troppo lungo da inviare. Nessun addebito.',
    noSpeech: 'Nessuna parola riconosciuta. Nessun addebito.',
    recoveryCodeUnknown: 'A quel codice non corrispondono crediti. Controllalo e riprova.',
    purchasePending: 'Lo store sta ancora confermando questo acquisto.',
    receiptInvalid:
      'Lo store non ha confermato l’acquisto, quindi non sono stati aggiunti crediti.',
    storeUnavailable: 'Lo store ora non è raggiungibile. Riprova più tardi.',
    unexpected: 'Non ha funzionato, ma non è andato perso nulla. Riprova.',
  },
};
