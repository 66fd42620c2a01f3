import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: '财务自由',
  overline: '你的计划',
  reached: '已达成',
  outOfReach: '无法达成',
  yearCount: {
    other: '{{count}}年',
  },
  monthCount: {
    other: '{{count}}个月',
  },
  duration: '{{years}}{{months}}',
  outcome: {
    date: '{{date}}实现财务自由',
    independent: '工作已是一种选择',
    unreachable: '按当前进度无法达成',
  },
  card: {
    invitation: '一分钟内生成你的计划',
    progress: '已投资 {{balance}}，目标 {{target}}',
    incomplete: '不完整：缺少汇率',
  },
  setup: {
    title: '何时可以不必工作？',
    message: '最多回答三个小问题即可得出日期。记满一个月后，计划就能使用你的真实数据。',
    start: '制定我的计划',
    step: '第{{step}}题，共{{stepCount}}题',
    next: '下一步',
    previous: '上一题',
    finish: '查看我的计划',
    questions: {
      spending: '你每月花多少？',
      saving: '你每月存多少？',
      balance: '你目前投资了多少？',
    },
    hints: {
      spending: '大概即可，以后可以修改。',
      saving: '包括存入养老账户的钱。',
      balance: '刚起步可填 0。',
    },
  },
  fiNumber: '财务自由目标',
  progress: '进度 {{percent}}',
  milestones: '里程碑',
  perYear: '每年',
  overridden: '由你设定',
  useLedgerFigure: '使用记录中的 {{amount}}',
  shortHistory: {
    other: '仅根据{{count}}个完整月份折算为全年，记得越久越准确。',
  },
  summary: {
    dateLead: '按当前进度，可以不必工作的时间',
    remaining: '还需{{duration}}',
    independentLead: '按这些数字',
    independentRemark: '你做到了',
    unreachableLead: '按当前进度，目标',
    unreachableRemark: '在下方试试调整',
  },
  projection: {
    title: '预测',
    inTodaysMoney: '按今日购买力',
    goal: '目标 {{amount}}',
    scenario: '收益率 {{rate}}：{{outcome}}',
    independentNote: '假设继续储蓄且不提取。',
    description: '预计从今天的 {{balance}} 变为{{year}}年的 {{finalBalance}}。目标为 {{goal}}。',
  },
  whatIf: {
    title: '如果……',
    label: '每月支出',
    same: '保持不变',
    less: '少花 {{amount}}',
    more: '多花 {{amount}}',
    sooner: '提前{{duration}}\n{{outcome}}',
    later: '推迟{{duration}}\n{{outcome}}',
  },
  assumptions: {
    title: '假设',
    source: {
      other: '来自{{count}}个月的记录',
    },
  },
  figures: {
    spending: '年支出',
    loanPayments: '年还贷额',
    saving: '年储蓄',
    balance: '已投资',
  },
  figureHints: {
    spending: '一年的生活开销，已扣除退款，不含还贷。',
    loanPayments: '一年内偿还贷款的金额，含利息。',
    saving: '收入减去支出和还贷，不含投资收益。',
    balance: '将来用于生活的资金。在此填写会取代账户余额。',
  },
  figureErrors: {
    notPositive: '支出必须大于零。',
    negative: '还贷额不能为负数。',
    tooLarge: '金额过大。',
  },
  loans: {
    title: '届时已还清',
    on: '不计入目标',
    off: '还贷计为支出',
  },
  oneOffs: {
    title: '排除一次性收支',
    hint: '打开不会再发生的项目，年度数字将不再计入。',
    empty: '这几个月没有特别的收支。',
    expense: '最大的支出',
    income: '最大的收入',
    transfer: '最大的还贷',
  },
  accounts: {
    title: '计入的账户',
    hint: '这些账户的余额之和即为已投资金额，计入的负债会被扣除。',
  },
  realReturn: {
    title: '扣除通胀后的收益率',
    hint: '投资跑赢通胀的幅度。常用 5%，越低越保守。',
  },
  withdrawal: {
    title: '提取率',
    hint: '第一年从投资中提取用于生活的比例。4% 即需攒够 25 年的支出，越低越安全。',
  },
  coast: {
    title: 'Coast FI',
    addAge: '填写年龄即可查看',
    neededToday: '今天需要 {{amount}}',
    hint: '到达这一点后即使不再储蓄，仅靠增值也能在退休时达到目标。',
    birthYear: '出生年份',
    yearAndAge: '{{year}}（{{age}}岁）',
    retirementAge: '退休年龄',
    removeAge: '移除年龄',
  },
  replay: {
    title: '历史上够用吗？',
    withdrawing: '提取率 {{rate}}',
    result: '{{periodCount}}个时段中有{{successCount}}个够用',
    worstFailed: {
      other: '最差的起始年份是{{year}}年：资金在{{count}}年后耗尽。',
    },
    worstLasted: '最差的起始年份是{{year}}年，资金仍剩 {{percent}}。',
    legend:
      '每根柱代表一个起始年份：向上为剩余资金，向下为缺口年数。美国收益数据来自 Robert Shiller。',
    settings: '股票 {{percent}}，{{years}}',
    hint: '从 1871 年起的每个年份开始回测你的提取计划。股票以外的部分为债券。',
    stockShare: '股票占比',
    length: '需维持',
  },
  method: {
    title: '计算方法',
    estimate: '这只是估算，不是承诺，也不构成理财建议。',
    target: {
      title: '你的目标金额',
      text: '年支出除以提取率。按 4% 计算，即 25 年的支出。除非你注明贷款届时已还清，否则还贷计为支出。',
    },
    figures: {
      title: '年度数字',
      text: '来自最近 12 个完整月份的记录，不含一次性收支。退款会抵减支出。投资收益不算储蓄，因为收益率已包含它。你设定的数字会一直沿用，直到改回记录中的数字。',
    },
    date: {
      title: '日期',
      text: '投资按你设定的收益率增长，储蓄在每年年末计入。所有金额均按今日购买力计算。色带表示收益率上下浮动 2 个百分点。',
    },
    replay: {
      title: '历史回测',
      text: '每年年初提取经通胀调整的相同金额，并每年再平衡。收益取自 1871 至 2025 年的美国股票和十年期国债，由 Robert Shiller 的数据推算。',
    },
    limits: {
      title: '未考虑的因素',
      text: '提取时的税费、手续费、养老金以及生活变化。市场不会匀速增长，其他国家或未来的表现可能不如美国的过去。',
    },
  },
};
