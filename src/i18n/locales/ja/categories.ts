import type { Messages } from '../../messages';

export const categories: Messages['categories'] = {
  title: 'カテゴリ',
  add: 'カテゴリを追加',
  archived: 'アーカイブ済み',
  newTitle: '新しいカテゴリ',
  editTitle: 'カテゴリを編集',
  name: '名前',
  icon: 'アイコン',
  iconOption: 'アイコン {{number}}/{{total}}',
  changeIcon: 'アイコンを変更',
  keywords: 'キーワード',
  keywordsHint: 'これらの言葉を話すか入力すると、アシスタントがこのカテゴリを選びます。',
  keywordPlaceholder: '言葉やお店の名前',
  addKeyword: 'キーワードを追加',
  removeKeyword: '{{keyword}}を削除',
  archive: 'アーカイブ',
  archiveHint: '新しい記録では選べなくなります。過去の記録はそのままです。',
  unarchive: 'アーカイブを解除',
  delete: 'カテゴリを削除',
  deleted: 'カテゴリを削除しました',
  usedByEntries: {
    other: '{{count}}件の記録で使われているため、削除できません。',
  },
  usedByRules: '定期的な記録で使われているため、削除できません。',
  fallbackHint: 'どれにも当てはまらない記録が入るため、このカテゴリは常に残ります。',
  errors: {
    nameRequired: '名前を入力してください。',
    nameTaken: '同じ名前のカテゴリがあります。',
    tooLong: '{{max}}文字以内で入力してください。',
    tooManyKeywords: 'キーワードは{{max}}個までです。',
  },
};
