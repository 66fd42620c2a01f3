import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: '経済的自立',
  overline: 'あなたのプラン',
  reached: '達成済み',
  outOfReach: '届きません',
  yearCount: {
    other: '{{count}}年',
  },
  monthCount: {
    other: '{{count}}か月',
  },
  duration: '{{years}}{{months}}',
  outcome: {
    date: '{{date}}に経済的自立',
    independent: '働くかどうかは自由です',
    unreachable: 'このペースでは届きません',
  },
  card: {
    invitation: '1分以内でプランを作成',
    progress: '{{target}}のうち{{balance}}を運用中',
    incomplete: '不完全：為替レートがありません',
  },
  setup: {
    title: 'いつ働かなくてよくなる？',
    message: '最大3つの質問に答えると時期がわかります。1か月分を記録すると、実際の数字も使えます。',
    start: 'プランを作る',
    step: '質問 {{step}}/{{stepCount}}',
    next: '次へ',
    previous: '前の質問',
    finish: 'プランを見る',
    questions: {
      spending: '毎月いくら使いますか？',
      saving: '毎月いくら貯めますか？',
      balance: '今いくら運用していますか？',
    },
    hints: {
      spending: 'おおよそで大丈夫です。あとで変更できます。',
      saving: '年金口座への積立も含めてください。',
      balance: 'これから始める場合は0を入力してください。',
    },
  },
  fiNumber: '目標資産額',
  progress: '達成率{{percent}}',
  milestones: 'マイルストーン',
  perYear: '年率',
  overridden: '手動で設定',
  useLedgerFigure: '記録の{{amount}}を使う',
  shortHistory: {
    other: '{{count}}か月分の記録だけを年換算しています。記録を続けるほど正確になります。',
  },
  summary: {
    dateLead: 'このペースで経済的に自立できるのは',
    remaining: 'あと{{duration}}',
    independentLead: 'この数字なら',
    independentRemark: 'おめでとうございます',
    unreachableLead: 'このペースでは目標に',
    unreachableRemark: '下で条件を変えてみましょう',
  },
  projection: {
    title: '見通し',
    inTodaysMoney: '現在の価値で',
    goal: '目標 {{amount}}',
    scenario: '利回り{{rate}}：{{outcome}}',
    independentNote: '取り崩さずに貯蓄を続けた場合。',
    description:
      '現在の{{balance}}から{{year}}年には{{finalBalance}}になる見通しです。目標は{{goal}}です。',
  },
  whatIf: {
    title: 'もしも',
    label: '毎月の支出',
    same: '今のまま',
    less: '{{amount}}減らす',
    more: '{{amount}}増やす',
    sooner: '{{duration}}早まります\n{{outcome}}',
    later: '{{duration}}遅れます\n{{outcome}}',
  },
  assumptions: {
    title: '前提',
    source: {
      other: '{{count}}か月の記録から',
    },
  },
  figures: {
    spending: '年間支出',
    loanPayments: '年間ローン返済',
    saving: '年間貯蓄',
    balance: '現在の運用額',
  },
  figureHints: {
    spending: '1年間の生活費です。返金を差し引き、ローン返済は含みません。',
    loanPayments: '利息を含む1年間のローン返済額です。',
    saving: '収入から支出とローン返済を引いた額です。投資収益は含みません。',
    balance: '将来の生活を支える資金です。ここで設定すると口座残高の代わりに使われます。',
  },
  figureErrors: {
    notPositive: '支出は0より大きい額にしてください。',
    negative: '返済額はマイナスにできません。',
    tooLarge: '金額が大きすぎます。',
  },
  loans: {
    title: 'それまでに完済',
    on: '目標資産額に含めません',
    off: '返済を支出に含めます',
  },
  oneOffs: {
    title: '一時的な収支を除く',
    hint: '今後は発生しないものをオンにすると、年間の数字から除かれます。',
    empty: 'この期間に目立つ収支はありません。',
    expense: '大きな支出',
    income: '大きな収入',
    transfer: '大きなローン返済',
  },
  accounts: {
    title: '対象の口座',
    hint: '残高の合計が運用額になります。負債を含めるとその分が引かれます。',
  },
  realReturn: {
    title: 'インフレ調整後の利回り',
    hint: 'インフレを上回る運用の伸びです。5%がよく使われ、低いほど慎重な想定になります。',
  },
  withdrawal: {
    title: '取り崩し率',
    hint: '最初の年に生活費として使う資産の割合です。4%なら支出25年分が必要で、低いほど安全です。',
  },
  coast: {
    title: 'コーストFI',
    addAge: '年齢を入力すると表示されます',
    neededToday: '今なら{{amount}}で到達',
    hint: '貯蓄をやめても、運用の成長だけで引退までに目標に届く地点です。',
    birthYear: '生まれた年',
    yearAndAge: '{{year}}（{{age}}歳）',
    retirementAge: '引退する年齢',
    removeAge: '年齢を削除',
  },
  replay: {
    title: '過去なら足りた？',
    withdrawing: '取り崩し率{{rate}}',
    result: '{{periodCount}}期間中{{successCount}}期間で足りました',
    worstFailed: {
      other: '最悪の開始年は{{year}}年で、資金は{{count}}年で尽きました。',
    },
    worstLasted: '最悪の開始年は{{year}}年で、それでも資金の{{percent}}が残りました。',
    legend:
      '棒は開始年ごとで、上は残った資金、下は足りなかった年数です。米国のデータはRobert Shillerによります。',
    settings: '株式{{percent}}・{{years}}',
    hint: '1871年以降のすべての開始年で取り崩しを再現します。株式以外は債券です。',
    stockShare: '株式の割合',
    length: '必要な期間',
  },
  method: {
    title: '計算のしくみ',
    estimate: 'これは試算であり、保証や投資助言ではありません。',
    target: {
      title: '目標資産額',
      text: '年間支出を取り崩し率で割った額です。4%なら支出25年分です。完済予定にしない限り、ローン返済も支出に含みます。',
    },
    figures: {
      title: '年間の数字',
      text: '直近12か月の記録から、一時的な収支を除いて求めます。返金は支出から引きます。投資収益は利回りに含まれるため貯蓄には数えません。手動で設定した数字は、記録の数字に戻すまで使われます。',
    },
    date: {
      title: '達成の時期',
      text: '資産は設定した利回りで増え、貯蓄は毎年末に加わります。金額はすべて現在の価値です。帯は利回りが上下2ポイント変わった場合を示します。',
    },
    replay: {
      title: '過去データでの検証',
      text: '毎年初めにインフレ調整後で同じ額を取り崩し、年1回リバランスします。1871年から2025年の米国株と10年国債のリターンで、Robert Shillerのデータから算出しています。',
    },
    limits: {
      title: '含まれないもの',
      text: '取り崩し時の税金、手数料、年金、生活の変化は含みません。市場は一定には成長せず、他の国や将来は過去の米国を下回ることもあります。',
    },
  },
};
