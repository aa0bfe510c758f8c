import type { Catalogue } from '../catalogue';

export const ask: Catalogue['ask'] = {
  overline: 'A partir de tus entradas',
  title: 'Preguntar',
  questionLabel: 'Tu pregunta',
  placeholder: 'Pregunta por tus días…',
  send: 'Enviar',
  cost_one: 'Cada respuesta cuesta {{count}} crédito.',
  cost_other: 'Cada respuesta cuesta {{count}} créditos.',
  emptyTitle: 'Tu diario se acuerda',
  emptyMessage:
    'Pregunta por una persona, un lugar o un momento. Cada respuesta muestra de qué días viene.',
  noEntriesTitle: 'Todo empieza con una entrada',
  noEntriesMessage: 'Las respuestas salen de tus palabras. Cuenta algo de hoy y luego pregunta.',
  goToDiary: 'Ir a hoy',
  suggestions: {
    topic: '¿Qué he dicho sobre «{{topic}}»?',
    lastWeek: '¿Cómo fue la semana pasada?',
    lastMonth: '¿Cómo estaba yo el mes pasado?',
    thisWeek: '¿Cómo ha sido esta semana?',
    today: '¿Cómo he estado hoy?',
    month: '¿Cómo fue {{month}}?',
  },
  waiting: 'Buscando entre tus días…',
  answered: 'Tu respuesta está lista',
  unanswered: 'Aún no hay respuesta. Si lo intentas de nuevo, no se te cobrará dos veces.',
  noMatch: 'No encontré nada sobre eso en tus entradas.',
  noMatchDetail: 'No se envió ni se cobró nada. Quizá aparezca con otras palabras o una fecha.',
  lookAcrossRecent: 'Buscar en los últimos días',
  noRecentEntries: 'Aún no hay entradas en las que buscar.',
  aiLabel: 'Escrito por IA. No es terapia.',
  openDay: 'Abrir el {{date}}',
  clear: {
    action: 'Borrar conversación',
    title: '¿Borrar esta conversación?',
    message:
      'Tus preguntas y sus respuestas se eliminan para siempre. Tus entradas se quedan como están.',
    confirm: 'Borrar',
  },
};
