import type { Messages } from '../../messages';

export const netWorth: Messages['netWorth'] = {
  overline: '{{currency}}建て',
  total: '純資産',
  incompleteTotal: '純資産（一部未集計）',
  assets: '資産',
  liabilities: '負債',
  hideAmounts: '金額を隠す',
  showAmounts: '金額を表示',
  empty: {
    title: '口座を追加すると純資産が表示されます。',
    message: '資産から負債を引いた額が、記録のたびに更新されます。',
  },
  ranges: {
    threeMonths: '3か月',
    oneYear: '1年',
    fiveYears: '5年',
    all: '全期間',
  },
  chart: {
    range: '期間',
    change: '{{date}}から {{amount}}',
    startsToday: '推移は今日から記録されます',
    description:
      'グラフ：{{startDate}}の{{startAmount}}から今日の{{endAmount}}まで。最低{{minAmount}}、最高{{maxAmount}}。',
  },
  change: {
    title: '増減の内訳',
    since: '{{date}}から',
    saved: {
      title: '貯蓄',
      subtitle: '収入から支出を引いた額',
    },
    market: {
      title: '運用損益',
      subtitle: '値動きと配当・利息',
    },
    currency: {
      title: '為替',
      subtitle: '為替レートの変動',
    },
    other: {
      title: 'その他',
      subtitle: '口座の追加・削除、残高の修正',
    },
  },
  kinds: {
    title: '種類別',
    assetShare: '資産の{{percent}}',
    liabilityShare: '負債の{{percent}}',
    rateUnavailable: '{{accounts}}：レートなし',
  },
  rates: {
    stale: '{{date}}の為替レートを使用中',
    missing: 'レートがないため、合計に{{accounts}}は含まれていません。',
    refreshFailed: '為替レートを取得できませんでした。接続を確認してください。',
  },
  checkIn: {
    title: '月次チェック',
    subtitle: 'すべての残高をまとめて更新',
  },
  insights: {
    title: 'インサイト',
    badge: '近日公開',
    message: '支出グラフ、予算、貯蓄率の分析',
  },
};
