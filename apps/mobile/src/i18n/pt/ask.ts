import type { Catalogue } from '../catalogue';

export const ask: Catalogue['ask'] = {
  overline: 'A partir dos seus registros',
  title: 'Perguntar',
  questionLabel: 'Sua pergunta',
  placeholder: 'Pergunte sobre seus dias…',
  send: 'Enviar',
  cost_one: 'Cada resposta custa {{count}} crédito.',
  cost_other: 'Cada resposta custa {{count}} créditos.',
  emptyTitle: 'Seu diário se lembra',
  emptyMessage:
    'Pergunte sobre uma pessoa, um lugar ou uma época. Cada resposta mostra de quais dias ela veio.',
  noEntriesTitle: 'Tudo começa com um registro',
  noEntriesMessage: 'As respostas vêm das suas palavras. Conte algo de hoje e depois pergunte.',
  goToDiary: 'Ir para hoje',
  suggestions: {
    topic: 'O que eu disse sobre “{{topic}}”?',
    lastWeek: 'Como foi a semana passada?',
    lastMonth: 'Como eu estava no mês passado?',
    thisWeek: 'Como foi esta semana?',
    today: 'Como eu estava hoje?',
    month: 'Como foi {{month}}?',
  },
  waiting: 'Procurando nos seus dias…',
  answered: 'Sua resposta está pronta',
  unanswered: 'Ainda não há resposta. Tentar de novo não gera cobrança dupla.',
  noMatch: 'Não encontrei nada sobre isso nos seus registros.',
  noMatchDetail: 'Nada foi enviado nem cobrado. Outras palavras ou uma data podem ajudar.',
  lookAcrossRecent: 'Procurar nos últimos dias',
  noRecentEntries: 'Ainda não há registros para consultar.',
  aiLabel: 'Escrito por IA. Não é terapia.',
  openDay: 'Abrir {{date}}',
  clear: {
    action: 'Limpar conversa',
    title: 'Limpar esta conversa?',
    message:
      'Suas perguntas e as respostas serão apagadas para sempre. Seus registros ficam como estão.',
    confirm: 'Limpar',
  },
};
