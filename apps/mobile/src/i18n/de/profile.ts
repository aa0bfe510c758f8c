import type { Catalogue } from '../catalogue';

export const profile: Catalogue['profile'] = {
  skillTitle: 'Was möchtest du stärken?',
  skillSubtitle: 'Wähle eins. Du kannst es jederzeit ändern.',
  skills: {
    selfAwareness: { name: 'Selbstkenntnis', description: 'Deine Muster sehen' },
    selfCompassion: { name: 'Selbstmitgefühl', description: 'Zu dir halten' },
    presence: { name: 'Präsenz', description: 'Ganz da sein' },
    boundaries: { name: 'Grenzen', description: 'Freundlich Nein sagen' },
    courage: { name: 'Mut', description: 'Das Schwere wagen' },
    gratitude: { name: 'Dankbarkeit', description: 'Das Gute bemerken' },
    patience: { name: 'Geduld', description: 'Dingen Zeit lassen' },
    clarity: { name: 'Klarheit', description: 'Wissen, was zählt' },
  },
  goalsTitle: 'Was möchtest du erreichen?',
  goalsSubtitle: 'Wähle bis zu drei Ziele oder schreib ein eigenes.',
  goalsLimit: 'Das sind drei. Entferne eins, um ein anderes zu wählen.',
  ownGoal: 'Dein eigenes Ziel',
  ownGoalPlaceholder: 'In deinen Worten…',
  addGoal: 'Ziel hinzufügen',
  suggestedGoals: {
    stress: 'Weniger Stress spüren',
    sleep: 'Besser schlafen',
    selfKindness: 'Freundlicher zu mir sein',
    relationships: 'Meinen Liebsten näher sein',
    work: 'Der Arbeit Grenzen setzen',
    feelings: 'Meine Gefühle verstehen',
    direction: 'Herausfinden, was ich will',
  },
  language: 'Sprache',
  languageNote: 'Für die App, deine Aufnahmen und dein Coaching.',
};
