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
    message:
      'Responda até três perguntas rápidas para ver sua data. Depois de um mês completo de registros, seu plano poderá usar seus números reais.',
    start: 'Criar meu plano',
    step: 'Pergunta {{step}} de {{stepCount}}',
    next: 'Próxima',
    previous: 'Pergunta anterior',
    finish: 'Ver meu plano',
    questions: {
      spending: 'Quanto você gasta por mês?',
      saving: 'Quanto você poupa por mês?',
      balance: 'Quanto você já investiu?',
    },
    hints: {
      spending: 'Um valor aproximado basta. Dá para mudar depois.',
      saving: 'Inclua o que vai para a previdência.',
      balance: 'Digite 0 se estiver começando.',
    },
  },
  fiNumber: 'Patrimônio-alvo',
  progress: '{{percent}} do caminho',
  milestones: 'Marcos',
  perYear: 'Por ano',
  overridden: 'Definido por você',
  useLedgerFigure: 'Usar {{amount}} do meu registro',
  shortHistory: {
    one: 'Baseado em apenas {{count}} mês completo, projetado para um ano. Melhora conforme você registra.',
    other:
      'Baseado em apenas {{count}} meses completos, projetados para um ano. Melhora conforme você registra.',
  },
  summary: {
    dateLead: 'Neste ritmo, trabalhar será opcional em',
    remaining: 'Faltam {{duration}}',
    independentLead: 'Por estes números',
    independentRemark: 'Você chegou lá',
    unreachableLead: 'Neste ritmo, a meta está',
    unreachableRemark: 'Teste uma mudança abaixo',
  },
  projection: {
    title: 'Projeção',
    inTodaysMoney: 'Em valores de hoje',
    goal: 'Meta {{amount}}',
    scenario: 'Com {{rate}}: {{outcome}}',
    independentNote: 'Se você continuar poupando e não sacar nada.',
    description: 'Projeção de {{balance}} hoje a {{finalBalance}} em {{year}}. A meta é {{goal}}.',
  },
  whatIf: {
    title: 'E se?',
    label: 'Gasto mensal',
    same: 'Como hoje',
    less: '{{amount}} a menos',
    more: '{{amount}} a mais',
    sooner: '{{duration}} antes\n{{outcome}}',
    later: '{{duration}} depois\n{{outcome}}',
  },
  assumptions: {
    title: 'Premissas',
    source: {
      one: 'De {{count}} mês de registro',
      other: 'De {{count}} meses de registro',
    },
  },
  figures: {
    spending: 'Gasto anual',
    loanPayments: 'Parcelas anuais de empréstimos',
    saving: 'Poupança anual',
    balance: 'Investido até hoje',
  },
  figureHints: {
    spending: 'Quanto custa um ano da sua vida, após reembolsos e sem parcelas de empréstimos.',
    loanPayments: 'O que você paga por ano em empréstimos, com juros.',
    saving: 'Renda menos gastos e parcelas, sem rendimentos de investimentos.',
    balance:
      'O dinheiro que vai sustentar você. Um valor definido aqui substitui os saldos das contas.',
  },
  figureErrors: {
    notPositive: 'O gasto deve ser maior que zero.',
    negative: 'As parcelas não podem ser negativas.',
    tooLarge: 'Esse valor é alto demais.',
  },
  loans: {
    title: 'Quitados até lá',
    on: 'Fora do patrimônio-alvo',
    off: 'As parcelas contam como gasto',
  },
  oneOffs: {
    title: 'Excluir itens pontuais',
    hint: 'Ative o que não vai se repetir para tirar dos seus números anuais.',
    empty: 'Nada se destaca nestes meses.',
    expense: 'Maiores gastos',
    income: 'Maiores receitas',
    transfer: 'Maiores pagamentos de empréstimos',
  },
  accounts: {
    title: 'Contas incluídas',
    hint: 'Os saldos somam o que você tem investido. Uma dívida incluída é descontada.',
  },
  realReturn: {
    title: 'Retorno após a inflação',
    hint: 'Quanto seus investimentos crescem acima da inflação. Muitos planos usam 5%; menos é mais prudente.',
  },
  withdrawal: {
    title: 'Taxa de retirada',
    hint: 'A parte dos investimentos que você usa no primeiro ano. 4% equivale a 25 anos de gastos; menos é mais seguro.',
  },
  coast: {
    title: 'Coast FI',
    addAge: 'Informe sua idade para ver',
    neededToday: 'Hoje bastariam {{amount}}',
    hint: 'O ponto em que você poderia parar de poupar e só o crescimento atingiria a meta até a aposentadoria.',
    birthYear: 'Ano de nascimento',
    yearAndAge: '{{year}} ({{age}} anos)',
    retirementAge: 'Idade de aposentadoria',
    removeAge: 'Remover minha idade',
  },
  replay: {
    title: 'Teria durado?',
    withdrawing: 'Retirando {{rate}}',
    result: 'Em {{successCount}} de {{periodCount}} períodos',
    worstFailed: {
      one: 'O pior ano para começar foi {{year}}: o dinheiro durou {{count}} ano.',
      other: 'O pior ano para começar foi {{year}}: o dinheiro durou {{count}} anos.',
    },
    worstLasted: 'O pior ano para começar foi {{year}}, e ainda sobrou {{percent}} do dinheiro.',
    legend:
      'Uma barra por ano de início: para cima, o que sobrou; para baixo, os anos que faltaram. Dados dos EUA de Robert Shiller.',
    settings: '{{percent}} em ações, {{years}}',
    hint: 'Simula suas retiradas a partir de cada ano desde 1871. O que não está em ações está em títulos.',
    stockShare: 'Parcela em ações',
    length: 'Precisa durar',
  },
  method: {
    title: 'Como funciona',
    estimate: 'Isto é uma estimativa, não uma promessa nem recomendação financeira.',
    target: {
      title: 'Seu patrimônio-alvo',
      text: 'O gasto anual dividido pela taxa de retirada. A 4%, são 25 anos de gastos. As parcelas de empréstimos contam como gasto, a menos que você diga que estarão quitados.',
    },
    figures: {
      title: 'Seus números anuais',
      text: 'Vêm dos últimos 12 meses completos, sem itens pontuais. Reembolsos reduzem o gasto. Rendimentos de investimentos não são poupança, pois o retorno já os inclui. Um valor seu vale até você voltar ao do registro.',
    },
    date: {
      title: 'A data',
      text: 'Seus investimentos crescem com o retorno definido, e a poupança entra no fim de cada ano. Tudo está em valores de hoje. A faixa mostra 2 pontos a menos e a mais de retorno.',
    },
    replay: {
      title: 'O teste histórico',
      text: 'O mesmo valor, corrigido pela inflação, é retirado no início de cada ano, com rebalanceamento anual. Os retornos são de ações e títulos de 10 anos dos EUA de 1871 a 2025, derivados dos dados de Robert Shiller.',
    },
    limits: {
      title: 'O que fica de fora',
      text: 'Impostos sobre retiradas, taxas, aposentadorias e mudanças na sua vida. Os mercados não crescem de forma regular, e outros países ou décadas podem render menos que os EUA.',
    },
  },
};
