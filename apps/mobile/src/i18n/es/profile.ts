import type { Catalogue } from '../catalogue';

export const profile: Catalogue['profile'] = {
  skillTitle: '¿Qué te gustaría cultivar?',
  skillSubtitle: 'Elige una opción. Puedes cambiarla cuando quieras.',
  skills: {
    selfAwareness: { name: 'Conocerte', description: 'Ver tus patrones' },
    selfCompassion: { name: 'Quererte', description: 'Estar de tu lado' },
    presence: { name: 'Presencia', description: 'Estar donde estás' },
    boundaries: { name: 'Límites', description: 'Decir no con cariño' },
    courage: { name: 'Valentía', description: 'Atreverte con lo difícil' },
    gratitude: { name: 'Gratitud', description: 'Notar lo bueno' },
    patience: { name: 'Paciencia', description: 'Dar tiempo al tiempo' },
    clarity: { name: 'Claridad', description: 'Saber qué importa' },
  },
  goalsTitle: '¿Qué quieres conseguir?',
  goalsSubtitle: 'Elige hasta tres metas o escribe la tuya.',
  goalsLimit: 'Ya son tres. Quita una para elegir otra.',
  ownGoal: 'Tu propia meta',
  ownGoalPlaceholder: 'Con tus palabras…',
  addGoal: 'Añadir meta',
  suggestedGoals: {
    stress: 'Sentir menos estrés',
    sleep: 'Dormir mejor',
    selfKindness: 'Tratarme con más cariño',
    relationships: 'Acercarme a quienes quiero',
    work: 'Poner el trabajo en su sitio',
    feelings: 'Entender lo que siento',
    direction: 'Descubrir qué quiero',
  },
  language: 'Idioma',
  languageNote: 'Para la app, tus grabaciones y tu coaching.',
};
