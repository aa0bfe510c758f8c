import type { Catalogue } from '../catalogue';

export const onboarding: Catalogue['onboarding'] = {
  title: 'Cuenta tu día.',
  subtitle: 'Sotto lo guarda y te muestra lo que vuelve una y otra vez.',
  changeLanguage: 'Idioma: {{language}}',
  facts: {
    device: {
      title: 'Tu diario vive en este teléfono',
      message: 'Sin cuenta. Nuestros servidores no guardan nada de él.',
    },
    ai: {
      title: '{{provider}} transcribe y hace de coach',
      message: 'Tu voz y tus palabras van a este proveedor de IA solo para eso, y no las guarda.',
    },
    care: {
      title: 'Reflexión, no terapia',
      message:
        'Esto no es consejo médico. En una crisis, contacta con los servicios de emergencia o con profesionales de tu zona.',
    },
  },
  agree: 'Aceptar y continuar',
  trialNote: 'Gratis durante {{dayCount}} días. Después pagas solo lo que usas.',
  withoutAi: 'Continuar sin IA',
  step: 'Paso {{step}} de {{stepCount}}',
  skipIntro: 'Omitir por ahora',
  finish: 'Abrir mi diario',
};
