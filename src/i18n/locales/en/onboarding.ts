export const onboarding = {
  welcome: {
    tagline: 'Say what you spent.\nWatch your freedom grow.',
    logTitle: 'Log it in seconds',
    logMessage: 'Speak or type. No forms, no dates to pick.',
    netWorthTitle: 'See your net worth live',
    netWorthMessage: 'Every account and debt in one place.',
    privacyTitle: 'Private by design',
    privacyMessage: 'Understood on your phone. Never sold.',
    continueAsGuest: 'Continue as guest',
    signIn: 'Sign in',
  },
} as const;
