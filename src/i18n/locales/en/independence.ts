export const independence = {
  title: 'Independence',
  overline: 'Your plan',
  reached: 'Reached',
  outOfReach: 'Out of reach',
  yearCount: {
    one: '{{count}} year',
    other: '{{count}} years',
  },
  monthCount: {
    one: '{{count}} month',
    other: '{{count}} months',
  },
  duration: '{{years}} {{months}}',
  outcome: {
    date: 'Independent by {{date}}',
    independent: 'Work is optional',
    unreachable: 'Not reachable at this pace',
  },
  card: {
    invitation: 'Get your plan in under a minute',
    progress: '{{balance}} of {{target}} invested',
    incomplete: 'Incomplete: an exchange rate is missing',
  },
  setup: {
    title: 'When is work optional?',
  },
} as const;
