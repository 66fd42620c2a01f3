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
  skip: 'Skip',
  next: 'Next',
  progress: 'Page {{number}} of {{total}}',
  intro: {
    title: 'Just say it',
    message:
      'Speak or type what you bought and what it cost. The category and the date fill themselves in.',
  },
  voice: {
    title: 'Your voice stays here',
    message:
      'To hear you, Emberlog needs the microphone and speech recognition. Audio is understood on this phone and never stored.',
    allow: 'Turn on voice',
    notNow: 'Not now',
    ready: 'Voice is on.',
  },
  sample: {
    title: 'Give it a try',
    message: 'Change the phrase and watch the entry follow. Nothing is saved until you say so.',
    review: 'Review and save it',
    finish: 'Get started',
  },
} as const;
