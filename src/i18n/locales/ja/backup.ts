import type { Messages } from '../../messages';

export const backup: Messages['backup'] = {
  title: 'バックアップと復元',
  lastBackup: '前回のバックアップ',
  never: 'まだありません',
  create: {
    title: 'すべてをバックアップ',
    text: '口座、記録、カテゴリ、プランを1つのファイルにまとめます。暗号化されないため、この端末以外の安全な場所に保管してください。',
    action: 'バックアップを作成',
  },
  restore: {
    title: '復元',
    text: 'バックアップの状態に戻したり、別の端末から移行したりできます。変更の前に内容を確認できます。',
    choose: 'バックアップを選択',
    action: 'このバックアップを復元',
    done: 'バックアップを復元しました',
  },
  contents: {
    date: 'バックアップの日付',
    title: 'ファイルの内容',
    transactions: '記録',
    valuations: '評価額の更新',
  },
  confirm: {
    title: 'データを置き換えますか？',
    message:
      'すべてが{{date}}の状態に戻り、それ以降の追加や変更は失われます。クラウド同期がオンの場合、ほかの端末にも反映されます。',
    action: 'データを置き換える',
  },
  progress: {
    exporting: 'バックアップを作成中',
    inspecting: 'ファイルを確認中',
    restoring: 'データを復元中',
  },
  errors: {
    notBackup:
      'Emberlogのバックアップではありません。何も変更していません。表計算のファイルは「CSVをインポート」を使ってください。',
    newerVersion:
      '新しいバージョンのEmberlogで作成されたバックアップです。何も変更していません。アプリを更新してからお試しください。',
    damaged:
      'バックアップが不完全か、編集されています。何も変更していません。別のコピーをお試しください。',
    tooLarge: 'バックアップの上限は{{size}} MBです。何も変更していません。',
    failed:
      '失敗しました。何も変更していません。端末の空き容量を確認して、もう一度お試しください。',
  },
  reminder: {
    title: '記録をバックアップ',
    text: 'この1か月、バックアップがありません',
    dismiss: '来月また通知',
  },
};
