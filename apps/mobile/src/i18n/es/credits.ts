import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  buy: 'Comprar créditos',
  labelWithCost_one: '{{label}} · {{count}} crédito',
  labelWithCost_other: '{{label}} · {{count}} créditos',
  balance: {
    title: 'Tu saldo',
    freeDaysLeft_one: 'Queda {{count}} día gratis',
    freeDaysLeft_other: 'Quedan {{count}} días gratis',
    trialCredits_one: '{{count}} crédito · Sin suscripción',
    trialCredits_other: '{{count}} créditos · Sin suscripción',
    neverExpire: 'Nunca caducan',
    offline: 'Aparecerá cuando tengas conexión',
    loading: 'Consultando…',
    unreachable: 'Ahora no se puede consultar',
  },
  trialNotice_one:
    'Tus días gratis terminan en menos de un día. Después, hablar y el coaching usan créditos, y escribir sigue siendo gratis.',
  trialNotice_other:
    'Quedan {{count}} días gratis. Después, hablar y el coaching usan créditos, y escribir sigue siendo gratis.',
  prompt: {
    title_one: 'Falta un crédito',
    title_other: 'Faltan {{count}} créditos',
    transcription_one:
      'Pasar esto a texto cuesta {{count}} crédito y tienes {{balance}}. Tu grabación está a salvo en este teléfono.',
    transcription_other:
      'Pasar esto a texto cuesta {{count}} créditos y tienes {{balance}}. Tu grabación está a salvo en este teléfono.',
    session_one:
      'Una reflexión cuesta {{count}} crédito y tienes {{balance}}. Tus entradas están a salvo y puedes cerrar este día cuando quieras.',
    session_other:
      'Una reflexión cuesta {{count}} créditos y tienes {{balance}}. Tus entradas están a salvo y puedes cerrar este día cuando quieras.',
    ask_one:
      'Una pregunta cuesta {{count}} crédito y tienes {{balance}}. Buscar siempre es gratis.',
    ask_other:
      'Una pregunta cuesta {{count}} créditos y tienes {{balance}}. Buscar siempre es gratis.',
    weekReview_one:
      'Un repaso semanal cuesta {{count}} crédito y tienes {{balance}}. No se cobró nada.',
    weekReview_other:
      'Un repaso semanal cuesta {{count}} créditos y tienes {{balance}}. No se cobró nada.',
    monthReview_one:
      'Un repaso mensual cuesta {{count}} crédito y tienes {{balance}}. No se cobró nada.',
    monthReview_other:
      'Un repaso mensual cuesta {{count}} créditos y tienes {{balance}}. No se cobró nada.',
  },
  consent: {
    title: 'La IA está desactivada',
    message:
      'No se envió nada. Hace falta para pasar la voz a texto y para el coaching. Puedes volver a activarla en Ajustes.',
    action: 'Abrir ajustes de IA',
  },
  packs: {
    terms: 'Los créditos nunca caducan. No hay suscripción.',
    trialTerms_one: 'Todo es gratis un día más como máximo. Los créditos esperan y nunca caducan.',
    trialTerms_other:
      'Todo es gratis durante {{count}} días más. Los créditos esperan y nunca caducan.',
    coachedDays_one: 'aprox. {{count}} día de coaching',
    coachedDays_other: 'unos {{count}} días de coaching',
    spokenLabel_one: '{{count}} crédito, {{price}}',
    spokenLabel_other: '{{count}} créditos, {{price}}',
    buy_one: 'Comprar {{count}} crédito · {{price}}',
    buy_other: 'Comprar {{count}} créditos · {{price}}',
    unavailableTitle: 'La tienda no responde',
    unavailableMessage:
      'Comprueba que este teléfono tiene la sesión iniciada en su tienda de apps e inténtalo de nuevo.',
    offlineTitle: 'No tienes conexión',
    offlineMessage: 'Los paquetes y sus precios aparecerán cuando te conectes.',
    recoveryLink: '¿Compraste créditos en otro teléfono?',
  },
  costs: {
    title: 'Cuánto cuesta cada cosa',
    transcriptionMinute: 'Un minuto hablando',
    ask: 'Una pregunta',
    session: 'Una reflexión',
    weekReview: 'Un repaso semanal',
    monthReview: 'Un repaso mensual',
    spokenLabel_one: '{{action}}, {{count}} crédito',
    spokenLabel_other: '{{action}}, {{count}} créditos',
  },
  purchase: {
    purchasing: 'Completando tu compra…',
    credited_one: 'Gracias. Ahora tienes {{count}} crédito.',
    credited_other: 'Gracias. Ahora tienes {{count}} créditos.',
    pending:
      'Esta compra está pendiente de aprobación. Puedes salir, los créditos llegarán después.',
    cancelled: 'La compra se canceló. No se cobró nada.',
    failed:
      'La tienda no pudo completar la compra. Si hizo el cobro, tus créditos llegarán igualmente.',
    unreachable: 'No se pudo conectar con Sotto, así que la compra no empezó. No se cobró nada.',
    deferred: 'Tu pago está a salvo y los créditos van en camino. No hace falta volver a comprar.',
    rejected:
      'No se pudo confirmar una compra. Sotto volverá a comprobarla, o puedes pedir un reembolso a la tienda.',
    checkAgain: 'Volver a comprobar',
  },
  recovery: {
    title: 'Código de recuperación',
    explanation:
      'Las tiendas de apps no pueden pasar tus créditos a un teléfono nuevo, pero este código sí. Guarda una copia en un lugar seguro.',
    ownCodeTitle: 'El código de este teléfono',
    privacy: 'Cualquiera que lo tenga puede llevarse tus créditos. No da acceso a tu diario.',
    copy: 'Copiar código',
    copied: 'Se copió tu código de recuperación.',
    copyFailed: 'No se pudo copiar el código. Puedes anotarlo.',
    transferTitle: '¿Vienes de otro teléfono?',
    transferExplanation: 'Escribe el código de ese teléfono para pasar todos sus créditos a este.',
    enterCode: 'Escribir un código',
    sheetTitle: 'Pasar los créditos aquí',
    fieldLabel: 'Código de recuperación del otro teléfono',
    submit: 'Pasar los créditos',
    transferred_one:
      'Si ese código tenía créditos, ya están en este teléfono. Tienes {{count}} crédito.',
    transferred_other:
      'Si ese código tenía créditos, ya están en este teléfono. Tienes {{count}} créditos.',
    errors: {
      malformed: 'Un código tiene 32 caracteres: números y letras de la A a la F.',
      ownCode: 'Ese es el código de este teléfono. Escribe el de tu otro teléfono.',
      rateLimited:
        'Han sido muchos intentos. No se pierde ningún crédito. Inténtalo de nuevo en una hora.',
      unconfirmed:
        'Sotto no pudo confirmar el traspaso. No se pierde ningún crédito y puedes volver a intentarlo sin riesgo.',
    },
  },
};
