import type { Messages } from '../../messages';

export const auth: Messages['auth'] = {
  signIn: 'Se connecter',
  signInAgain: 'Se reconnecter',
  exportFirst: 'Exporter d’abord en CSV',
  unsyncedLoss: {
    one: '{{count}} modification absente de votre copie cloud sera définitivement perdue.',
    other: '{{count}} modifications absentes de votre copie cloud seront définitivement perdues.',
  },
  unverifiedLoss:
    'Votre session a pris fin : impossible de vérifier votre copie cloud. Ce téléphone détient peut-être la seule copie.',
  email: {
    message:
      'Gardez une copie cloud privée et retrouvez-la sur tous vos téléphones. Sans mot de passe : nous vous envoyons un code.',
    label: 'E-mail',
    placeholder: 'vous@example.com',
    send: 'Envoyer le code',
  },
  code: {
    title: 'Consultez vos e-mails',
    message: 'Nous avons envoyé un code à 6 chiffres à {{email}}. Il est valable 10 minutes.',
    label: 'Code à 6 chiffres',
    verify: 'Valider',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code dans {{time}}',
  },
  errors: {
    invalidEmail: 'Saisissez une adresse comme vous@example.com.',
    wrongCode: 'Ce code est incorrect. Vérifiez le dernier e-mail et réessayez.',
    expiredCode: 'Ce code n’est plus valable. Demandez-en un nouveau.',
    rateLimited: {
      one: 'Trop de tentatives. Réessayez dans {{count}} minute.',
      other: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
    },
    rateLimitedHours: {
      one: 'Trop de tentatives. Réessayez dans {{count}} heure.',
      other: 'Trop de tentatives. Réessayez dans {{count}} heures.',
    },
    timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
    offline: 'Pas de connexion. Vérifiez votre accès à Internet et réessayez.',
    server: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
    device: 'Impossible de terminer. Vérifiez l’espace libre du téléphone, puis réessayez.',
  },
  localData: {
    keepTitle: 'Garder les données de ce téléphone ?',
    keepMessage: 'Vos comptes et opérations rejoindront la copie cloud de {{email}}.',
    keep: 'Garder mes données',
    decline: 'Ne pas les garder',
    eraseTitle: 'Effacer les données de ce téléphone ?',
    eraseMessage:
      'Ses comptes et opérations seront définitivement effacés et remplacés par votre copie cloud.',
    erase: 'Effacer et se connecter',
    otherTitle: 'Ce téléphone contient les données d’une autre personne',
    otherMessage:
      'Elles appartiennent à {{email}} et ne peuvent pas rejoindre votre compte. Pour vous connecter, effacez-les de ce téléphone.',
    otherUnsynced: {
      one: '{{count}} modification non synchronisée sera perdue.',
      other: '{{count}} modifications non synchronisées seront perdues.',
    },
  },
  firstSync: {
    title: 'Récupération de vos données',
    uploadTitle: 'Enregistrement de votre copie cloud',
    message: 'Connexion réussie. Vous pouvez utiliser Emberlog pendant ce temps.',
    interrupted: 'La synchronisation a été interrompue. Elle reprendra là où elle s’est arrêtée.',
    count: '{{done}} sur {{total}}',
    continue: 'Continuer',
  },
  profile: {
    guest: 'Invité',
    guestMessage:
      'Vos données ne sont que sur ce téléphone. Connectez-vous pour une copie cloud privée.',
    signedOut: 'Déconnecté',
    signedOutMessage: 'Connectez-vous avec {{email}} pour reprendre la synchronisation.',
    expired: 'Votre session a pris fin. Vos données restent sur ce téléphone.',
  },
  sync: {
    title: 'Synchronisation cloud',
    stopped: 'Synchronisation désactivée',
    syncing: 'Synchronisation…',
    upload: 'Envoi… {{percent}}',
    download: 'Téléchargement… {{percent}}',
    synced: 'Synchronisé',
    syncedJustNow: 'Synchronisé à l’instant',
    offline: 'Hors ligne',
    failed: 'Échec de la synchronisation',
    recordLimitReached: 'Votre copie cloud est pleine',
    waiting: {
      one: '{{count}} modification en attente',
      other: '{{count}} modifications en attente',
    },
    unreadable: {
      one: 'Mettez Emberlog à jour pour voir {{count}} modification d’un autre téléphone.',
      other: 'Mettez Emberlog à jour pour voir {{count}} modifications d’un autre téléphone.',
    },
  },
  rejected: {
    banner: {
      one: '{{count}} modification n’a pas pu être synchronisée.',
      other: '{{count}} modifications n’ont pas pu être synchronisées.',
    },
    show: 'Voir',
    title: 'Non synchronisé',
    message:
      'Le serveur ne les a pas acceptés. Ils restent sur ce téléphone. Modifiez-les puis enregistrez pour les renvoyer.',
    types: {
      account: 'Compte',
      category: 'Catégorie',
      transaction: 'Opération',
      valuation: 'Valeur du compte',
      preferences: 'Préférences',
      fiPlan: 'Plan d’indépendance',
      recurringRule: 'Opération récurrente',
    },
  },
  diagnostics: {
    title: 'Partager les diagnostics',
    message:
      'Rapports de plantage anonymes, écrans et fonctions utilisés. Jamais de montants ni de notes.',
  },
  signOut: {
    row: 'Se déconnecter',
    title: 'Se déconnecter ?',
    allSynced: 'Tout est dans votre copie cloud. Garder aussi vos données sur ce téléphone ?',
    expired: 'Garder vos données sur ce téléphone ?',
    unsynced: {
      one: '{{count}} modification n’est pas synchronisée. Si vous gardez vos données, elle le sera à votre prochaine connexion.',
      other:
        '{{count}} modifications ne sont pas synchronisées. Si vous gardez vos données, elles le seront à votre prochaine connexion.',
    },
    keep: 'Garder et se déconnecter',
    remove: 'Retirer et se déconnecter',
    removeTitle: 'Retirer vos données de ce téléphone ?',
    done: 'Déconnexion effectuée.',
  },
  deleteAll: {
    row: 'Supprimer toutes les données',
    scopeTitle: 'Où supprimer vos données ?',
    scopeMessage:
      'Ce téléphone : la session est fermée et la copie cloud reste. Partout : votre compte et sa copie cloud sont aussi supprimés.',
    phone: 'Ce téléphone',
    everywhere: 'Partout',
    phoneTitle: 'Tout supprimer sur ce téléphone ?',
    guestMessage:
      'Vos comptes, opérations et catégories seront effacés de ce téléphone. C’est irréversible.',
    phoneMessage:
      'Votre session sera fermée. Reconnectez-vous pour tout récupérer depuis votre copie cloud.',
    everywhereTitle: 'Supprimer votre compte ?',
    everywhereMessage:
      '{{email}}, sa copie cloud et les données de ce téléphone seront définitivement supprimés. Vos autres téléphones seront déconnectés et garderont leurs données.',
    done: 'Vos données ont été supprimées.',
    failed:
      'Le serveur n’a pas confirmé : rien n’a été effacé ici. Vérifiez votre connexion et réessayez.',
    signInFirst: 'Reconnectez-vous pour supprimer votre compte.',
  },
  recovery: {
    title: 'Un problème est survenu',
    message:
      'Emberlog n’a pas pu afficher cet écran. Tout ce que vous avez enregistré reste sur ce téléphone.',
  },
};
