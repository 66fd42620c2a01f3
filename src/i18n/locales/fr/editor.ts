import type { Messages } from '../../messages';

export const editor: Messages['editor'] = {
  newTitle: 'Nouvelle opération',
  editTitle: 'Modifier l’opération',
  deleteEntry: 'Supprimer l’opération',
  entryDeleted: 'Opération supprimée',
  choose: 'Choisir',
  notePlaceholder: 'Facultatif',
  amountReceived: 'Montant reçu',
  originalAmount: 'À l’origine {{amount}}',
  repeat: 'Répéter',
  never: 'Jamais',
  oneOff: 'Exceptionnel',
  oneOffHint: 'Exclu de votre plan d’indépendance',
  noAccountTitle: 'Ajoutez d’abord un compte',
  noAccountMessage: 'Chaque opération appartient à un compte, comme Espèces.',
  errors: {
    accountRequired: 'Choisissez un compte.',
    sameAccount: 'Choisissez deux comptes différents.',
    toAmountRequired: 'Saisissez le montant reçu.',
    tooLong: {
      one: '{{count}} caractère au maximum.',
      other: '{{count}} caractères au maximum.',
    },
  },
};
