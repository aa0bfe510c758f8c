import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  readTitle: 'No se pudo abrir',
  readMessage: 'Tu diario sigue en este teléfono y no se cambió nada.',
  crashTitle: 'Algo salió mal',
  notFoundTitle: 'Esto ya no está aquí',
  notFoundMessage: 'Puede que se haya eliminado.',
  backToDiary: 'Volver al diario',
  saveFailed: 'No se pudo guardar. Libera espacio en el teléfono e inténtalo de nuevo.',
  call: {
    offline: 'No tienes conexión. Inténtalo de nuevo cuando te conectes.',
    consentRequired: 'La IA está desactivada, así que no se envió nada.',
    unreachable:
      'No se pudo conectar con Sotto. Si lo intentas de nuevo, no se te cobrará dos veces.',
    providerFailed: 'Tu coach no respondió esta vez. No se cobró nada.',
    providerRefused: 'Tu coach no pudo responder a esto. No se cobró nada.',
    busy: 'Tu coach no puede atenderte ahora. No se cobró nada. Inténtalo de nuevo en un minuto.',
    inProgress: 'Esto sigue en marcha. Inténtalo de nuevo en un minuto.',
    insufficientCredits: 'No hay créditos suficientes para esto. No se cobró nada.',
    rateLimited: 'Ha sido mucho en poco tiempo. Inténtalo de nuevo en un minuto.',
    installLimit:
      'Se han conectado muchos teléfonos desde esta red. Inténtalo más tarde o desde otra.',
    trialLimit:
      'Llegaste al límite diario de la prueba gratuita. Se restablece en menos de un día.',
    tooLarge: 'Es demasiado largo para enviarlo. No se cobró nada.',
    noSpeech: 'No se entendió ninguna palabra. No se cobró nada.',
    recoveryCodeUnknown: 'Ese código no tiene créditos. Revísalo e inténtalo de nuevo.',
    purchasePending: 'La tienda aún está confirmando esta compra.',
    receiptInvalid: 'La tienda no confirmó esta compra, así que no se añadieron créditos.',
    storeUnavailable: 'Ahora no se puede conectar con la tienda. Inténtalo más tarde.',
    unexpected: 'No funcionó, pero no se perdió nada. Inténtalo de nuevo.',
  },
};
