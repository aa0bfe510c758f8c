import type { Catalogue } from '../catalogue';

export const appLock: Catalogue['appLock'] = {
  title: 'Bloqueo',
  heading: 'Solo para tus ojos',
  introduction:
    'Sotto te pide tu cara, tu huella o tu código cada vez que lo abres, y oculta tu diario cuando cambias de app.',
  toggle: 'Bloquear Sotto',
  note: 'Usa el bloqueo de tu teléfono, así que no hay otro código que recordar. Si quitas el código del teléfono, Sotto se abre sin él.',
  noPasscodeTitle: 'Este teléfono no tiene código',
  noPasscodeMessage: 'Sotto no puede bloquearse hasta que crees uno en los ajustes del teléfono.',
  enablePrompt: 'Activa el bloqueo de Sotto',
  notEnabled: 'No se pudo confirmar, así que el bloqueo sigue desactivado.',
  lockedTitle: 'Tu diario está bloqueado',
  lockedMessage: 'Ábrelo con tu cara, tu huella o tu código.',
  unlock: 'Desbloquear',
  unlockPrompt: 'Desbloquea tu diario',
};
