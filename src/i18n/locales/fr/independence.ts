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
    message:
      'Répondez à trois questions au plus pour connaître votre date. Après un mois complet de saisie, votre plan pourra utiliser vos vrais chiffres.',
    start: 'Créer mon plan',
    step: 'Question {{step}} sur {{stepCount}}',
    next: 'Suivant',
    previous: 'Question précédente',
    finish: 'Voir mon plan',
    questions: {
      spending: 'Combien dépensez-vous par mois ?',
      saving: 'Combien épargnez-vous par mois ?',
      balance: 'Combien avez-vous déjà investi ?',
    },
    hints: {
      spending: 'Un ordre de grandeur suffit. Vous pourrez le modifier.',
      saving: 'Incluez votre épargne retraite.',
      balance: 'Saisissez 0 si vous débutez.',
    },
  },
  fiNumber: 'Capital visé',
  progress: '{{percent}} du chemin',
  milestones: 'Étapes',
  perYear: 'Par an',
  overridden: 'Saisi par vous',
  useLedgerFigure: 'Utiliser {{amount}} de mon journal',
  shortHistory: {
    one: 'Basé sur {{count}} seul mois complet, ramené à l’année. L’estimation s’affine avec le temps.',
    other:
      'Basé sur seulement {{count}} mois complets, ramenés à l’année. L’estimation s’affine avec le temps.',
  },
  summary: {
    dateLead: 'À ce rythme, travailler sera un choix en',
    remaining: 'Encore {{duration}}',
    independentLead: 'D’après ces chiffres',
    independentRemark: 'Vous y êtes',
    unreachableLead: 'À ce rythme, l’objectif est',
    unreachableRemark: 'Essayez un changement ci-dessous',
  },
  projection: {
    title: 'Projection',
    inTodaysMoney: 'En monnaie d’aujourd’hui',
    goal: 'Objectif {{amount}}',
    scenario: 'À {{rate}} : {{outcome}}',
    independentNote: 'Si vous continuez d’épargner sans rien retirer.',
    description:
      'Projection de {{balance}} aujourd’hui à {{finalBalance}} en {{year}}. L’objectif est de {{goal}}.',
  },
  whatIf: {
    title: 'Et si ?',
    label: 'Dépenses mensuelles',
    same: 'Inchangées',
    less: '{{amount}} de moins',
    more: '{{amount}} de plus',
    sooner: '{{duration}} plus tôt\n{{outcome}}',
    later: '{{duration}} plus tard\n{{outcome}}',
  },
  assumptions: {
    title: 'Hypothèses',
    source: {
      one: 'Sur {{count}} mois de journal',
      other: 'Sur {{count}} mois de journal',
    },
  },
  figures: {
    spending: 'Dépenses annuelles',
    loanPayments: 'Remboursements annuels',
    saving: 'Épargne annuelle',
    balance: 'Déjà investi',
  },
  figureHints: {
    spending: 'Ce que coûte une année de votre vie, avoirs déduits et hors prêts.',
    loanPayments: 'Ce que vous versez par an pour vos prêts, intérêts compris.',
    saving: 'Revenus moins dépenses et prêts, hors revenus de placements.',
    balance:
      'L’argent qui vous fera vivre. Un montant saisi ici remplace les soldes de vos comptes.',
  },
  figureErrors: {
    notPositive: 'Les dépenses doivent dépasser zéro.',
    negative: 'Les remboursements ne peuvent pas être négatifs.',
    tooLarge: 'Ce montant est trop élevé.',
  },
  loans: {
    title: 'Soldés d’ici là',
    on: 'Exclus du capital visé',
    off: 'Comptés comme dépenses',
  },
  oneOffs: {
    title: 'Exclure l’exceptionnel',
    hint: 'Activez ce qui ne se reproduira pas pour l’exclure de vos chiffres annuels.',
    empty: 'Rien ne ressort sur ces mois.',
    expense: 'Plus grosses dépenses',
    income: 'Plus gros revenus',
    transfer: 'Plus gros remboursements',
  },
  accounts: {
    title: 'Comptes inclus',
    hint: 'Leurs soldes forment votre capital investi. Une dette incluse le réduit.',
  },
  realReturn: {
    title: 'Rendement après inflation',
    hint: 'La croissance de vos placements au-delà de l’inflation. Beaucoup retiennent 5 % ; moins est plus prudent.',
  },
  withdrawal: {
    title: 'Taux de retrait',
    hint: 'La part de vos placements qui vous fait vivre la première année. 4 % équivaut à 25 ans de dépenses ; moins est plus sûr.',
  },
  coast: {
    title: 'Coast FI',
    addAge: 'Ajoutez votre âge',
    neededToday: '{{amount}} suffiraient aujourd’hui',
    hint: 'Le moment où vous pourriez cesser d’épargner : la croissance seule atteindrait l’objectif à la retraite.',
    birthYear: 'Année de naissance',
    yearAndAge: '{{year}} ({{age}} ans)',
    retirementAge: 'Âge de la retraite',
    removeAge: 'Retirer mon âge',
  },
  replay: {
    title: 'Cela aurait-il suffi ?',
    withdrawing: 'Retrait de {{rate}}',
    result: 'Sur {{successCount}} des {{periodCount}} périodes',
    worstFailed: {
      one: 'La pire année de départ fut {{year}} : l’argent a duré {{count}} an.',
      other: 'La pire année de départ fut {{year}} : l’argent a duré {{count}} ans.',
    },
    worstLasted:
      'La pire année de départ fut {{year}}, et il restait encore {{percent}} du capital.',
    legend:
      'Une barre par année de départ : en haut l’argent restant, en bas les années manquantes. Données américaines de Robert Shiller.',
    settings: '{{percent}} d’actions, {{years}}',
    hint: 'Rejoue vos retraits pour chaque année de départ depuis 1871. Le reste est en obligations.',
    stockShare: 'Part en actions',
    length: 'Doit durer',
  },
  method: {
    title: 'La méthode',
    estimate: 'C’est une estimation, ni une promesse ni un conseil financier.',
    target: {
      title: 'Votre capital visé',
      text: 'Les dépenses annuelles divisées par le taux de retrait. À 4 %, cela fait 25 ans de dépenses. Les remboursements de prêts comptent comme dépenses, sauf si vous indiquez qu’ils seront soldés.',
    },
    figures: {
      title: 'Vos chiffres annuels',
      text: 'Ils viennent des 12 derniers mois complets, hors exceptionnel. Les avoirs réduisent les dépenses. Les revenus de placements ne sont pas de l’épargne, car le rendement les inclut déjà. Un montant saisi reste en place jusqu’à ce que vous reveniez à celui du journal.',
    },
    date: {
      title: 'La date',
      text: 'Vos placements croissent au rendement choisi, et votre épargne s’ajoute en fin d’année. Tout est en monnaie d’aujourd’hui. La bande montre 2 points de rendement en moins et en plus.',
    },
    replay: {
      title: 'Le test historique',
      text: 'Le même montant, corrigé de l’inflation, est retiré en début d’année, avec un rééquilibrage annuel. Les rendements sont ceux des actions et des obligations à 10 ans américaines de 1871 à 2025, tirés des données de Robert Shiller.',
    },
    limits: {
      title: 'Ce qui n’est pas compté',
      text: 'Les impôts sur les retraits, les frais, les pensions et les changements de vie. Les marchés ne montent pas régulièrement, et d’autres pays ou décennies peuvent faire moins bien que les États-Unis.',
    },
  },
};
