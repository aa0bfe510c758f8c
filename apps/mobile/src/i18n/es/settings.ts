import type { Catalogue } from '../catalogue';

export const settings: Catalogue['settings'] = {
  overline: 'A tu manera',
  title: 'Ajustes',
  groups: { focus: 'Enfoque', app: 'App', data: 'Tus datos', about: 'Acerca de Sotto' },
  rows: {
    skill: 'Habilidad',
    goals: 'Metas',
    intro: 'Tu presentación',
    export: 'Exportar como JSON',
    backup: 'Copia de seguridad',
    restore: 'Restaurar o importar',
    recovery: 'Código de recuperación',
    delete: 'Eliminar todos los datos',
  },
  goalCount_one: '{{count}} meta',
  goalCount_other: '{{count}} metas',
  introRecorded: 'Grabada',
  introMissing: 'Sin grabar',
  version: 'Sotto {{version}}',
  ai: {
    title: 'Permiso para la IA',
    heading: 'Tú decides qué se envía',
    introduction:
      'Sotto usa {{provider}} para pasar tu voz a texto y escribir tu coaching. {{provider}} no guarda lo que recibe.',
    toggle: 'Compartir con {{provider}}',
    toggleDescription: 'Tus grabaciones y las entradas que necesita tu coach',
    needsTitle: 'Necesita IA',
    needsMessage:
      'Pasar la voz a texto, «Cerrar y reflexionar», «Preguntar» y los repasos. Mientras esté desactivada, las grabaciones esperan en tu teléfono y se envían cuando la actives.',
    withoutTitle: 'Funciona sin ella',
    withoutMessage: 'Escribir, leer, buscar, los recordatorios, exportar y la ayuda en una crisis.',
    privacyLink: 'Qué se envía exactamente',
  },
  privacy: {
    title: 'Privacidad',
    heading: 'Tus palabras siguen siendo tuyas',
    subtitle: 'Sin cuenta, sin anuncios y sin rastreo.',
    policyLink: 'Leer la política de privacidad completa',
    policyFailed: 'No se pudo abrir la política de privacidad.',
    sections: {
      phone: {
        title: 'En este teléfono',
        body: 'Aquí se guardan tus entradas, reflexiones, preguntas, repasos y tu enfoque. Cada grabación se elimina en cuanto pasa a texto.\n\nLa búsqueda, los recordatorios y la detección de palabras de crisis funcionan en el teléfono y no avisan a nadie.',
      },
      backup: {
        title: 'En la copia de tu teléfono',
        body: 'Para que tu diario llegue a un teléfono nuevo, Sotto guarda un archivo que la copia de seguridad del teléfono lleva a iCloud o Google. Contiene tu diario y el código de recuperación de tus créditos, y nunca una grabación.\n\nSotto no añade cifrado propio a este archivo ni a las exportaciones. Puedes desactivar la copia en Ajustes.',
      },
      provider: {
        title: 'Lo que se envía a {{provider}}',
        body: 'Solo con tu consentimiento y a través de nuestro servidor. {{provider}} no lo guarda ni se le dice quién eres.\n\nPara pasar a texto: la grabación y tu idioma.\n\nPara una reflexión: las entradas de ese día, notas breves de reflexiones anteriores y frases que se repiten.\n\nPara una respuesta: tu pregunta, hasta 30 entradas y las últimas preguntas y respuestas.\n\nPara un repaso: las entradas y notas de esa semana o ese mes y, si es un mes, algunos repasos anteriores.\n\nTu habilidad, tus metas, tu presentación y tu idioma acompañan a cada reflexión, respuesta y repaso.',
      },
      server: {
        title: 'En nuestro servidor',
        body: 'Ninguna de tus palabras ni grabaciones. Guarda tu saldo y tu prueba bajo un código aleatorio; el tipo, la hora y el precio de cada uso durante 30 días; y una huella digital de cada compra. El pago en sí queda en manos de Apple o Google.\n\nSus registros muestran el tipo de cada solicitud, cuándo llegó y cómo terminó, y el motivo que eliges en un reporte. Las solicitudes de tu dirección de red se cuentan brevemente para evitar abusos, y la dirección no se registra.',
      },
      deletion: {
        title: 'Cuando eliminas',
        body: '«Eliminar todos los datos» borra tus datos de este teléfono y el archivo de copia, y quita tu saldo de nuestro servidor. Las huellas de las compras se conservan, ya sin vínculo contigo, para que un recibo no pueda usarse dos veces.\n\nEliminar las exportaciones que compartiste y las copias que el teléfono ya hizo queda en tus manos.',
      },
    },
  },
};
