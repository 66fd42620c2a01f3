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
  },
};
