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
  },
};
