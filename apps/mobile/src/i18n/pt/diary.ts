import type { Catalogue } from '../catalogue';

export const diary: Catalogue['diary'] = {
  search: 'Buscar',
  pastDays: 'Dias anteriores',
  record: 'Gravar um registro',
  type: 'Escrever',
  emptyTitle: 'No que você está pensando?',
  emptyMessage: 'Toque no microfone e fale.\nUma frase já basta.',
  offline: 'Sem conexão. Você ainda pode gravar e escrever.',
  finishYesterday: 'O dia de ontem ficou aberto. Encerrar agora?',
  quietDayTitle: 'Um dia em silêncio',
  quietDayMessage: 'Não há registros deste dia.',
  goBack: 'Voltar',
};
