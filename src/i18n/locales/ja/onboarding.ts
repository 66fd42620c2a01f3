import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  welcome: {
    tagline: '使った分を話すだけ。\n自由が育つのを見守ろう。',
    logTitle: '数秒で記録',
    logMessage: '話すか入力するだけ。フォームは不要です。',
    netWorthTitle: '純資産がすぐわかる',
    netWorthMessage: 'すべての口座と負債をひとつに。',
    privacyTitle: 'プライバシー第一',
    privacyMessage: '端末内で処理。販売は一切しません。',
    continueAsGuest: 'ゲストとして続ける',
    signIn: 'ログイン',
  },
  skip: 'スキップ',
  next: '次へ',
  progress: '{{total}}ページ中{{number}}ページ目',
  intro: {
    title: '話すだけ',
    message: '買ったものと金額を話すか入力するだけ。カテゴリと日付は自動で入ります。',
  },
  voice: {
    title: '声は端末の中だけ',
    message:
      '音声入力にはマイクと音声認識の許可が必要です。音声はこの端末で認識され、保存されません。',
    allow: '音声入力をオンにする',
    notNow: 'あとで',
    ready: '音声入力はオンです。',
  },
  sample: {
    title: '試してみましょう',
    message: 'フレーズを変えると内容も変わります。確定するまで保存されません。',
    review: '確認して保存',
    finish: 'はじめる',
  },
};
