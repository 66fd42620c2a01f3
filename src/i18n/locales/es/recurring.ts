import type { Messages } from '../../messages';

export const recurring: Messages['recurring'] = {
  title: 'Recurrentes',
  add: 'Añadir recurrente',
  emptyTitle: 'Anótalo una sola vez',
  emptyMessage:
    'El alquiler, el sueldo y las suscripciones pueden anotarse solos. Añade uno aquí o dile al asistente «Alquiler 800 cada mes».',
  states: {
    active: 'Activos',
    paused: 'En pausa',
    ended: 'Finalizados',
  },
  nextOn: 'Próximo: {{date}}',
  accountUnavailable: 'Su cuenta está archivada o eliminada',
  newTitle: 'Nuevo recurrente',
  editTitle: 'Editar recurrente',
  edit: 'Editar',
  editHint: 'Los cambios solo afectan a los movimientos futuros.',
  pause: 'Pausar',
  pauseHint: 'No se anota nada hasta que lo reanudes.',
  resume: 'Reanudar',
  resumeHint: 'Se omiten las fechas de la pausa.',
  end: 'Finalizar',
  endHint: 'Elige su último día.',
  lastDay: 'Último día',
  endsOn: 'Hasta el {{date}}',
  removeEnd: 'Seguir repitiendo',
  removeEndHint: 'Quita su último día.',
  confirmEnd: {
    title: '¿Finalizar el {{date}}?',
    message:
      'Se eliminan los movimientos que anotó después de ese día, salvo los que hayas editado.',
  },
  delete: 'Quitar de esta lista',
  deleteHint: 'Los movimientos ya anotados se quedan.',
  deleted: 'Recurrente eliminado',
  firstDate: 'Primera fecha',
  nextDate: 'Próxima fecha',
  dueNow: {
    one: 'Al guardar se anota {{count}} movimiento.',
    other: 'Al guardar se anotan {{count}} movimientos.',
  },
  errors: {
    pastDate: 'La próxima fecha no puede estar en el pasado.',
    afterEnd: 'La próxima fecha no puede ser posterior a su último día.',
    tooFarBack: 'Queda demasiado atrás. Elige una primera fecha posterior.',
  },
};
