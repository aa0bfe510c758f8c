import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  title: 'Erinnerungen',
  introduction:
    'Ein leiser Anstoß, von deinem Tag zu erzählen. Er zeigt nie etwas aus deinem Tagebuch.',
  toggle: 'Mich erinnern',
  time: 'Uhrzeit',
  days: 'Tage',
  noDays: 'Wähle mindestens einen Tag, sonst kommt keine Erinnerung.',
  preview: 'So sieht es aus',
  deniedTitle: 'Mitteilungen sind aus',
  deniedMessage:
    'Erinnerungen erscheinen erst, wenn du Mitteilungen in den Handy-Einstellungen erlaubst.',
  scheduleFailed:
    'Deine Erinnerungen ließen sich nicht aktualisieren. Sotto versucht es beim nächsten Öffnen wieder.',
  summary: {
    daysAndTime: '{{days}}, {{time}}',
    everyDay: 'Täglich',
    dayRange: '{{start}}–{{end}}',
    daySeparator: ', ',
    noDays: 'Kein Tag gewählt',
    denied: 'Mitteilungen aus',
  },
  notification: {
    channelName: 'Erinnerungen',
    title: 'Wie war dein Tag?',
    body: 'Sprich es aus. Ein Satz genügt.',
  },
};
