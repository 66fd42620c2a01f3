import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: 'Unabhängigkeit',
  overline: 'Dein Plan',
  reached: 'Erreicht',
  outOfReach: 'Außer Reichweite',
  yearCount: {
    one: '{{count}} Jahr',
    other: '{{count}} Jahre',
  },
  monthCount: {
    one: '{{count}} Monat',
    other: '{{count}} Monate',
  },
  duration: '{{years}} {{months}}',
  outcome: {
    date: 'Unabhängig ab {{date}}',
    independent: 'Arbeit ist freiwillig',
    unreachable: 'In diesem Tempo nicht erreichbar',
  },
  card: {
    invitation: 'Dein Plan in unter einer Minute',
    progress: '{{balance}} von {{target}} angelegt',
    incomplete: 'Unvollständig: Ein Wechselkurs fehlt',
  },
  setup: {
    title: 'Wann wird Arbeit freiwillig?',
  },
};
