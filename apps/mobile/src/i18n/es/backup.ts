import type { Catalogue } from '../catalogue';

export const backup: Catalogue['backup'] = {
  title: 'Tus datos',
  manageTitle: 'Añadir o eliminar',
  offer: {
    link: 'Restaurar o importar un diario',
    found: 'Tu diario anterior está listo para restaurarse.',
    restored_one: '{{count}} entrada te espera en tu diario.',
    restored_other: '{{count, number}} entradas te esperan en tu diario.',
  },
  export: {
    title: 'Llévate tu diario',
    explanation:
      'Un archivo JSON con todas tus entradas, reflexiones, repasos y preguntas. Cualquiera que lo tenga puede leerlo, así que guárdalo en un lugar privado.',
    action: 'Exportar mi diario',
    working: 'Preparando la exportación…',
    recordingsLeftOut_one: '{{count}} grabación aún no es texto, así que no se incluye.',
    recordingsLeftOut_other:
      '{{count, number}} grabaciones aún no son texto, así que no se incluyen.',
    damaged_one: 'No se pudo leer {{count}} elemento, así que no está en la exportación.',
    damaged_other:
      'No se pudieron leer {{count, number}} elementos, así que no están en la exportación.',
    failed: 'No se pudo exportar. Libera espacio en el teléfono e inténtalo de nuevo.',
  },
  file: {
    title: 'Tu próximo teléfono',
    switch: 'Incluir en la copia del teléfono',
    paused: 'En pausa hasta que restaures el diario anterior o empieces de cero.',
    onExplanation:
      'Sotto guarda una copia de tu diario, y el código de tus créditos, donde la recoge la copia de seguridad de iCloud o Google. Esa copia debe estar activada en los ajustes del teléfono. Sotto no añade cifrado propio y nunca incluye grabaciones.',
    offExplanation:
      'Tu diario está solo en este teléfono. Si lo pierdes o lo cambias, necesitarás una exportación para tu diario y el código de recuperación para tus créditos.',
    offTitle: '¿Dejar tu diario fuera de las copias?',
    offMessage:
      'Tu diario sigue en este teléfono, pero no pasará a uno nuevo. Las copias que el teléfono ya hizo lo conservan hasta que las sustituya.',
    offConfirm: 'Desactivar',
  },
  found: {
    title: 'Qué bien verte de nuevo',
    sheetMessage:
      'La copia de seguridad de tu teléfono trajo un diario de Sotto. ¿Quieres recuperarlo?',
    open: 'Sí, continuar',
    overline: 'De la copia de tu teléfono',
    cardMessage:
      'Tu diario anterior está aquí. Al restaurarlo, tus créditos también pasan a este teléfono.',
    restore: 'Restaurar mi diario',
    discard: 'Prefiero empezar de cero',
    discardTitle: '¿Empezar de cero?',
    discardMessage:
      'El diario de la copia de seguridad se eliminará de este teléfono y sus créditos no pasarán aquí. No se puede deshacer.',
    discardConfirm: 'Eliminar y empezar de cero',
  },
  restore: {
    title: 'Restaurar o importar',
    rowDescription: 'De una exportación de Sotto o Day One',
    explanation: 'Sotto añade lo que falta. Lo que ya está en este teléfono no cambia.',
    filesTitle: 'Archivos que lee Sotto',
    sottoLabel: 'Una exportación de Sotto',
    sottoDescription: 'Recupera tus entradas, reflexiones, repasos y preguntas.',
    dayOneLabel: 'Una exportación de Day One',
    dayOneDescription:
      'En Day One, exporta como JSON sin multimedia. Se importan tus palabras y sus fechas, pero no las fotos ni el audio.',
    pickFile: 'Elegir un archivo',
    working: 'Trayendo tu diario…',
    workingMessage: 'Mantén Sotto abierto hasta que termine.',
  },
  result: {
    title: {
      sotto: 'Tu diario ha vuelto',
      dayOne: 'Tu diario ya está aquí',
      unchanged: 'Nada nuevo que añadir',
    },
    unchanged: 'Tu diario está igual que antes.',
    finished: 'Sotto terminó de traer tu diario.',
    addedTitle: 'Añadido',
    entries_one: '{{count}} entrada',
    entries_other: '{{count, number}} entradas',
    sessions_one: '{{count}} reflexión',
    sessions_other: '{{count, number}} reflexiones',
    reviews_one: '{{count}} repaso',
    reviews_other: '{{count, number}} repasos',
    askMessages_one: '{{count}} mensaje en «Preguntar»',
    askMessages_other: '{{count, number}} mensajes en «Preguntar»',
    profile: 'Tu enfoque y tu idioma',
    skippedTitle: 'Omitido',
    duplicates_one: '{{count}} elemento que ya estaba en este teléfono',
    duplicates_other: '{{count, number}} elementos que ya estaban en este teléfono',
    skipped: {
      sotto_one: '{{count}} elemento que no se pudo leer',
      sotto_other: '{{count, number}} elementos que no se pudieron leer',
      dayOne_one: '{{count}} entrada sin texto o fecha legibles',
      dayOne_other: '{{count, number}} entradas sin texto o fecha legibles',
    },
    creditsPending: 'Tus créditos pasarán a este teléfono en cuanto Sotto pueda conectarse.',
    reminderPaused: 'Tu recordatorio está desactivado hasta que vuelvas a activarlo en Ajustes.',
  },
  errors: {
    empty: {
      title: 'Este archivo está vacío',
      message:
        'No se cambió nada. Si está guardado en la nube, descárgalo primero e inténtalo de nuevo.',
    },
    fileTooLarge: {
      title: 'Este archivo es demasiado grande',
      message:
        'Sotto lee archivos de hasta 200 MB. No se cambió nada. En Day One, vuelve a exportar sin multimedia.',
    },
    jsonTooLarge: {
      title: 'Este archivo tiene demasiado texto',
      message:
        'Sotto lee hasta 100 MB de texto de una vez. No se cambió nada. Exporta un diario o un año cada vez.',
    },
    notUtf8: {
      title: 'Sotto no puede leer este texto',
      message:
        'Puede ser una imagen, o una exportación que otra app guardó de otra forma. No se cambió nada. Elige la exportación original.',
    },
    notJson: {
      title: 'Esto no es una exportación JSON',
      message:
        'No se cambió nada. Elige una exportación de Sotto o exporta desde Day One como JSON.',
    },
    truncated: {
      title: 'Este archivo está incompleto o dañado',
      message: 'No se cambió nada. Vuelve a descargarlo o exportarlo e inténtalo de nuevo.',
    },
    wrongFile: {
      title: 'Este archivo es de otra app',
      message: 'No se cambió nada. Sotto lee sus propias exportaciones y las de Day One.',
    },
    newerVersion: {
      title: 'Este archivo es de un Sotto más reciente',
      message: 'No se cambió nada. Actualiza Sotto e inténtalo de nuevo.',
    },
    noJournalInZip: {
      title: 'No hay ningún diario en este zip',
      message: 'No se cambió nada. En Day One, elige JSON al exportar.',
    },
    readFailed: {
      title: 'No se pudo abrir este archivo',
      message:
        'No se pudo leer el archivo y no se cambió nada. Descárgalo en este teléfono e inténtalo de nuevo.',
    },
    saveFailed: {
      title: 'No se pudo añadir',
      message:
        'Puede que el teléfono esté lleno. Lo que ya había está a salvo. Libera espacio e inténtalo de nuevo.',
    },
    settingsSaveFailed: {
      title: 'Solo falta el último paso',
      message:
        'Tus entradas ya están aquí, pero puede que no haya espacio para el resto. Libera espacio y restaura de nuevo. No se duplicará nada.',
    },
  },
  wipe: {
    title: 'Eliminar todos los datos',
    explanation: 'Sotto volverá a estar como la primera vez que lo abriste. No se puede deshacer.',
    lossTitle: 'Lo que se perderá',
    entriesDescription: 'Con todas las reflexiones, repasos, preguntas y borradores.',
    recordings_one: '{{count}} grabación que aún no es texto',
    recordings_other: '{{count, number}} grabaciones que aún no son texto',
    recordingsDescription: 'La exportación no incluye grabaciones.',
    unknownCredits: 'Los créditos que te queden',
    creditsDescription: 'No se pueden recuperar, ni siquiera con una exportación.',
    settings: 'Tus ajustes y la copia de seguridad',
    settingsDescription: 'Con tu enfoque, tu presentación y tus recordatorios.',
    outOfReach:
      'Las exportaciones que guardaste en otro sitio siguen allí. Las copias que el teléfono ya hizo conservan el diario hasta que las sustituya.',
    exportFirst: 'Exportar mi diario antes',
    confirmTitle: '¿Eliminarlo todo?',
    confirmMessage: 'Tu diario, tus grabaciones y tus créditos desaparecerán para siempre.',
    confirm: 'Eliminarlo todo',
    cancel: 'Conservar mi diario',
    notStarted: 'No se eliminó nada. Libera espacio en el teléfono e inténtalo de nuevo.',
    working: 'Eliminando tus datos…',
    failedTitle: 'No se terminó de eliminar',
    failedMessage:
      'Algunos de tus datos siguen en este teléfono. Inténtalo de nuevo y, si sigue pasando, reinicia el teléfono.',
  },
};
