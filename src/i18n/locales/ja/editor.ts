import type { Messages } from '../../messages';

export const editor: Messages['editor'] = {
  newTitle: '新しい記録',
  editTitle: '記録を編集',
  deleteEntry: '記録を削除',
  entryDeleted: '記録を削除しました',
  choose: '選択',
  notePlaceholder: '任意',
  amountReceived: '受取金額',
  originalAmount: '元の金額 {{amount}}',
  repeat: '繰り返し',
  never: 'なし',
  oneOff: '臨時',
  oneOffHint: '経済的自立プランに含めません',
  noAccountTitle: 'まず口座を追加しましょう',
  noAccountMessage: '記録には「現金」などの口座が必要です。',
  errors: {
    accountRequired: '口座を選んでください。',
    sameAccount: '別々の口座を選んでください。',
    toAmountRequired: '受取金額を入力してください。',
    tooLong: {
      other: '{{count}}文字以内で入力してください。',
    },
  },
};
