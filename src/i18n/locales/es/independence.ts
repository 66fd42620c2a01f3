import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: 'Independencia',
  overline: 'Tu plan',
  reached: 'Alcanzado',
  outOfReach: 'Fuera de alcance',
  yearCount: {
    one: '{{count}} año',
    other: '{{count}} años',
  },
  monthCount: {
    one: '{{count}} mes',
    other: '{{count}} meses',
  },
  duration: '{{years}} y {{months}}',
  outcome: {
    date: 'Independencia en {{date}}',
    independent: 'Trabajar es opcional',
    unreachable: 'Inalcanzable a este ritmo',
  },
  card: {
    invitation: 'Tu plan en menos de un minuto',
    progress: '{{balance}} de {{target}} invertidos',
    incomplete: 'Incompleto: falta un tipo de cambio',
  },
  setup: {
    title: '¿Cuándo será opcional trabajar?',
  },
};
