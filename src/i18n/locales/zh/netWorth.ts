import type { Messages } from '../../messages';

export const netWorth: Messages['netWorth'] = {
  overline: '以{{currency}}计',
  total: '净资产',
  incompleteTotal: '净资产（不完整）',
  assets: '资产',
  liabilities: '负债',
  hideAmounts: '隐藏金额',
  showAmounts: '显示金额',
  empty: {
    title: '添加账户即可查看净资产。',
    message: '资产减去负债，每记一笔都会更新。',
  },
  ranges: {
    threeMonths: '3个月',
    oneYear: '1年',
    fiveYears: '5年',
    all: '全部',
  },
  chart: {
    range: '时间范围',
    change: '自{{date}}起 {{amount}}',
    startsToday: '历史记录从今天开始',
    description:
      '图表：从{{startDate}}的{{startAmount}}到今天的{{endAmount}}。最低{{minAmount}}，最高{{maxAmount}}。',
  },
  change: {
    title: '变动来源',
    since: '自{{date}}起',
    saved: {
      title: '储蓄',
      subtitle: '收入减去支出',
    },
    market: {
      title: '投资收益',
      subtitle: '市值变动与投资收入',
    },
    currency: {
      title: '汇率',
      subtitle: '汇率变动',
    },
    other: {
      title: '其他',
      subtitle: '账户增删、余额校正',
    },
  },
  kinds: {
    title: '按类型',
    assetShare: '占资产的{{percent}}',
    liabilityShare: '占负债的{{percent}}',
    rateUnavailable: '{{accounts}}：暂无汇率',
  },
  rates: {
    stale: '正在使用{{date}}的汇率',
    missing: '暂无汇率，总额未包含：{{accounts}}。',
    refreshFailed: '无法获取汇率，请检查网络连接。',
  },
  checkIn: {
    title: '每月盘点',
    subtitle: '一次更新所有余额',
  },
  insights: {
    title: '洞察',
    badge: '即将推出',
    message: '支出图表、预算和储蓄率分析',
  },
};
