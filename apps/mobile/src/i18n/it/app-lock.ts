import type { Catalogue } from '../catalogue';

export const appLock: Catalogue['appLock'] = {
  title: 'Blocco app',
  heading: 'Solo per i tuoi occhi',
  introduction:
    'Sotto chiede il volto, l’impronta o il codice a ogni apertura, e nasconde il diario quando cambi app.',
  toggle: 'Blocca Sotto',
  note: 'Usa il blocco del telefono, quindi non c’è un altro codice da ricordare. Se togli il codice dal telefono, Sotto si apre senza.',
  noPasscodeTitle: 'Questo telefono non ha un codice',
  noPasscodeMessage: 'Per bloccare Sotto, creane uno nelle impostazioni del telefono.',
  enablePrompt: 'Attiva il blocco di Sotto',
  notEnabled: 'Manca la conferma, quindi il blocco resta disattivato.',
  lockedTitle: 'Il tuo diario è bloccato',
  lockedMessage: 'Aprilo con il volto, l’impronta o il codice.',
  unlock: 'Sblocca',
  unlockPrompt: 'Sblocca il tuo diario',
};
