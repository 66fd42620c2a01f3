import type { Messages } from '../../messages';

export const editor: Messages['editor'] = {
  newTitle: 'Novo lançamento',
  editTitle: 'Editar lançamento',
  deleteEntry: 'Excluir lançamento',
  entryDeleted: 'Lançamento excluído',
  choose: 'Escolher',
  notePlaceholder: 'Opcional',
  amountReceived: 'Valor recebido',
  originalAmount: 'Originalmente {{amount}}',
  repeat: 'Repetir',
  never: 'Nunca',
  oneOff: 'Pontual',
  oneOffHint: 'Fica fora do seu plano de independência',
  noAccountTitle: 'Adicione uma conta primeiro',
  noAccountMessage: 'Todo lançamento pertence a uma conta, como Dinheiro.',
  errors: {
    accountRequired: 'Escolha uma conta.',
    sameAccount: 'Escolha duas contas diferentes.',
    toAmountRequired: 'Digite o valor recebido.',
    tooLong: {
      one: 'Use no máximo {{count}} caractere.',
      other: 'Use no máximo {{count}} caracteres.',
    },
  },
};
