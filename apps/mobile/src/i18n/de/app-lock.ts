import type { Catalogue } from '../catalogue';

export const appLock: Catalogue['appLock'] = {
  title: 'App-Sperre',
  heading: 'Nur für deine Augen',
  introduction:
    'Sotto fragt bei jedem Öffnen nach deinem Gesicht, Fingerabdruck oder Code und verdeckt dein Tagebuch, wenn du die App wechselst.',
  toggle: 'Sotto sperren',
  note: 'Sotto nutzt die Sperre deines Handys, du musst dir also keinen neuen Code merken. Entfernst du den Code deines Handys, öffnet sich auch Sotto ohne.',
  noPasscodeTitle: 'Dieses Handy hat keinen Code',
  noPasscodeMessage:
    'Sotto lässt sich erst sperren, wenn du in den Handy-Einstellungen einen festlegst.',
  enablePrompt: 'Sperre für Sotto einschalten',
  notEnabled: 'Das wurde nicht bestätigt, die Sperre bleibt also aus.',
  lockedTitle: 'Dein Tagebuch ist gesperrt',
  lockedMessage: 'Öffne es mit deinem Gesicht, Fingerabdruck oder Code.',
  unlock: 'Entsperren',
  unlockPrompt: 'Tagebuch entsperren',
};
