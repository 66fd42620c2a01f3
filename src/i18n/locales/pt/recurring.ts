import type { Messages } from '../../messages';

export const recurring: Messages['recurring'] = {
  title: 'Recorrentes',
  add: 'Adicionar recorrente',
  emptyTitle: 'Anote uma só vez',
  emptyMessage:
    'Aluguel, salário e assinaturas podem se lançar sozinhos. Adicione um aqui ou diga ao assistente “Aluguel 1500 todo mês”.',
  states: {
    active: 'Ativos',
    paused: 'Pausados',
    ended: 'Encerrados',
  },
  nextOn: 'Próximo: {{date}}',
  accountUnavailable: 'A conta foi arquivada ou excluída',
  newTitle: 'Novo recorrente',
  editTitle: 'Editar recorrente',
  edit: 'Editar',
  editHint: 'As mudanças valem só para os próximos lançamentos.',
  pause: 'Pausar',
  pauseHint: 'Nada é lançado até você retomar.',
  resume: 'Retomar',
  resumeHint: 'As datas durante a pausa são puladas.',
  end: 'Encerrar',
  endHint: 'Escolha o último dia.',
  lastDay: 'Último dia',
  endsOn: 'Até {{date}}',
  removeEnd: 'Continuar repetindo',
  removeEndHint: 'Remove o último dia.',
  confirmEnd: {
    title: 'Encerrar em {{date}}?',
    message: 'Os lançamentos feitos depois desse dia são removidos, exceto os que você editou.',
  },
  delete: 'Remover desta lista',
  deleteHint: 'Os lançamentos já feitos continuam.',
  deleted: 'Recorrente removido',
  firstDate: 'Primeira data',
  nextDate: 'Próxima data',
  dueNow: {
    one: 'Ao salvar, {{count}} lançamento é criado.',
    other: 'Ao salvar, {{count}} lançamentos são criados.',
  },
  errors: {
    pastDate: 'A próxima data não pode estar no passado.',
    afterEnd: 'A próxima data não pode ser depois do último dia.',
    tooFarBack: 'Isso é antigo demais. Escolha uma primeira data mais recente.',
  },
};
