import type { Catalogue } from '../catalogue';

export const diary: Catalogue['diary'] = {
  search: 'Suchen',
  pastDays: 'Frühere Tage',
  record: 'Eintrag aufnehmen',
  type: 'Schreiben',
  emptyTitle: 'Was beschäftigt dich?',
  emptyMessage: 'Tipp aufs Mikro und erzähl.\nEin Satz genügt.',
  offline: 'Offline. Aufnehmen und Schreiben geht trotzdem.',
  finishYesterday: 'Gestern ist noch offen. Jetzt abschließen?',
  quietDayTitle: 'Ein stiller Tag',
  quietDayMessage: 'Von diesem Tag gibt es keine Einträge.',
  goBack: 'Zurück',
};
