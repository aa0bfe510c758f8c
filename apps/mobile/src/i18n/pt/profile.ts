import type { Catalogue } from '../catalogue';

export const profile: Catalogue['profile'] = {
  skillTitle: 'O que você quer cultivar?',
  skillSubtitle: 'Escolha uma opção. Dá para mudar quando quiser.',
  skills: {
    selfAwareness: { name: 'Autopercepção', description: 'Ver seus padrões' },
    selfCompassion: { name: 'Autocompaixão', description: 'Ficar do seu lado' },
    presence: { name: 'Presença', description: 'Estar onde você está' },
    boundaries: { name: 'Limites', description: 'Dizer não com carinho' },
    courage: { name: 'Coragem', description: 'Encarar o difícil' },
    gratitude: { name: 'Gratidão', description: 'Notar o que é bom' },
    patience: { name: 'Paciência', description: 'Dar tempo ao tempo' },
    clarity: { name: 'Clareza', description: 'Saber o que importa' },
  },
  goalsTitle: 'O que você quer alcançar?',
  goalsSubtitle: 'Escolha até três metas ou escreva a sua.',
  goalsLimit: 'Já são três. Remova uma para escolher outra.',
  ownGoal: 'Sua própria meta',
  ownGoalPlaceholder: 'Com suas palavras…',
  addGoal: 'Adicionar meta',
  suggestedGoals: {
    stress: 'Sentir menos estresse',
    sleep: 'Dormir melhor',
    selfKindness: 'Ser mais gentil comigo',
    relationships: 'Ficar mais perto de quem amo',
    work: 'Deixar o trabalho no lugar dele',
    feelings: 'Entender o que sinto',
    direction: 'Descobrir o que quero',
  },
  language: 'Idioma',
  languageNote: 'Para o app, suas gravações e seu coaching.',
};
