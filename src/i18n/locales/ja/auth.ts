import type { Messages } from '../../messages';

export const auth: Messages['auth'] = {
  signIn: 'ログイン',
  signInAgain: 'もう一度ログイン',
  exportFirst: '先にCSVを書き出す',
  unsyncedLoss: {
    other: 'クラウドに未保存の変更{{count}}件が完全に失われます。',
  },
  unverifiedLoss:
    'セッションが終了したため、クラウドのコピーを確認できません。この端末のデータが唯一のコピーかもしれません。',
  email: {
    message:
      '自分専用のクラウドに保存して、どの端末でも使えます。パスワードは不要で、メールでコードをお送りします。',
    label: 'メールアドレス',
    placeholder: 'you@example.com',
    send: 'コードを送信',
  },
  code: {
    title: 'メールを確認してください',
    message: '{{email}} に6桁のコードを送信しました。有効期限は10分です。',
    label: '6桁のコード',
    verify: '確認',
    resend: 'コードを再送信',
    resendIn: '再送信まで {{time}}',
  },
  errors: {
    invalidEmail: 'you@example.com の形式で入力してください。',
    wrongCode: 'コードが違います。最新のメールを確認して、もう一度お試しください。',
    expiredCode: 'このコードは無効になりました。再送信してください。',
    rateLimited: {
      other: '試行回数が多すぎます。{{count}}分後にお試しください。',
    },
    rateLimitedHours: {
      other: '試行回数が多すぎます。{{count}}時間後にお試しください。',
    },
    timeout: 'サーバーの応答に時間がかかっています。もう一度お試しください。',
    offline: '接続できません。通信環境を確認して、もう一度お試しください。',
    server: 'サーバーで問題が発生しました。しばらくしてからお試しください。',
    device: '完了できませんでした。空き容量を確認して、もう一度お試しください。',
  },
  localData: {
    keepTitle: 'この端末のデータを残しますか？',
    keepMessage: '口座と記録が {{email}} のクラウドに追加されます。',
    keep: 'データを残す',
    decline: '残さない',
    eraseTitle: 'この端末のデータを消去しますか？',
    eraseMessage: '口座と記録は完全に消去され、クラウドのコピーに置き換わります。',
    erase: '消去してログイン',
    otherTitle: 'この端末には別の人のデータがあります',
    otherMessage:
      '{{email}} のデータのため、あなたのアカウントには追加できません。ログインするには、この端末から消去してください。',
    otherUnsynced: {
      other: '未同期の変更{{count}}件が失われます。',
    },
  },
  firstSync: {
    title: 'データを取得しています',
    uploadTitle: 'クラウドに保存しています',
    message: 'ログインしました。完了を待たずにEmberlogを使えます。',
    interrupted: '同期が中断されました。続きから再開します。',
    count: '{{done}} / {{total}}',
    continue: '続ける',
  },
  profile: {
    guest: 'ゲスト',
    guestMessage:
      'データはこの端末にのみ保存されています。ログインすると自分専用のクラウドに保存できます。',
    signedOut: 'ログアウト中',
    signedOutMessage: '{{email}} でログインすると同期を再開します。',
    expired: 'セッションが終了しました。データはこの端末に残っています。',
  },
  sync: {
    title: 'クラウド同期',
    stopped: '同期はオフです',
    syncing: '同期中…',
    upload: 'アップロード中… {{percent}}',
    download: 'ダウンロード中… {{percent}}',
    synced: '同期済み',
    syncedJustNow: 'たった今同期しました',
    offline: 'オフライン',
    failed: '同期できませんでした',
    recordLimitReached: 'クラウドの容量がいっぱいです',
    waiting: {
      other: '未同期の変更{{count}}件',
    },
    unreadable: {
      other: '別の端末での変更{{count}}件を表示するには、Emberlogを更新してください。',
    },
  },
  rejected: {
    banner: {
      other: '変更{{count}}件を同期できませんでした。',
    },
    show: '表示',
    title: '未同期',
    message:
      'サーバーに受け付けられませんでした。データはこの端末に残っています。編集して保存すると再送信されます。',
    types: {
      account: '口座',
      category: 'カテゴリ',
      transaction: '記録',
      valuation: '口座の評価額',
      preferences: '設定',
      fiPlan: '経済的自立プラン',
      recurringRule: '繰り返しの記録',
    },
  },
  diagnostics: {
    title: '診断情報を共有',
    message: '匿名のクラッシュ情報と、使用した画面・機能のみ。金額やメモは送信しません。',
  },
  signOut: {
    row: 'ログアウト',
    title: 'ログアウトしますか？',
    allSynced: 'すべてクラウドに保存済みです。この端末にもデータを残しますか？',
    expired: 'この端末にデータを残しますか？',
    unsynced: {
      other: '未同期の変更が{{count}}件あります。データを残すと、次回ログイン時に同期されます。',
    },
    keep: 'データを残してログアウト',
    remove: 'データを削除してログアウト',
    removeTitle: 'この端末からデータを削除しますか？',
    done: 'ログアウトしました。',
  },
  deleteAll: {
    row: 'すべてのデータを削除',
    scopeTitle: 'どこからデータを削除しますか？',
    scopeMessage:
      'この端末：ログアウトし、クラウドのコピーは残ります。すべて：アカウントとクラウドのコピーも削除されます。',
    phone: 'この端末',
    everywhere: 'すべて',
    phoneTitle: 'この端末のデータをすべて削除しますか？',
    guestMessage: '口座、記録、カテゴリがこの端末から消去されます。元に戻すことはできません。',
    phoneMessage: 'ログアウトされます。再度ログインすると、クラウドからすべて復元できます。',
    everywhereTitle: 'アカウントを削除しますか？',
    everywhereMessage:
      '{{email}}、クラウドのコピー、この端末のデータが完全に削除されます。ほかの端末はログアウトされ、端末内のデータは残ります。',
    done: 'データを削除しました。',
    failed:
      'サーバーの確認が取れなかったため、この端末のデータは消去していません。接続を確認して、もう一度お試しください。',
    signInFirst: 'アカウントを削除するには、もう一度ログインしてください。',
  },
  recovery: {
    title: '問題が発生しました',
    message: 'この画面を表示できませんでした。保存済みのデータはこの端末に残っています。',
  },
};
