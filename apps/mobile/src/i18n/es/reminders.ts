import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  title: 'Recordatorios',
  introduction: 'Un aviso discreto para contar tu día. Nunca muestra nada de tu diario.',
  toggle: 'Recordármelo',
  time: 'Hora',
  days: 'Días',
  noDays: 'Elige al menos un día o no llegará ningún recordatorio.',
  preview: 'Así se ve',
  deniedTitle: 'Las notificaciones están desactivadas',
  deniedMessage:
    'Los recordatorios no aparecerán hasta que permitas las notificaciones en los ajustes del teléfono.',
  scheduleFailed:
    'No se pudieron actualizar tus recordatorios. Sotto volverá a intentarlo cuando lo abras.',
  summary: {
    daysAndTime: '{{days}}, {{time}}',
    everyDay: 'Cada día',
    dayRange: '{{start}}–{{end}}',
    daySeparator: ', ',
    noDays: 'Ningún día',
    denied: 'Sin notificaciones',
  },
  notification: {
    channelName: 'Recordatorios',
    title: '¿Qué tal tu día?',
    body: 'Dilo en voz alta. Con una frase basta.',
  },
};
