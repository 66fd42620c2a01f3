import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  overline: 'Préférences',
  sections: {
    general: 'Général',
    data: 'Vos données',
    privacy: 'Confidentialité',
  },
  baseCurrency: 'Devise de référence',
  theme: 'Thème',
  themes: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  language: 'Langue',
  systemLanguage: 'Comme le téléphone',
  defaultAccount: 'Compte par défaut',
  noAccount: 'Ajouter',
  importCsv: 'Importer un CSV',
  exportCsv: 'Exporter en CSV',
  hideAmounts: 'Masquer les montants',
  version: 'Version {{version}}',
  appLock: {
    title: 'Verrouillage de l’app',
    description: 'Visage, empreinte ou code',
    confirmPrompt: 'Confirmez votre identité',
    unlockPrompt: 'Déverrouiller Emberlog',
    lockedTitle: 'Emberlog est verrouillé',
    lockedMessage: 'Utilisez votre visage, votre empreinte ou votre code pour continuer.',
    unlock: 'Déverrouiller',
    passcodeNeeded: 'Définissez d’abord un code dans les réglages du téléphone.',
    turnedOff: 'Le verrouillage est désactivé, car ce téléphone n’a pas de code.',
  },
  privacy: {
    title: 'Ce qui quitte ce téléphone',
    summaryTitle: 'Votre argent ne regarde que vous',
    summary:
      'Ni publicité, ni traceur, et rien n’est vendu. Emberlog ne contacte que son propre serveur, et seulement comme indiqué ici.',
    sections: {
      onDevice: 'Jamais envoyé',
      everyone: 'Avec ou sans connexion',
      signedIn: 'Seulement si vous vous connectez',
    },
    voice: {
      title: 'Votre voix',
      text: 'La parole est reconnue et comprise sur ce téléphone. L’audio n’est jamais conservé ni envoyé.',
    },
    guest: {
      title: 'Les données d’un invité',
      text: 'Tant que vous n’êtes pas connecté, Emberlog n’envoie ni comptes ni opérations. Avec une seule devise, il ne se connecte pas du tout.',
    },
    rates: {
      title: 'Taux de change',
      text: 'Avec une deuxième devise, l’app télécharge les taux une fois par jour, et les taux passés depuis la première année de votre historique. Le serveur voit cette année et votre adresse IP, mais aucun nom, devise ou montant.',
    },
    files: {
      title: 'Fichiers que vous partagez',
      text: 'Un export ou une sauvegarde ne va que là où vous l’envoyez. Le fichier n’est pas chiffré : quiconque le possède peut le lire.',
    },
    phoneBackup: {
      title: 'La sauvegarde du téléphone',
      ios: 'Si la sauvegarde iCloud est activée, elle inclut vos données Emberlog. Vous pouvez exclure Emberlog dans les réglages iCloud.',
      android:
        'La sauvegarde Android et le transfert entre téléphones n’incluent pas vos données. Pour changer de téléphone, connectez-vous ou créez une sauvegarde.',
    },
    email: {
      title: 'Votre adresse e-mail',
      text: 'Elle est envoyée avec la langue de l’app pour vous transmettre un code, et conservée pour identifier votre compte.',
    },
    cloudCopy: {
      title: 'Votre copie dans le cloud',
      text: 'Avec la synchronisation, vos comptes, opérations avec leurs notes et phrases, valeurs, catégories, récurrences, plan et préférences sont stockés sur le serveur d’Emberlog. Ils sont chiffrés en transit, mais pas de bout en bout. Supprimer toutes les données permet de les y effacer aussi.',
    },
    diagnostics: {
      title: 'Diagnostics',
      text: 'Le nom des écrans et fonctions utilisés, et le type de chaque plantage. Sans montant, note ni phrase, et sans lien avec votre compte. Vous pouvez les désactiver dans les réglages.',
    },
  },
};
