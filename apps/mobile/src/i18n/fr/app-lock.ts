import type { Catalogue } from '../catalogue';

export const appLock: Catalogue['appLock'] = {
  title: 'Verrouillage',
  heading: 'Rien que pour toi',
  introduction:
    'Sotto demande ton visage, ton empreinte ou ton code à chaque ouverture, et masque ton journal quand tu changes d’app.',
  toggle: 'Verrouiller Sotto',
  note: 'Sotto utilise le verrouillage de ton téléphone\u00a0: pas de nouveau code à retenir. Si tu retires le code du téléphone, Sotto s’ouvre sans code.',
  noPasscodeTitle: 'Ce téléphone n’a pas de code',
  noPasscodeMessage: 'Pour verrouiller Sotto, choisis-en un dans les réglages du téléphone.',
  enablePrompt: 'Activer le verrouillage de Sotto',
  notEnabled: 'Faute de confirmation, le verrouillage reste désactivé.',
  lockedTitle: 'Ton journal est verrouillé',
  lockedMessage: 'Ouvre-le avec ton visage, ton empreinte ou ton code.',
  unlock: 'Déverrouiller',
  unlockPrompt: 'Déverrouiller ton journal',
};
