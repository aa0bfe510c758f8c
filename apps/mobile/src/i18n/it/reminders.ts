import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  title: 'Promemoria',
  introduction: 'Un invito discreto a raccontare la tua giornata. Non mostra mai nulla del diario.',
  toggle: 'Ricordamelo',
  time: 'Ora',
  days: 'Giorni',
  noDays: 'Scegli almeno un giorno, o non arriverà nessun promemoria.',
  preview: 'Come appare',
  deniedTitle: 'Le notifiche sono disattivate',
  deniedMessage:
    'I promemoria compariranno solo dopo che avrai consentito le notifiche nelle impostazioni del telefono.',
  scheduleFailed: 'Impossibile aggiornare i promemoria. Sotto riproverà alla prossima apertura.',
  summary: {
    daysAndTime: '{{days}}, {{time}}',
    everyDay: 'Ogni giorno',
    dayRange: '{{start}}–{{end}}',
    daySeparator: ', ',
    noDays: 'Nessun giorno',
    denied: 'Notifiche spente',
  },
  notification: {
    channelName: 'Promemoria',
    title: 'Com’è andata oggi?',
    body: 'Dillo a voce alta. Basta una frase.',
  },
};
