import type { Catalogue } from '../catalogue';

export const ask: Catalogue['ask'] = {
  overline: 'Dalle tue note',
  title: 'Chiedi',
  questionLabel: 'La tua domanda',
  placeholder: 'Chiedi al tuo diario…',
  send: 'Invia',
  cost_one: 'Ogni risposta costa {{count}} credito.',
  cost_other: 'Ogni risposta costa {{count}} crediti.',
  emptyTitle: 'Il tuo diario ricorda',
  emptyMessage:
    'Chiedi di una persona, un luogo o un periodo. Ogni risposta mostra da quali giorni viene.',
  noEntriesTitle: 'Si comincia da una nota',
  noEntriesMessage: 'Le risposte nascono dalle tue parole. Racconta qualcosa di oggi, poi chiedi.',
  goToDiary: 'Vai a oggi',
  suggestions: {
    topic: 'Cosa ho detto su «{{topic}}»?',
    lastWeek: 'Com’è stata la settimana scorsa?',
    lastMonth: 'Com’è stato il mese scorso?',
    thisWeek: 'Com’è stata questa settimana?',
    today: 'Com’è stato oggi?',
    month: 'Com’è stato {{month}}?',
  },
  waiting: 'Sfoglio le tue giornate…',
  answered: 'La tua risposta è pronta',
  unanswered: 'Non c’è ancora una risposta. Se riprovi, non paghi due volte.',
  noMatch: 'Non ho trovato nulla al riguardo nelle tue note.',
  noMatchDetail: 'Nulla è stato inviato o addebitato. Prova con altre parole o con una data.',
  lookAcrossRecent: 'Cerca negli ultimi giorni',
  noRecentEntries: 'Non ci sono ancora note in cui cercare.',
  aiLabel: 'Scritto dall’IA. Non è una terapia.',
  openDay: 'Apri il giorno {{date}}',
  clear: {
    action: 'Cancella conversazione',
    title: 'Cancellare questa conversazione?',
    message:
      'Le domande e le risposte vengono eliminate per sempre. Le tue note restano come sono.',
    confirm: 'Cancella',
  },
};
