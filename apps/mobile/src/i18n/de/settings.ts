import type { Catalogue } from '../catalogue';

export const settings: Catalogue['settings'] = {
  overline: 'Ganz wie du magst',
  title: 'Einstellungen',
  groups: { focus: 'Fokus', app: 'App', data: 'Deine Daten', about: 'Über Sotto' },
  rows: {
    skill: 'Fähigkeit',
    goals: 'Ziele',
    intro: 'Vorstellung',
    export: 'Als JSON exportieren',
    backup: 'Backup',
    restore: 'Tagebuch importieren',
    recovery: 'Wiederherstellungscode',
    delete: 'Alle Daten löschen',
  },
  goalCount_one: '{{count}} Ziel',
  goalCount_other: '{{count}} Ziele',
  introRecorded: 'Aufgenommen',
  introMissing: 'Noch keine',
  version: 'Sotto {{version}}',
  ai: {
    title: 'KI-Einwilligung',
    heading: 'Du entscheidest, was gesendet wird',
    introduction:
      'Sotto nutzt {{provider}}, um deine Stimme in Text umzuwandeln und dein Coaching zu schreiben. {{provider}} speichert das Gesendete nicht.',
    toggle: 'Mit {{provider}} teilen',
    toggleDescription: 'Deine Aufnahmen und die Einträge, die der Coach braucht',
    needsTitle: 'Braucht KI',
    needsMessage:
      'Umwandlung in Text, „Abschluss & Coaching“, Fragen und Rückblicke. Solange die KI aus ist, warten Aufnahmen auf deinem Handy. Sie werden gesendet, sobald du sie einschaltest.',
    withoutTitle: 'Geht auch ohne',
    withoutMessage: 'Schreiben, Lesen, Suche, Erinnerungen, Export und Hilfe in der Krise.',
    privacyLink: 'Was genau gesendet wird',
  },
  privacy: {
    title: 'Datenschutz',
    heading: 'Deine Worte bleiben deine',
    subtitle: 'Kein Konto, keine Werbung, kein Tracking.',
    policyLink: 'Ganze Datenschutzerklärung lesen',
    policyFailed: 'Die Datenschutzerklärung ließ sich nicht öffnen.',
    sections: {
      phone: {
        title: 'Auf diesem Handy',
        body: 'Deine Einträge, Reflexionen, Fragen, Rückblicke und dein Fokus liegen hier. Eine Aufnahme wird gelöscht, sobald sie Text ist.\n\nSuche, Erinnerungen und die Prüfung auf Anzeichen einer Krise laufen auf dem Handy und benachrichtigen niemanden.',
      },
      backup: {
        title: 'Im Backup deines Handys',
        body: 'Damit dein Tagebuch auf ein neues Handy kommt, legt Sotto eine Datei an, die das Backup deines Handys zu iCloud oder Google kopiert. Sie enthält dein Tagebuch und den Wiederherstellungscode für deine Credits, aber nie eine Aufnahme.\n\nSotto verschlüsselt weder diese Datei noch einen Export zusätzlich. Du kannst das Backup in den Einstellungen ausschalten.',
      },
      provider: {
        title: 'An {{provider}} gesendet',
        body: 'Nur mit deiner Einwilligung und über unseren Server. {{provider}} speichert es nicht und erfährt von uns nicht, wer du bist.\n\nFür die Umwandlung in Text: die Aufnahme und deine Sprache.\n\nFür eine Reflexion: die Einträge des Tages, kurze Notizen aus früheren Reflexionen und Worte, die wiederkehren.\n\nFür eine Antwort: deine Frage, bis zu 30 Einträge und die letzten Fragen und Antworten.\n\nFür einen Rückblick: die Einträge und Notizen der Woche oder des Monats, beim Monat auch einige frühere Rückblicke.\n\nFähigkeit, Ziele, Vorstellung und Sprache werden bei jeder Reflexion, jeder Antwort und jedem Rückblick mitgesendet.',
      },
      server: {
        title: 'Auf unserem Server',
        body: 'Keine deiner Worte oder Aufnahmen. Er speichert dein Guthaben und deine Gratiszeit unter einem zufälligen Code, 30 Tage lang Art, Zeit und Kosten jeder Nutzung sowie einen digitalen Fingerabdruck jedes Kaufs. Die Zahlung selbst bleibt bei Apple oder Google.\n\nSeine Protokolle zeigen Art, Zeitpunkt und Ausgang jeder Anfrage und den Grund, den du bei einer Meldung wählst. Anfragen von deiner Netzwerkadresse werden kurz gezählt, um Missbrauch zu verhindern. Die Adresse wird nicht protokolliert.',
      },
      deletion: {
        title: 'Wenn du löschst',
        body: '„Alle Daten löschen“ leert Sotto auf diesem Handy, löscht die Backup-Datei und entfernt dein Guthaben von unserem Server. Die Fingerabdrücke der Käufe bleiben ohne Bezug zu dir erhalten, damit kein Beleg zweimal eingelöst wird.\n\nGeteilte Exporte und bisherige Backups deines Handys entfernst du selbst.',
      },
    },
  },
};
