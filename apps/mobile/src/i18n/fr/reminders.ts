import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  title: 'Rappels',
  introduction:
    'Un signe discret pour raconter ta journée. Il ne montre jamais rien de ton journal.',
  toggle: 'Recevoir un rappel',
  time: 'Heure',
  days: 'Jours',
  noDays: 'Choisis au moins un jour, sinon aucun rappel n’arrivera.',
  preview: 'Aperçu',
  deniedTitle: 'Les notifications sont désactivées',
  deniedMessage:
    'Pour recevoir les rappels, autorise les notifications dans les réglages du téléphone.',
  scheduleFailed:
    'Tes rappels n’ont pas pu être mis à jour. Sotto réessaiera à sa prochaine ouverture.',
  summary: {
    daysAndTime: '{{days}}, {{time}}',
    everyDay: 'Tous les jours',
    dayRange: '{{start}}–{{end}}',
    daySeparator: ', ',
    noDays: 'Aucun jour choisi',
    denied: 'Notifications coupées',
  },
  notification: {
    channelName: 'Rappels',
    title: 'Comment s’est passée ta journée\u00a0?',
    body: 'Dis-le à voix haute. Une phrase suffit.',
  },
};
