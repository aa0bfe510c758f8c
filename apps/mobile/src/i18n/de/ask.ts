import type { Catalogue } from '../catalogue';

export const ask: Catalogue['ask'] = {
  overline: 'Aus deinen Einträgen',
  title: 'Fragen',
  questionLabel: 'Deine Frage',
  placeholder: 'Frag dein Tagebuch…',
  send: 'Senden',
  cost_one: 'Jede Antwort kostet {{count}} Credit.',
  cost_other: 'Jede Antwort kostet {{count}} Credits.',
  emptyTitle: 'Dein Tagebuch erinnert sich',
  emptyMessage:
    'Frag nach einem Menschen, einem Ort oder einer Zeit. Jede Antwort zeigt, aus welchen Tagen sie stammt.',
  noEntriesTitle: 'Am Anfang steht ein Eintrag',
  noEntriesMessage:
    'Antworten entstehen aus deinen eigenen Worten. Erzähl etwas von heute und frag dann.',
  goToDiary: 'Zum heutigen Tag',
  suggestions: {
    topic: 'Was habe ich über „{{topic}}“ gesagt?',
    lastWeek: 'Wie war die letzte Woche?',
    lastMonth: 'Wie war der letzte Monat für mich?',
    thisWeek: 'Wie war diese Woche?',
    today: 'Wie war es heute für mich?',
    month: 'Was war im {{month}}?',
  },
  waiting: 'Sotto blättert in deinen Tagen…',
  answered: 'Deine Antwort ist da',
  unanswered: 'Darauf gibt es noch keine Antwort. Ein neuer Versuch wird nicht doppelt berechnet.',
  noMatch: 'Dazu habe ich in deinen Einträgen nichts gefunden.',
  noMatchDetail:
    'Es wurde nichts gesendet oder berechnet. Vielleicht helfen andere Wörter oder ein Datum.',
  lookAcrossRecent: 'In den letzten Tagen nachsehen',
  noRecentEntries: 'Es gibt noch keine Einträge zum Nachsehen.',
  aiLabel: 'Von KI geschrieben. Keine Therapie.',
  openDay: '{{date}} öffnen',
  clear: {
    action: 'Gespräch löschen',
    title: 'Dieses Gespräch löschen?',
    message:
      'Deine Fragen und die Antworten werden endgültig gelöscht. Deine Einträge bleiben, wie sie sind.',
    confirm: 'Löschen',
  },
};
