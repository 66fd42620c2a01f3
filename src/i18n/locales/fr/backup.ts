import type { Messages } from '../../messages';

export const backup: Messages['backup'] = {
  title: 'Sauvegarde',
  lastBackup: 'Dernière sauvegarde',
  never: 'Aucune',
  create: {
    title: 'Tout sauvegarder',
    text: 'Un fichier avec vos comptes, opérations, catégories et plan. Il n’est pas chiffré : gardez-le en lieu sûr, hors de ce téléphone.',
    action: 'Créer une sauvegarde',
  },
  restore: {
    title: 'Restaurer',
    text: 'Revenez à une sauvegarde ou importez celle d’un autre téléphone. Vous voyez son contenu avant tout changement.',
    choose: 'Choisir une sauvegarde',
    action: 'Restaurer cette sauvegarde',
    done: 'Sauvegarde restaurée',
  },
  contents: {
    date: 'Sauvegarde du',
    title: 'Dans ce fichier',
    transactions: 'Opérations',
    valuations: 'Valorisations',
  },
  confirm: {
    title: 'Remplacer vos données ?',
    message:
      'Tout revient à l’état du {{date}}. Ce que vous avez ajouté ou modifié depuis sera perdu. Avec la synchronisation, vos autres téléphones suivront.',
    action: 'Remplacer mes données',
  },
  progress: {
    exporting: 'Création de la sauvegarde',
    inspecting: 'Vérification du fichier',
    restoring: 'Restauration de vos données',
  },
  errors: {
    notBackup:
      'Ce fichier n’est pas une sauvegarde Emberlog. Rien n’a changé. Pour un tableur, utilisez Importer un CSV.',
    newerVersion:
      'Cette sauvegarde vient d’une version plus récente d’Emberlog. Rien n’a changé. Mettez l’app à jour, puis réessayez.',
    damaged:
      'Cette sauvegarde est incomplète ou a été modifiée. Rien n’a changé. Essayez une autre copie.',
    tooLarge: 'Une sauvegarde ne peut pas dépasser {{size}} Mo. Rien n’a changé.',
    failed:
      'L’opération a échoué et rien n’a changé. Vérifiez l’espace libre du téléphone, puis réessayez.',
  },
  reminder: {
    title: 'Pensez à sauvegarder',
    text: 'Aucune sauvegarde depuis un mois',
    dismiss: 'Me le rappeler dans un mois',
  },
};
