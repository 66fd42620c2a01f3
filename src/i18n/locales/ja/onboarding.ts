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
};
