import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  welcome: {
    tagline: 'Sag, was du ausgibst.\nSieh deine Freiheit wachsen.',
    logTitle: 'In Sekunden erfasst',
    logMessage: 'Sprechen oder tippen. Ohne Formulare.',
    netWorthTitle: 'Dein Vermögen live',
    netWorthMessage: 'Alle Konten und Schulden an einem Ort.',
    privacyTitle: 'Von Grund auf privat',
    privacyMessage: 'Auf deinem Gerät verstanden. Nie verkauft.',
    continueAsGuest: 'Als Gast fortfahren',
    signIn: 'Anmelden',
  },
};
