import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: 'Indépendance',
  overline: 'Votre plan',
  reached: 'Atteint',
  outOfReach: 'Hors de portée',
  yearCount: {
    one: '{{count}} an',
    other: '{{count}} ans',
  },
  monthCount: {
    one: '{{count}} mois',
    other: '{{count}} mois',
  },
  duration: '{{years}} et {{months}}',
  outcome: {
    date: 'Indépendance en {{date}}',
    independent: 'Travailler est un choix',
    unreachable: 'Hors de portée à ce rythme',
  },
  card: {
    invitation: 'Votre plan en moins d’une minute',
    progress: '{{balance}} investis sur {{target}}',
    incomplete: 'Incomplet : il manque un taux de change',
  },
  setup: {
    title: 'Quand travailler sera-t-il un choix ?',
  },
};
