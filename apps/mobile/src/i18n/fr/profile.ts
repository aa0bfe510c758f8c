import type { Catalogue } from '../catalogue';

export const profile: Catalogue['profile'] = {
  skillTitle: 'Qu’aimerais-tu cultiver\u00a0?',
  skillSubtitle: 'Choisis une qualité. Tu pourras en changer à tout moment.',
  skills: {
    selfAwareness: { name: 'Lucidité', description: 'Mieux te connaître' },
    selfCompassion: { name: 'Bienveillance', description: 'Être de ton côté' },
    presence: { name: 'Présence', description: 'Être là où tu es' },
    boundaries: { name: 'Limites', description: 'Dire non en douceur' },
    courage: { name: 'Courage', description: 'Oser le difficile' },
    gratitude: { name: 'Gratitude', description: 'Voir ce qui va bien' },
    patience: { name: 'Patience', description: 'Laisser le temps faire' },
    clarity: { name: 'Clarté', description: 'Savoir ce qui compte' },
  },
  goalsTitle: 'Vers quoi veux-tu avancer\u00a0?',
  goalsSubtitle: 'Choisis jusqu’à trois objectifs, ou écris le tien.',
  goalsLimit: 'Cela fait trois. Retires-en un pour en choisir un autre.',
  ownGoal: 'Ton propre objectif',
  ownGoalPlaceholder: 'Avec tes mots…',
  addGoal: 'Ajouter l’objectif',
  suggestedGoals: {
    stress: 'Ressentir moins de stress',
    sleep: 'Mieux dormir',
    selfKindness: 'Me traiter avec plus de douceur',
    relationships: 'Me rapprocher des gens que j’aime',
    work: 'Laisser le travail à sa place',
    feelings: 'Comprendre mes émotions',
    direction: 'Savoir ce que je veux',
  },
  language: 'Langue',
  languageNote: 'Pour l’app, tes enregistrements et ton coaching.',
};
