import type { Catalogue } from '../catalogue';

export const onboarding: Catalogue['onboarding'] = {
  title: 'Conte seu dia.',
  subtitle: 'O Sotto guarda e mostra o que sempre volta.',
  changeLanguage: 'Idioma: {{language}}',
  facts: {
    device: {
      title: 'Seu diário mora neste celular',
      message: 'Sem conta. Nossos servidores não guardam nada dele.',
    },
    ai: {
      title: '{{provider}} transcreve e faz o coaching',
      message:
        'Sua voz e suas palavras vão para esse provedor de IA só para isso, e ele não as guarda.',
    },
    care: {
      title: 'Reflexão, não terapia',
      message:
        'Isto não é orientação médica. Em uma crise, procure um serviço de emergência ou ajuda profissional na sua região.',
    },
  },
  agree: 'Concordar e continuar',
  trialNote: 'Grátis por {{dayCount}} dias. Depois, pague só pelo que usar.',
  withoutAi: 'Continuar sem IA',
  step: 'Passo {{step}} de {{stepCount}}',
  skipIntro: 'Pular por enquanto',
  finish: 'Abrir meu diário',
};
