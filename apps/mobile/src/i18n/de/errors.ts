import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  readTitle: 'Das ließ sich nicht öffnen',
  readMessage: 'Dein Tagebuch ist noch auf diesem Handy, und nichts wurde geändert.',
  crashTitle: 'Etwas ist schiefgegangen',
  notFoundTitle: 'Das ist nicht mehr da',
  notFoundMessage: 'Vielleicht wurde es gelöscht.',
  backToDiary: 'Zurück zum Tagebuch',
  saveFailed:
    'Das ließ sich nicht speichern. Gib Speicher auf deinem Handy frei und versuch es noch einmal.',
  call: {
    offline: 'Du bist offline – versuch es wieder, wenn du verbunden bist',
    consentRequired: 'Die KI ist ausgeschaltet, es wurde also nichts gesendet.',
    unreachable: 'Sotto war nicht erreichbar. Ein neuer Versuch wird nicht doppelt berechnet.',
    providerFailed: 'Der Coach hat diesmal nicht geantwortet. Es wurde nichts berechnet.',
    providerRefused: 'Darauf konnte der Coach nicht eingehen. Es wurde nichts berechnet.',
    busy: 'Der Coach ist gerade ausgelastet. Es wurde nichts berechnet. Versuch es in einer Minute noch einmal.',
    inProgress: 'Das ist noch in Arbeit. Versuch es in einer Minute noch einmal.',
    insufficientCredits: 'Dafür reichen die Credits nicht. Es wurde nichts berechnet.',
    rateLimited: 'Das war viel in kurzer Zeit. Versuch es in einer Minute noch einmal.',
    installLimit:
      'Aus diesem Netz haben sich viele Handys verbunden. Versuch es später oder in einem anderen Netz.',
    trialLimit:
      'Du hast das Tageslimit der Gratiszeit erreicht. Spätestens in einem Tag geht es weiter.',
    tooLarge: 'Das ist zu lang zum Senden. Es wurde nichts berechnet.',
    noSpeech: 'Es waren keine Worte zu verstehen. Es wurde nichts berechnet.',
    recoveryCodeUnknown:
      'Zu diesem Code gehören keine Credits. Prüf ihn und versuch es noch einmal.',
    purchasePending: 'Der Store bestätigt diesen Kauf noch.',
    receiptInvalid:
      'Der Store hat diesen Kauf nicht bestätigt, deshalb wurden keine Credits gutgeschrieben.',
    storeUnavailable: 'Der Store ist gerade nicht erreichbar. Versuch es später noch einmal.',
    unexpected: 'Das hat nicht geklappt, aber nichts ist verloren. Versuch es noch einmal.',
  },
};
