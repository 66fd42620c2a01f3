import type { Messages } from '../../messages';

export const recurring: Messages['recurring'] = {
  title: '定期的な記録',
  add: '定期的な記録を追加',
  emptyTitle: '入力は一度だけ',
  emptyMessage:
    '家賃、給料、サブスクは自動で記録できます。ここで追加するか、アシスタントに「毎月 家賃 80000円」と伝えてください。',
  states: {
    active: '有効',
    paused: '一時停止中',
    ended: '終了',
  },
  nextOn: '次回 {{date}}',
  accountUnavailable: '口座がアーカイブまたは削除されています',
  newTitle: '新しい定期的な記録',
  editTitle: '定期的な記録を編集',
  edit: '編集',
  editHint: '変更は今後の記録にだけ適用されます。',
  pause: '一時停止',
  pauseHint: '再開するまで記録されません。',
  resume: '再開',
  resumeHint: '停止中の分は記録されません。',
  end: '終了する',
  endHint: '最終日を選びます。',
  lastDay: '最終日',
  endsOn: '{{date}}まで',
  removeEnd: '繰り返しを続ける',
  removeEndHint: '最終日を取り消します。',
  confirmEnd: {
    title: '{{date}}で終了しますか？',
    message: 'その日より後に自動で作られた記録は、編集したものを除いて削除されます。',
  },
  delete: 'この一覧から削除',
  deleteHint: '記録済みの分は残ります。',
  deleted: '定期的な記録を削除しました',
  firstDate: '初回の日付',
  nextDate: '次回の日付',
  dueNow: {
    other: '保存すると、すぐに{{count}}件記録されます。',
  },
  errors: {
    pastDate: '次回の日付に過去の日は選べません。',
    afterEnd: '次回の日付は最終日より後にできません。',
    tooFarBack: '過去にさかのぼりすぎです。もっと後の日付を選んでください。',
  },
};
