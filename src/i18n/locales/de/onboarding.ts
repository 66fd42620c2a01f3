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
  skip: 'Überspringen',
  next: 'Weiter',
  progress: 'Seite {{number}} von {{total}}',
  intro: {
    title: 'Sag es einfach',
    message:
      'Sag oder tippe, was du gekauft hast und was es gekostet hat. Kategorie und Datum ergeben sich von selbst.',
  },
  voice: {
    title: 'Deine Stimme bleibt hier',
    message:
      'Zum Zuhören braucht Emberlog Mikrofon und Spracherkennung. Der Ton wird auf diesem Handy erkannt und nie gespeichert.',
    allow: 'Spracheingabe einschalten',
    notNow: 'Jetzt nicht',
    ready: 'Die Spracheingabe ist an.',
  },
  sample: {
    title: 'Probier es aus',
    message:
      'Ändere den Satz, und der Eintrag ändert sich mit. Gespeichert wird erst, wenn du es willst.',
    review: 'Prüfen und speichern',
    finish: 'Los geht’s',
  },
};
