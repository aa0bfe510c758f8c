import type { Catalogue } from '../catalogue';

export const recording: Catalogue['recording'] = {
  listening: 'Sotto hört zu',
  ofLimit: 'von {{limit}}',
  elapsed: '{{elapsed}} von {{limit}} aufgenommen',
  secondsLeft_one: 'Stoppt und speichert in {{count}} Sekunde',
  secondsLeft_other: 'Stoppt und speichert in {{count}} Sekunden',
  stop: 'Stopp',
  privacyNote: 'Die Aufnahme wird gelöscht, sobald sie Text ist.',
  balance_one: 'Eine Minute kostet 1 Credit. Du hast {{count}} Credit.',
  balance_other: 'Eine Minute kostet 1 Credit. Du hast {{count}} Credits.',
  discardTitle: 'Diese Aufnahme verwerfen?',
  discardMessage: 'Was du bisher gesagt hast, geht verloren. Sotto hört noch zu.',
  discard: 'Verwerfen',
  keepRecording: 'Weiter aufnehmen',
  saved: 'Aufnahme gespeichert',
  savedAtLimit: 'Die Zeit ist um. Alles, was du gesagt hast, ist gespeichert.',
  savedAtInterruption:
    'Die Aufnahme wurde unterbrochen. Was du bis dahin gesagt hast, ist gespeichert.',
  startFailed:
    'Die Aufnahme konnte nicht starten. Vielleicht ist das Mikrofon belegt oder das Handy voll.',
  saveFailedTitle: 'Das ließ sich noch nicht speichern',
  saveFailedMessage:
    'Die Aufnahme ist noch auf diesem Handy. Gib Speicher frei und versuch es noch einmal. Sonst versucht Sotto es beim nächsten Öffnen.',
  transcribed: 'Deine Aufnahme ist jetzt Text',
  deniedTitle: 'Das Mikrofon ist aus',
  deniedMessage:
    'Sotto hört nur zu, während du aufnimmst. Erlaube das Mikrofon in den Handy-Einstellungen oder schreib erst einmal.',
  deniedIntroMessage:
    'Sotto hört nur zu, während du aufnimmst. Erlaube das Mikrofon in den Handy-Einstellungen.',
  approveTitle_one: '{{count}} Aufnahme in Text umwandeln?',
  approveTitle_other: '{{count}} Aufnahmen in Text umwandeln?',
  approveMessage:
    'Zusammen kosten sie {{cost}} Credits. Du kannst sie im Tagebuch auch einzeln umwandeln.',
  approve: 'In Text umwandeln',
  intro: {
    title: 'Erzähl deinem Coach etwas von dir',
    subtitle: 'Bis zu zwei Minuten. So passt das Coaching besser zu deinem Leben.',
    promptLife: 'Wie sieht dein Leben gerade aus?',
    promptPeople: 'Wer ist dir wichtig?',
    promptHope: 'Auf welche Veränderung hoffst du?',
    yourIntro: 'Deine Vorstellung',
    record: 'Vorstellung aufnehmen',
    recordAgain: 'Neu aufnehmen',
    silent: 'Es waren keine Worte zu verstehen. Nimm deine Vorstellung noch einmal auf.',
    remove: 'Vorstellung entfernen',
    removeTitle: 'Deine Vorstellung entfernen?',
    removeMessage:
      'Der Coach greift nicht mehr darauf zurück. Du kannst jederzeit eine neue aufnehmen.',
  },
};
