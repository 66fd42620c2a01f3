import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  welcome: {
    tagline: 'Dites vos dépenses.\nVoyez grandir votre liberté.',
    logTitle: 'Noté en quelques secondes',
    logMessage: 'Parlez ou écrivez. Sans formulaire.',
    netWorthTitle: 'Votre patrimoine en direct',
    netWorthMessage: 'Tous vos comptes et dettes réunis.',
    privacyTitle: 'Confidentiel par nature',
    privacyMessage: 'Compris sur votre téléphone. Jamais vendu.',
    continueAsGuest: 'Continuer en invité',
    signIn: 'Se connecter',
  },
};
