import type { Catalogue } from '../catalogue';

export const recording: Catalogue['recording'] = {
  listening: 'Escuchando',
  ofLimit: 'de {{limit}}',
  elapsed: 'Grabado: {{elapsed}} de {{limit}}',
  secondsLeft_one: 'Se detiene y se guarda en {{count}} segundo',
  secondsLeft_other: 'Se detiene y se guarda en {{count}} segundos',
  stop: 'Detener',
  privacyNote: 'La grabación se elimina en cuanto pasa a texto.',
  balance_one: 'Un minuto cuesta 1 crédito. Tienes {{count}} crédito.',
  balance_other: 'Un minuto cuesta 1 crédito. Tienes {{count}} créditos.',
  discardTitle: '¿Descartar esta grabación?',
  discardMessage: 'Se perderá lo que has dicho hasta ahora. Sotto sigue escuchando.',
  discard: 'Descartar',
  keepRecording: 'Seguir grabando',
  saved: 'Grabación guardada',
  savedAtLimit: 'Se acabó el tiempo. Todo lo que dijiste está guardado.',
  savedAtInterruption: 'La grabación se interrumpió. Lo que dijiste hasta entonces está guardado.',
  startFailed:
    'No se pudo empezar a grabar. Puede que el micrófono esté en uso o el teléfono, lleno.',
  saveFailedTitle: 'Aún no se pudo guardar',
  saveFailedMessage:
    'La grabación sigue en este teléfono. Libera espacio e inténtalo de nuevo, o Sotto lo intentará la próxima vez que lo abras.',
  transcribed: 'Tu grabación ya es texto',
  deniedTitle: 'El micrófono está desactivado',
  deniedMessage:
    'Sotto solo escucha mientras grabas. Dale permiso en los ajustes del teléfono o, por ahora, escribe.',
  deniedIntroMessage:
    'Sotto solo escucha mientras grabas. Dale permiso en los ajustes del teléfono.',
  approveTitle_one: '¿Pasar {{count}} grabación a texto?',
  approveTitle_other: '¿Pasar {{count}} grabaciones a texto?',
  approveMessage:
    'En total cuestan {{cost}} créditos. También puedes pasarlas una a una desde el diario.',
  approve: 'Pasar a texto',
  intro: {
    title: 'Cuéntale a tu coach un poco de ti',
    subtitle: 'Hasta dos minutos. Ayuda a que el coaching encaje con tu vida.',
    promptLife: '¿Cómo es tu vida ahora mismo?',
    promptPeople: '¿Quién es importante para ti?',
    promptHope: '¿Qué esperas que cambie?',
    yourIntro: 'Tu presentación',
    record: 'Grabar tu presentación',
    recordAgain: 'Volver a grabar',
    silent: 'No se entendió ninguna palabra. Prueba a grabar tu presentación de nuevo.',
    remove: 'Quitar presentación',
    removeTitle: '¿Quitar tu presentación?',
    removeMessage: 'Tu coach dejará de tenerla en cuenta. Puedes grabar otra cuando quieras.',
  },
};
