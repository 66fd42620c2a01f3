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
    message:
      "Answer up to three quick questions to get your date. Once you've logged a full month, your plan can use your real figures.",
    start: 'Make my plan',
    step: 'Question {{step}} of {{stepCount}}',
    next: 'Next',
    previous: 'Previous question',
    finish: 'Show my plan',
    questions: {
      spending: 'What do you spend in a month?',
      saving: 'What do you save in a month?',
      balance: 'What have you invested so far?',
    },
    hints: {
      spending: 'A rough figure is fine. You can change it later.',
      saving: 'Include what goes into retirement accounts.',
      balance: "Enter 0 if you're just starting.",
    },
  },
  fiNumber: 'FI number',
  progress: '{{percent}} of the way',
  milestones: 'Milestones',
  perYear: 'Per year',
  overridden: 'Set by you',
  useLedgerFigure: 'Use {{amount}} from my log',
  shortHistory: {
    one: 'Based on only {{count}} complete month, scaled to a year. It firms up as you log.',
    other: 'Based on only {{count}} complete months, scaled to a year. It firms up as you log.',
  },
  summary: {
    dateLead: 'At this pace, work is optional in',
    remaining: '{{duration}} to go',
    independentLead: 'By these numbers',
    independentRemark: 'You made it',
    unreachableLead: 'At this pace, the goal is',
    unreachableRemark: 'Try a change below',
  },
  projection: {
    title: 'Projection',
    inTodaysMoney: "In today's money",
    goal: 'Goal {{amount}}',
    scenario: '{{rate}} return: {{outcome}}',
    independentNote: 'If you keep saving and withdraw nothing.',
    description:
      'Projection from {{balance}} today to {{finalBalance}} in {{year}}. The goal is {{goal}}.',
  },
  whatIf: {
    title: 'What if?',
    label: 'Monthly spending',
    same: 'As now',
    less: '{{amount}} less',
    more: '{{amount}} more',
    sooner: '{{duration}} sooner\n{{outcome}}',
    later: '{{duration}} later\n{{outcome}}',
  },
  assumptions: {
    title: 'Assumptions',
    source: {
      one: 'From {{count}} month of your log',
      other: 'From {{count}} months of your log',
    },
  },
  figures: {
    spending: 'Yearly spending',
    loanPayments: 'Yearly loan payments',
    saving: 'Yearly saving',
    balance: 'Invested so far',
  },
  figureHints: {
    spending: 'What a year of your life costs, after refunds and without loan payments.',
    loanPayments: 'What you pay into your loans in a year, interest included.',
    saving: 'Income less spending and loan payments, without investment income.',
    balance:
      "The money that will pay for your life. A figure set here replaces your accounts' balances.",
  },
  figureErrors: {
    notPositive: 'Spending must be above zero.',
    negative: "Loan payments can't be negative.",
    tooLarge: 'That amount is too large.',
  },
  loans: {
    title: 'Paid off by then',
    on: 'Left out of your FI number',
    off: 'Payments count as spending',
  },
  oneOffs: {
    title: 'Leave out one-offs',
    hint: "Switch on what won't happen again, and your yearly figures leave it out.",
    empty: 'Nothing stands out in these months.',
    expense: 'Largest expenses',
    income: 'Largest income',
    transfer: 'Largest loan payments',
  },
  accounts: {
    title: 'Accounts that count',
    hint: 'Their balances add up to what you have invested. A debt that you include lowers it.',
  },
  realReturn: {
    title: 'Return after inflation',
    hint: 'How fast your investments grow beyond inflation. Many plans assume 5%; a lower figure is more cautious.',
  },
  withdrawal: {
    title: 'Withdrawal rate',
    hint: 'The share of your investments that you live on in the first year. 4% means saving 25 years of spending; a lower rate is safer.',
  },
  coast: {
    title: 'Coast FI',
    addAge: 'Add your age to see it',
    neededToday: '{{amount}} would do today',
    hint: 'The point where you could stop saving, and growth alone would reach your FI number by retirement.',
    birthYear: 'Year of birth',
    yearAndAge: '{{year}} (age {{age}})',
    retirementAge: 'Retirement age',
    removeAge: 'Remove my age',
  },
  replay: {
    title: 'Would it have lasted?',
    withdrawing: 'Withdrawing {{rate}}',
    result: 'In {{successCount}} of {{periodCount}} periods',
    worstFailed: {
      one: 'The worst year to start was {{year}}: the money ran out after {{count}} year.',
      other: 'The worst year to start was {{year}}: the money ran out after {{count}} years.',
    },
    worstLasted:
      'The worst year to start was {{year}}, and {{percent}} of the money was still left.',
    legend:
      'One bar for each starting year: up for money left, down for years short. US returns from Robert Shiller.',
    settings: '{{percent}} stocks, {{years}}',
    hint: "Replays your withdrawals from every starting year since 1871. What isn't in stocks is in bonds.",
    stockShare: 'Share in stocks',
    length: 'Must last',
  },
  method: {
    title: 'How it works',
    estimate: 'This is an estimate, not a promise or financial advice.',
    target: {
      title: 'Your FI number',
      text: 'Yearly spending divided by the withdrawal rate. At 4%, that is 25 years of spending. Loan payments count as spending unless you say the loans will be paid off.',
    },
    figures: {
      title: 'Your yearly figures',
      text: "They come from the last 12 complete months of your log, without one-offs. Refunds lower spending. Investment income isn't saving, because the return already counts it. A figure you set stays until you switch back to your log.",
    },
    date: {
      title: 'The date',
      text: "Your investments grow at the return you set, and your saving is added at the end of each year. Everything is in today's money. The band shows a return 2 points lower and 2 points higher.",
    },
    replay: {
      title: 'The historical replay',
      text: "The same amount, adjusted for inflation, is withdrawn at the start of each year, and the mix is rebalanced yearly. Returns are US stocks and 10-year Treasuries from 1871 to 2025, derived from Robert Shiller's data.",
    },
    limits: {
      title: 'What it leaves out',
      text: "Taxes on withdrawals, fees, pensions and changes in your life. Markets don't grow evenly, and other countries and future decades may do worse than the US did.",
    },
  },
} as const;
