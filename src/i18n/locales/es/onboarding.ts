import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  welcome: {
    tagline: 'Di lo que gastaste.\nMira crecer tu libertad.',
    logTitle: 'Anótalo en segundos',
    logMessage: 'Habla o escribe. Sin formularios ni fechas.',
    netWorthTitle: 'Tu patrimonio al instante',
    netWorthMessage: 'Todas tus cuentas y deudas en un lugar.',
    privacyTitle: 'Privada por diseño',
    privacyMessage: 'Se entiende en tu teléfono. Nunca se vende.',
    continueAsGuest: 'Continuar como invitado',
    signIn: 'Iniciar sesión',
  },
  skip: 'Omitir',
  next: 'Siguiente',
  progress: 'Página {{number}} de {{total}}',
  intro: {
    title: 'Solo dilo',
    message:
      'Di o escribe qué compraste y cuánto costó. La categoría y la fecha se rellenan solas.',
  },
  voice: {
    title: 'Tu voz se queda aquí',
    message:
      'Para oírte, Emberlog necesita el micrófono y el reconocimiento de voz. El audio se entiende en este teléfono y nunca se guarda.',
    allow: 'Activar la voz',
    notNow: 'Ahora no',
    ready: 'La voz está activada.',
  },
  sample: {
    title: 'Pruébalo',
    message:
      'Cambia la frase y mira cómo cambia el resultado. No se guarda nada hasta que tú lo digas.',
    review: 'Revisar y guardar',
    finish: 'Empezar',
  },
};
