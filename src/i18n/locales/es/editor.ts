import type { Messages } from '../../messages';

export const editor: Messages['editor'] = {
  newTitle: 'Nuevo movimiento',
  editTitle: 'Editar movimiento',
  deleteEntry: 'Eliminar movimiento',
  entryDeleted: 'Movimiento eliminado',
  choose: 'Elegir',
  notePlaceholder: 'Opcional',
  amountReceived: 'Importe recibido',
  originalAmount: 'Originalmente {{amount}}',
  repeat: 'Repetir',
  never: 'Nunca',
  oneOff: 'Puntual',
  oneOffHint: 'No cuenta en tu plan de independencia',
  noAccountTitle: 'Primero añade una cuenta',
  noAccountMessage: 'Cada movimiento pertenece a una cuenta, como Efectivo.',
  errors: {
    accountRequired: 'Elige una cuenta.',
    sameAccount: 'Elige dos cuentas distintas.',
    toAmountRequired: 'Escribe el importe recibido.',
    tooLong: {
      one: 'Usa como máximo {{count}} carácter.',
      other: 'Usa como máximo {{count}} caracteres.',
    },
  },
};
