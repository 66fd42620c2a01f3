import type { Messages } from '../../messages';

export const recurring: Messages['recurring'] = {
  title: 'Récurrences',
  add: 'Ajouter une récurrence',
  emptyTitle: 'Notez-le une seule fois',
  emptyMessage:
    'Loyer, salaire et abonnements peuvent se noter tout seuls. Ajoutez-en un ici, ou dites à l’assistant « Loyer 900 chaque mois ».',
  states: {
    active: 'Actives',
    paused: 'En pause',
    ended: 'Terminées',
  },
  nextOn: 'Prochaine : {{date}}',
  accountUnavailable: 'Son compte est archivé ou supprimé',
  newTitle: 'Nouvelle récurrence',
  editTitle: 'Modifier la récurrence',
  edit: 'Modifier',
  editHint: 'Les changements ne valent que pour les opérations à venir.',
  pause: 'Mettre en pause',
  pauseHint: 'Rien n’est noté avant la reprise.',
  resume: 'Reprendre',
  resumeHint: 'Les dates pendant la pause sont ignorées.',
  end: 'Terminer',
  endHint: 'Choisissez son dernier jour.',
  lastDay: 'Dernier jour',
  endsOn: 'Jusqu’au {{date}}',
  removeEnd: 'Continuer à répéter',
  removeEndHint: 'Retire son dernier jour.',
  confirmEnd: {
    title: 'Terminer le {{date}} ?',
    message:
      'Les opérations notées après ce jour sont retirées, sauf celles que vous avez modifiées.',
  },
  delete: 'Retirer de cette liste',
  deleteHint: 'Les opérations déjà notées restent.',
  deleted: 'Récurrence retirée',
  firstDate: 'Première date',
  nextDate: 'Prochaine date',
  dueNow: {
    one: '{{count}} opération sera notée tout de suite.',
    other: '{{count}} opérations seront notées tout de suite.',
  },
  errors: {
    pastDate: 'La prochaine date ne peut pas être passée.',
    afterEnd: 'La prochaine date ne peut pas suivre son dernier jour.',
    tooFarBack: 'C’est trop ancien. Choisissez une première date plus récente.',
  },
};
