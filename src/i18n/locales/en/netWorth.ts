export const netWorth = {
  overline: 'In {{currency}}',
  total: 'Net worth',
  incompleteTotal: 'Net worth (incomplete)',
  assets: 'Assets',
  liabilities: 'Liabilities',
  hideAmounts: 'Hide amounts',
  showAmounts: 'Show amounts',
  empty: {
    title: 'Add an account to see your net worth.',
    message: 'What you own, less what you owe, updated with every entry.',
  },
  ranges: {
    threeMonths: '3M',
    oneYear: '1Y',
    fiveYears: '5Y',
    all: 'All',
  },
  chart: {
    range: 'Period',
    change: '{{amount}} since {{date}}',
    startsToday: 'Your history starts today',
    description:
      'Chart: from {{startAmount}} on {{startDate}} to {{endAmount}} today. Lowest {{minAmount}}, highest {{maxAmount}}.',
  },
  change: {
    title: 'What changed',
    since: 'Since {{date}}',
    saved: {
      title: 'Saved',
      subtitle: 'Income less spending',
    },
    market: {
      title: 'Market',
      subtitle: 'Investment returns',
    },
    currency: {
      title: 'Currency',
      subtitle: 'Exchange rate moves',
    },
    other: {
      title: 'Everything else',
      subtitle: 'Accounts added or deleted, corrections',
    },
  },
  kinds: {
    title: 'By kind',
    assetShare: '{{percent}} of assets',
    liabilityShare: '{{percent}} of liabilities',
    rateUnavailable: '{{accounts}}: rate unavailable',
  },
  rates: {
    stale: 'Using exchange rates from {{date}}',
    missing: 'Rate unavailable. The total leaves out {{accounts}}.',
    refreshFailed: "Couldn't get exchange rates. Check your connection.",
  },
  checkIn: {
    title: 'Monthly check-in',
    subtitle: 'Update every balance in one pass',
  },
  insights: {
    title: 'Insights',
    badge: 'Coming soon',
    message: 'Spending charts, budgets and savings-rate insights',
  },
} as const;
