import type { Catalogue } from '../catalogue';

export const diary: Catalogue['diary'] = {
  search: 'Buscar',
  pastDays: 'Días anteriores',
  record: 'Grabar una entrada',
  type: 'Escribir',
  emptyTitle: '¿Qué tienes en mente?',
  emptyMessage: 'Toca el micro y habla.\nCon una frase basta.',
  offline: 'Sin conexión. Puedes seguir grabando y escribiendo.',
  finishYesterday: 'El día de ayer sigue abierto. ¿Lo cierras ahora?',
  quietDayTitle: 'Un día en silencio',
  quietDayMessage: 'No hay entradas de este día.',
  goBack: 'Volver',
};
