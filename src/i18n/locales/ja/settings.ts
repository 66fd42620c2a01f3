import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  overline: '環境設定',
  sections: {
    general: '一般',
    data: 'データ',
    privacy: 'プライバシー',
  },
  baseCurrency: '基準通貨',
  theme: 'テーマ',
  themes: {
    system: 'システム',
    light: 'ライト',
    dark: 'ダーク',
  },
  language: '言語',
  systemLanguage: '端末と同じ',
  defaultAccount: 'デフォルトの口座',
  noAccount: '追加する',
  importCsv: 'CSVをインポート',
  exportCsv: 'CSVをエクスポート',
  hideAmounts: '金額を隠す',
  version: 'バージョン {{version}}',
  appLock: {
    title: 'アプリロック',
    description: '顔、指紋、パスコード',
    confirmPrompt: '本人確認',
    unlockPrompt: 'Emberlogのロックを解除',
    lockedTitle: 'Emberlogはロック中です',
    lockedMessage: '顔、指紋、またはパスコードで続行してください。',
    unlock: 'ロックを解除',
    passcodeNeeded: '先に端末の設定でパスコードを設定してください。',
    turnedOff: '端末にパスコードがないため、アプリロックをオフにしました。',
  },
  privacy: {
    title: '端末の外に出るデータ',
    summaryTitle: 'お金のことは、あなただけのもの',
    summary:
      '広告もトラッカーもなく、データを売ることもありません。Emberlogは自社サーバーとだけ、以下の場合に限って通信します。',
    sections: {
      onDevice: '送信しないもの',
      everyone: 'ログインの有無にかかわらず',
      signedIn: 'ログインした場合のみ',
    },
    voice: {
      title: '音声',
      text: '音声の認識と解釈はこの端末で行います。音声を保存・送信することはありません。',
    },
    guest: {
      title: 'ゲストの記録',
      text: 'ログインするまで、口座や記録はアップロードされません。通貨が1つなら、通信は一切行いません。',
    },
    rates: {
      title: '為替レート',
      text: '2つ目の通貨を使うと、1日1回レートを取得し、履歴の最初の年以降の過去レートも取得します。サーバーに伝わるのはその年とIPアドレスだけで、名前・通貨・金額は伝わりません。',
    },
    files: {
      title: '共有するファイル',
      text: 'エクスポートやバックアップは、あなたが選んだ先にだけ送られます。暗号化されないため、ファイルを持つ人は誰でも読めます。',
    },
    phoneBackup: {
      title: '端末のバックアップ',
      ios: 'iCloudバックアップがオンの場合、Emberlogの記録も含まれます。iCloudの設定で対象から外せます。',
      android:
        'Androidのバックアップや端末間の移行に記録は含まれません。機種変更の際はログインするか、バックアップを作成してください。',
    },
    email: {
      title: 'メールアドレス',
      text: 'ログインコードを送るためにアプリの言語とともに送信され、アカウントの識別用に保存されます。',
    },
    cloudCopy: {
      title: 'クラウドのコピー',
      text: 'クラウド同期がオンのとき、口座、記録（メモと入力した文を含む）、評価額、カテゴリ、定期的な記録、プラン、設定がEmberlogのサーバーに保存されます。通信は暗号化されますが、エンドツーエンドではありません。すべてのデータを削除する際にサーバーからも消去できます。',
    },
    diagnostics: {
      title: '診断データ',
      text: '使った画面と機能の名前、クラッシュの種類です。金額・メモ・入力した文は含まず、アカウントにも紐づきません。設定でオフにできます。',
    },
  },
};
