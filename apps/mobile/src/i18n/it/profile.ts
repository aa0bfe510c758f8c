import type { Catalogue } from '../catalogue';

export const profile: Catalogue['profile'] = {
  skillTitle: 'Cosa vorresti coltivare?',
  skillSubtitle: 'Scegli una qualità. Puoi cambiarla quando vuoi.',
  skills: {
    selfAwareness: { name: 'Conoscersi', description: 'Vedere i tuoi schemi' },
    selfCompassion: { name: 'Volersi bene', description: 'Stare dalla tua parte' },
    presence: { name: 'Presenza', description: 'Essere dove sei' },
    boundaries: { name: 'Confini', description: 'Dire no con garbo' },
    courage: { name: 'Coraggio', description: 'Affrontare il difficile' },
    gratitude: { name: 'Gratitudine', description: 'Notare il bello' },
    patience: { name: 'Pazienza', description: 'Dare tempo al tempo' },
    clarity: { name: 'Chiarezza', description: 'Sapere cosa conta' },
  },
  goalsTitle: 'Cosa vuoi raggiungere?',
  goalsSubtitle: 'Scegli fino a tre obiettivi o scrivi il tuo.',
  goalsLimit: 'Sono già tre. Togline uno per sceglierne un altro.',
  ownGoal: 'Un obiettivo tuo',
  ownGoalPlaceholder: 'Con parole tue…',
  addGoal: 'Aggiungi obiettivo',
  suggestedGoals: {
    stress: 'Sentire meno stress',
    sleep: 'Dormire meglio',
    selfKindness: 'Trattarmi con più gentilezza',
    relationships: 'Avvicinarmi a chi amo',
    work: 'Tenere il lavoro al suo posto',
    feelings: 'Capire le mie emozioni',
    direction: 'Scoprire cosa voglio',
  },
  language: 'Lingua',
  languageNote: 'Per l’app, le registrazioni e il coaching.',
};
