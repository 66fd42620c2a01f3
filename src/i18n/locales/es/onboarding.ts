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
};
