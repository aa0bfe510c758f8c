import type { Catalogue } from '../catalogue';

export const diary: Catalogue['diary'] = {
  search: 'Rechercher',
  pastDays: 'Jours passés',
  record: 'Enregistrer une note vocale',
  type: 'Écrire',
  emptyTitle: 'Qu’as-tu en tête\u00a0?',
  emptyMessage: 'Touche le micro et parle.\nUne phrase suffit.',
  offline: 'Hors ligne. Tu peux toujours parler et écrire.',
  finishYesterday: 'La journée d’hier est restée ouverte. La clore\u00a0?',
  quietDayTitle: 'Une journée silencieuse',
  quietDayMessage: 'Il n’y a pas de note ce jour-là.',
  goBack: 'Retour',
};
