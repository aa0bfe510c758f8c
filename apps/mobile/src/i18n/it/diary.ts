import type { Catalogue } from '../catalogue';

export const diary: Catalogue['diary'] = {
  search: 'Cerca',
  pastDays: 'Giorni passati',
  record: 'Registra una nota',
  type: 'Scrivi',
  emptyTitle: 'Cosa hai in mente?',
  emptyMessage: 'Tocca il microfono e parla.\nBasta una frase.',
  offline: 'Sei offline. Puoi comunque registrare e scrivere.',
  finishYesterday: 'La giornata di ieri è ancora aperta. La concludi?',
  quietDayTitle: 'Un giorno di silenzio',
  quietDayMessage: 'Non ci sono note di questo giorno.',
  goBack: 'Torna indietro',
};
