import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  welcome: {
    tagline: 'Diga o que gastou.\nVeja sua liberdade crescer.',
    logTitle: 'Registre em segundos',
    logMessage: 'Fale ou digite. Sem formulários nem datas.',
    netWorthTitle: 'Seu patrimônio ao vivo',
    netWorthMessage: 'Todas as contas e dívidas em um só lugar.',
    privacyTitle: 'Privado por natureza',
    privacyMessage: 'Entendido no seu celular. Nunca vendido.',
    continueAsGuest: 'Continuar como convidado',
    signIn: 'Entrar',
  },
};
