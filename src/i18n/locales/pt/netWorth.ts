import type { Messages } from '../../messages';

export const netWorth: Messages['netWorth'] = {
  overline: 'Em {{currency}}',
  total: 'Patrimônio líquido',
  incompleteTotal: 'Patrimônio líquido (incompleto)',
  assets: 'Ativos',
  liabilities: 'Dívidas',
  hideAmounts: 'Ocultar valores',
  showAmounts: 'Mostrar valores',
  empty: {
    title: 'Adicione uma conta para ver seu patrimônio líquido.',
    message: 'O que você tem menos o que deve, atualizado a cada lançamento.',
  },
  ranges: {
    threeMonths: '3M',
    oneYear: '1A',
    fiveYears: '5A',
    all: 'Tudo',
  },
  chart: {
    range: 'Período',
    change: '{{amount}} desde {{date}}',
    startsToday: 'Seu histórico começa hoje',
    description:
      'Gráfico: de {{startAmount}} em {{startDate}} a {{endAmount}} hoje. Mínimo {{minAmount}}, máximo {{maxAmount}}.',
  },
  change: {
    title: 'O que mudou',
    since: 'Desde {{date}}',
    saved: {
      title: 'Poupado',
      subtitle: 'Receitas menos despesas',
    },
    market: {
      title: 'Mercado',
      subtitle: 'Retorno dos investimentos',
    },
    currency: {
      title: 'Câmbio',
      subtitle: 'Variação cambial',
    },
    other: {
      title: 'Outros',
      subtitle: 'Contas adicionadas ou excluídas, correções',
    },
  },
  kinds: {
    title: 'Por tipo',
    assetShare: '{{percent}} dos ativos',
    liabilityShare: '{{percent}} das dívidas',
    rateUnavailable: '{{accounts}}: câmbio indisponível',
  },
  rates: {
    stale: 'Usando o câmbio de {{date}}',
    missing: 'Câmbio indisponível. O total não inclui {{accounts}}.',
    refreshFailed: 'Não foi possível obter o câmbio. Verifique sua conexão.',
  },
  checkIn: {
    title: 'Revisão mensal',
    subtitle: 'Atualize todos os saldos de uma vez',
  },
  insights: {
    title: 'Análises',
    badge: 'Em breve',
    message: 'Gráficos de gastos, orçamentos e análise da taxa de poupança',
  },
};
