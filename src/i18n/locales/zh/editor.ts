import type { Messages } from '../../messages';

export const editor: Messages['editor'] = {
  newTitle: '新记录',
  editTitle: '编辑记录',
  deleteEntry: '删除记录',
  entryDeleted: '记录已删除',
  choose: '请选择',
  notePlaceholder: '选填',
  amountReceived: '到账金额',
  originalAmount: '原币金额 {{amount}}',
  repeat: '重复',
  never: '不重复',
  oneOff: '一次性',
  oneOffHint: '不计入财务自由计划',
  noAccountTitle: '请先添加账户',
  noAccountMessage: '每条记录都属于一个账户，例如现金。',
  errors: {
    accountRequired: '请选择账户。',
    sameAccount: '请选择两个不同的账户。',
    toAmountRequired: '请输入到账金额。',
    tooLong: {
      other: '最多 {{count}} 个字符。',
    },
  },
};
