import type { Messages } from '../../messages';

export const categories: Messages['categories'] = {
  title: '分类',
  add: '添加分类',
  archived: '已归档',
  newTitle: '新分类',
  editTitle: '编辑分类',
  name: '名称',
  icon: '图标',
  iconOption: '图标 {{number}}，共 {{total}} 个',
  changeIcon: '更换图标',
  keywords: '关键词',
  keywordsHint: '说出或输入这些词时，助手会选择此分类。',
  keywordPlaceholder: '词语或店名',
  addKeyword: '添加关键词',
  removeKeyword: '移除{{keyword}}',
  archive: '归档',
  archiveHint: '新记录不再显示，已有记录保持不变。',
  unarchive: '取消归档',
  delete: '删除分类',
  deleted: '分类已删除',
  usedByEntries: {
    other: '有 {{count}} 条记录使用此分类，无法删除。',
  },
  usedByRules: '有定期记录使用此分类，无法删除。',
  fallbackHint: '无法归类的记录会放在这里，因此该分类始终保留。',
  errors: {
    nameRequired: '请输入名称。',
    nameTaken: '已有同名分类。',
    tooLong: '最多 {{max}} 个字符。',
    tooManyKeywords: '每个分类最多 {{max}} 个关键词。',
  },
};
