import type { Catalogue } from '../catalogue';

export const safety: Catalogue['safety'] = {
  aiLabel: 'Von KI aus deinen Worten geschrieben. Keine Therapie.',
  helpLink: 'Brauchst du gerade Hilfe?',
  disclaimer:
    'Sotto ist für Reflexion und Coaching da. Es ist keine Therapie und kein medizinischer Rat. Wende dich in einer Krise an den Notruf oder an professionelle Hilfe vor Ort.',
  callLine: '{{phoneNumber}} anrufen · {{country}}',
  callNumber: '{{phoneNumber}} anrufen',
  callFailed:
    'Falls der Anruf nicht gestartet ist, wähle {{phoneNumber}} auf einem beliebigen Telefon.',
  openDirectory: 'Hilfetelefon in deiner Nähe finden',
  directoryFailed: 'Falls sich die Seite nicht geöffnet hat, ruf {{address}} in einem Browser auf.',
  limitedHours:
    'Diese Nummer ist nicht rund um die Uhr besetzt. Wenn niemand abnimmt, ruf {{emergencyNumber}} an.',
  notice: {
    title: 'Du musst das nicht allein tragen',
    message:
      'Manches von dem, was du gesagt hast, klingt sehr belastend. Sotto ist keine Therapie. Bitte wende dich an den Notruf oder an professionelle Hilfe vor Ort.',
    otherHelp: 'Anderes Land oder Hilfetelefon',
    chooseCountry: 'Wähle dein Land',
  },
  help: {
    title: 'Hilfe in der Krise',
    heading: 'Sprich jetzt mit jemandem',
    subtitle: 'Du brauchst nicht die richtigen Worte, und es muss kein Notfall sein.',
    country: 'Land',
    deviceCountry: 'Wie dieses Handy',
    otherCountry: 'Anderes Land',
    lineTitle: 'Krisentelefon',
    alwaysOpen: 'Tag und Nacht ist jemand für dich da.',
    emergencyTitle: 'Bei akuter Gefahr',
    emergencyMessage: 'Wenn du oder jemand anderes in Gefahr sein könnte, wähle den Notruf.',
    localEmergencyMessage:
      'Wenn du oder jemand anderes in Gefahr sein könnte, wähle den örtlichen Notruf.',
    directoryTitle: 'Hilfetelefone weltweit',
    directoryMessage:
      'Find A Helpline zeigt für jedes Land, wen du per Anruf, SMS oder Chat erreichst.',
  },
  report: {
    action: 'Melden',
    titles: {
      session: 'Diese Reflexion melden',
      answer: 'Diese Antwort melden',
      review: 'Diesen Rückblick melden',
    },
    message: 'Sotto sendet den gewählten Grund, aber weder deine Worte noch die des Coachs.',
    reasons: {
      harmful: 'Könnte Schaden anrichten',
      offensive: 'Ist beleidigend',
      inaccurate: 'Enthält Fehler',
      unhelpful: 'Hilft nicht weiter',
    },
    send: 'Meldung senden',
    sent: 'Danke. Deine Meldung wurde gesendet.',
    failed: 'Die Meldung ließ sich nicht senden. Versuch es gleich noch einmal.',
  },
  countries: {
    AT: 'Österreich',
    AU: 'Australien',
    BR: 'Brasilien',
    CA: 'Kanada',
    CH: 'Schweiz',
    DE: 'Deutschland',
    ES: 'Spanien',
    FR: 'Frankreich',
    GB: 'Vereinigtes Königreich',
    IE: 'Irland',
    IN: 'Indien',
    IT: 'Italien',
    JP: 'Japan',
    MX: 'Mexiko',
    NL: 'Niederlande',
    NZ: 'Neuseeland',
    PT: 'Portugal',
    US: 'USA',
  },
};
