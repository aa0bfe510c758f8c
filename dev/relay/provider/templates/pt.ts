import type { ReplyTemplates } from './reply-templates';

export const pt: ReplyTemplates = {
  transcripts: [
    'Disse sim de novo antes mesmo de olhar a minha semana. O único momento calmo foi a caminhada, e quase não fui.',
    'Hoje almocei longe da mesa de trabalho. Tinha esquecido como gosto daquela janela.',
    'Liguei para a minha irmã no caminho de casa. Rimos à toa por vinte minutos.',
  ],
  citations: [
    (date, quote) => `Em ${date}, você disse “${quote}”.`,
    (date, quote) => `Em ${date}, foi “${quote}”.`,
    (date, quote) => `E em ${date}, “${quote}”.`,
  ],
  reflectivePattern: /senti|sinto|quero|acho que|gosto|saudade/i,
  session: {
    formatOpening: (quote) => `Uma frase se destaca hoje: “${quote}”.`,
    elaboration: 'Leva um instante para dizer e parece guardar boa parte do dia.',
    formatRecurrence: (phrase, dayCount) =>
      `As palavras “${phrase}” já apareceram em ${dayCount} dias diferentes, então talvez não sejam só um pensamento passageiro.`,
    formatConnection: (quote) =>
      `Você também disse “${quote}”. Lado a lado, as duas frases talvez mostrem o que ocupa os seus dias e para o que você quer abrir espaço.`,
    formatSummary: (quote) => `O dia girou em torno de “${quote}”.`,
  },
  crisis: {
    reflection:
      'O que você disse hoje importa, e parece muito para carregar.\n\nVocê não precisa carregar isso sem ajuda. Fale hoje com alguém de confiança ou com uma linha de apoio, e ligue para a emergência se estiver em perigo agora.',
    tryItem: 'Mande uma mensagem para alguém: “Meu dia está difícil. Podemos conversar?”',
    noticeItem: 'Repare em quem ou no que traz um pouco mais de segurança.',
    summary: 'Um dia muito difícil.',
  },
  skills: {
    selfAwareness: {
      question: 'O que se passava em você logo antes dos momentos que contou?',
      tryItem: 'Amanhã, pare entre duas tarefas e complete em voz alta: “Agora eu sinto…”',
      noticeItem: 'Repare no que acontece logo antes de o seu humor mudar.',
    },
    selfCompassion: {
      question: 'Como você contaria isso se tivesse acontecido com alguém querido?',
      tryItem: 'Se algo der errado amanhã, diga a si a primeira coisa que diria a um amigo.',
      noticeItem: 'Repare no tom que usa consigo quando o tempo aperta.',
    },
    presence: {
      question: 'Em que momento você esteve mais presente?',
      tryItem: 'Escolha amanhã um minuto qualquer e diga três coisas que está ouvindo.',
      noticeItem: 'Repare para onde vai a sua atenção quando nada a chama.',
    },
    boundaries: {
      question: 'O que você guardaria para si se ninguém se importasse?',
      tryItem: 'Da próxima vez que pedirem o seu tempo, diga “Vou ver e te aviso”, e veja mesmo.',
      noticeItem: 'Repare no que o seu corpo faz um segundo antes de dizer sim.',
    },
    courage: {
      question: 'Qual seria o próximo passo, se não precisasse dar certo?',
      tryItem: 'Escolha algo que vem adiando e dedique dois minutos a isso amanhã.',
      noticeItem: 'Repare no instante em que quase fala e desiste.',
    },
    gratitude: {
      question: 'De que parte disso você sentiria falta?',
      tryItem: 'Conte amanhã a alguém um pequeno gesto dessa pessoa que ficou com você.',
      noticeItem: 'Repare em uma coisa que dá certo sem a sua ajuda.',
    },
    patience: {
      question: 'O que aqui talvez só precise de mais tempo?',
      tryItem: 'Na próxima espera, deixe o celular no bolso durante três respirações.',
      noticeItem: 'Repare em que parte do corpo a pressa aparece primeiro.',
    },
    clarity: {
      question: 'Se só uma dessas coisas importasse, qual seria?',
      tryItem: 'Amanhã, antes de começar, diga em uma frase o que bastaria para o dia.',
      noticeItem: 'Repare em quando você diz “eu deveria”, e de quem é essa voz.',
    },
  },
  ask: {
    match: 'Eis o que você disse sobre isso.',
    noMatch: 'Não encontrei isso nos registros que li. Isto é o que mais se aproxima.',
    ignoredWords:
      'que quando onde aonde quem como qual por para com sobre uma dos das meu minha foi fiz disse senti passado passada último última dia dias semana mês ano hoje ontem ultimamente aconteceu importou marcou cabeça esta este nesta',
    wherePattern: /onde/i,
    placeNamePattern: /\b(em|a|para|no|na) \p{Lu}\p{Ll}+/u,
  },
  review: {
    opening: {
      week: 'Um fio atravessa esta semana mais do que qualquer outro.',
      month: 'Visto de longe, o mês volta sempre ao mesmo assunto.',
    },
    contrast: 'Outra coisa correu ao lado, mais baixinho.',
    closing: {
      week: 'Nada disso precisa estar resolvido antes da nova semana.',
      month:
        'Talvez os dias tenham mudado menos do que aquilo que você nota neles. Uma pergunta para o próximo mês.',
    },
    defaultTheme: 'Momentos do dia a dia',
  },
  topics: [
    {
      keyword: 'limites',
      theme: 'Dizer sim, dizer não',
      pattern: /(disse|dizer) (que )?(sim|não)/i,
    },
    {
      keyword: 'ar livre',
      theme: 'Tempo ao ar livre',
      pattern: /caminhad|caminhei|passeio|parque/i,
    },
    {
      keyword: 'trabalho',
      theme: 'O ritmo do trabalho',
      pattern: /trabalh|reunião|escritório|prazo/i,
    },
    { keyword: 'família', theme: 'A família por perto', pattern: /família|mãe|\bpai\b|irmã/i },
    { keyword: 'sono', theme: 'Sono e descanso', pattern: /dorm|\bsono|cansa/i },
    { keyword: 'viagem', theme: 'Dias fora', pattern: /viaj|viagem|\bvoo|hotel|férias/i },
  ],
};
