import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  title: 'Lembretes',
  introduction: 'Um toque discreto para contar seu dia. Nunca mostra nada do seu diário.',
  toggle: 'Receber lembretes',
  time: 'Horário',
  days: 'Dias',
  noDays: 'Escolha pelo menos um dia, ou nenhum lembrete vai chegar.',
  preview: 'Como aparece',
  deniedTitle: 'As notificações estão desativadas',
  deniedMessage:
    'Os lembretes só aparecem depois que você permitir notificações nos ajustes do celular.',
  scheduleFailed:
    'Não foi possível atualizar seus lembretes. O Sotto tenta de novo na próxima vez que for aberto.',
  summary: {
    daysAndTime: '{{days}}, {{time}}',
    everyDay: 'Todo dia',
    dayRange: '{{start}} a {{end}}',
    daySeparator: ', ',
    noDays: 'Nenhum dia',
    denied: 'Sem notificações',
  },
  notification: {
    channelName: 'Lembretes',
    title: 'Como foi seu dia?',
    body: 'Diga em voz alta. Uma frase já basta.',
  },
};
