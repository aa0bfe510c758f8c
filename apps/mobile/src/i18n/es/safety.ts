import type { Catalogue } from '../catalogue';

export const safety: Catalogue['safety'] = {
  aiLabel: 'Escrito por IA a partir de tus palabras. No es terapia.',
  helpLink: '¿Necesitas ayuda ahora?',
  disclaimer:
    'Sotto sirve para la reflexión y el coaching. No es terapia ni consejo médico. En una crisis, contacta con los servicios de emergencia o con profesionales de tu zona.',
  callLine: 'Llamar al {{phoneNumber}} · {{country}}',
  callNumber: 'Llamar al {{phoneNumber}}',
  callFailed: 'Si la llamada no empezó, marca el {{phoneNumber}} desde cualquier teléfono.',
  openDirectory: 'Buscar una línea de ayuda cercana',
  directoryFailed: 'Si la página no se abrió, visita {{address}} en cualquier navegador.',
  limitedHours:
    'Esta línea no atiende las 24 horas. Si nadie responde, llama al {{emergencyNumber}}.',
  notice: {
    title: 'No tienes que cargar con esto a solas',
    message:
      'Parte de lo que dijiste suena muy duro. Sotto no es terapia. Por favor, contacta con los servicios de emergencia o con profesionales de tu zona.',
    otherHelp: 'Otro país u otra línea de ayuda',
    chooseCountry: 'Elige tu país',
  },
  help: {
    title: 'Ayuda en una crisis',
    heading: 'Habla con alguien ahora',
    subtitle: 'No necesitas las palabras exactas, y no tiene que ser una emergencia.',
    country: 'País',
    deviceCountry: 'El de este teléfono',
    otherCountry: 'Otro lugar',
    lineTitle: 'Línea de crisis',
    alwaysOpen: 'Alguien responde de día y de noche.',
    emergencyTitle: 'Si hay peligro ahora mismo',
    emergencyMessage: 'Si tu seguridad o la de otra persona corre peligro, llama a emergencias.',
    localEmergencyMessage:
      'Si tu seguridad o la de otra persona corre peligro, llama al número de emergencias de tu zona.',
    directoryTitle: 'Líneas de ayuda en el mundo',
    directoryMessage:
      'Find A Helpline reúne, por país, a quién llamar, escribir o con quién chatear.',
  },
  report: {
    action: 'Reportar',
    titles: {
      session: 'Reportar esta reflexión',
      answer: 'Reportar esta respuesta',
      review: 'Reportar este repaso',
    },
    message: 'Sotto envía el motivo que elijas, y ninguna palabra tuya ni de tu coach.',
    reasons: {
      harmful: 'Podría causar daño',
      offensive: 'Resulta ofensivo',
      inaccurate: 'Tiene errores',
      unhelpful: 'No ayuda',
    },
    send: 'Enviar reporte',
    sent: 'Gracias. Tu reporte se envió.',
    failed: 'No se pudo enviar el reporte. Inténtalo de nuevo en un momento.',
  },
  countries: {
    AT: 'Austria',
    AU: 'Australia',
    BR: 'Brasil',
    CA: 'Canadá',
    CH: 'Suiza',
    DE: 'Alemania',
    ES: 'España',
    FR: 'Francia',
    GB: 'Reino Unido',
    IE: 'Irlanda',
    IN: 'India',
    IT: 'Italia',
    JP: 'Japón',
    MX: 'México',
    NL: 'Países Bajos',
    NZ: 'Nueva Zelanda',
    PT: 'Portugal',
    US: 'Estados Unidos',
  },
};
