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
  skip: 'Passer',
  next: 'Suivant',
  progress: 'Page {{number}} sur {{total}}',
  intro: {
    title: 'Dites-le, c’est tout',
    message:
      'Dictez ou écrivez votre achat et son prix. La catégorie et la date se remplissent toutes seules.',
  },
  voice: {
    title: 'Votre voix reste ici',
    message:
      'Pour vous entendre, Emberlog a besoin du micro et de la reconnaissance vocale. L’audio est compris sur ce téléphone, jamais conservé.',
    allow: 'Activer la dictée',
    notNow: 'Plus tard',
    ready: 'La dictée est activée.',
  },
  sample: {
    title: 'À vous d’essayer',
    message: 'Modifiez la phrase et voyez le résultat. Rien n’est enregistré sans votre accord.',
    review: 'Vérifier et enregistrer',
    finish: 'Commencer',
  },
};
