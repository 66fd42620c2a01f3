import type { Messages } from '../../messages';

export const netWorth: Messages['netWorth'] = {
  overline: 'En {{currency}}',
  total: 'Patrimoine net',
  incompleteTotal: 'Patrimoine net (incomplet)',
  assets: 'Actifs',
  liabilities: 'Dettes',
  hideAmounts: 'Masquer les montants',
  showAmounts: 'Afficher les montants',
  empty: {
    title: 'Ajoutez un compte pour voir votre patrimoine net.',
    message: 'Ce que vous possédez, moins ce que vous devez, à jour à chaque opération.',
  },
  ranges: {
    threeMonths: '3M',
    oneYear: '1A',
    fiveYears: '5A',
    all: 'Tout',
  },
  chart: {
    range: 'Période',
    change: '{{amount}} depuis le {{date}}',
    startsToday: 'Votre historique commence aujourd’hui',
    description:
      'Graphique : de {{startAmount}} le {{startDate}} à {{endAmount}} aujourd’hui. Minimum {{minAmount}}, maximum {{maxAmount}}.',
  },
  change: {
    title: 'Ce qui a changé',
    since: 'Depuis le {{date}}',
    saved: {
      title: 'Épargne',
      subtitle: 'Revenus moins dépenses',
    },
    market: {
      title: 'Marchés',
      subtitle: 'Rendement des placements',
    },
    currency: {
      title: 'Devises',
      subtitle: 'Variations de change',
    },
    other: {
      title: 'Autres',
      subtitle: 'Comptes ajoutés ou supprimés, corrections',
    },
  },
  kinds: {
    title: 'Par type',
    assetShare: '{{percent}} des actifs',
    liabilityShare: '{{percent}} des dettes',
    rateUnavailable: '{{accounts}} : taux indisponible',
  },
  rates: {
    stale: 'Taux de change du {{date}}',
    missing: 'Taux indisponible. Le total n’inclut pas {{accounts}}.',
    refreshFailed: 'Impossible d’obtenir les taux de change. Vérifiez votre connexion.',
  },
  checkIn: {
    title: 'Point mensuel',
    subtitle: 'Mettez tous vos soldes à jour d’un coup',
  },
  insights: {
    title: 'Analyses',
    badge: 'Bientôt',
    message: 'Graphiques de dépenses, budgets et analyse du taux d’épargne',
  },
};
