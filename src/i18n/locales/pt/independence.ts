import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: 'Independência',
  overline: 'Seu plano',
  reached: 'Alcançado',
  outOfReach: 'Fora de alcance',
  yearCount: {
    one: '{{count}} ano',
    other: '{{count}} anos',
  },
  monthCount: {
    one: '{{count}} mês',
    other: '{{count}} meses',
  },
  duration: '{{years}} e {{months}}',
  outcome: {
    date: 'Independência em {{date}}',
    independent: 'Trabalhar é opcional',
    unreachable: 'Inalcançável neste ritmo',
  },
  card: {
    invitation: 'Seu plano em menos de um minuto',
    progress: '{{balance}} de {{target}} investidos',
    incomplete: 'Incompleto: falta uma taxa de câmbio',
  },
  setup: {
    title: 'Quando trabalhar será opcional?',
  },
};
