import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  welcome: {
    tagline: '说出每笔开销，\n看着自由一点点积累。',
    logTitle: '几秒记一笔',
    logMessage: '说话或打字，无需填表选日期。',
    netWorthTitle: '实时查看净资产',
    netWorthMessage: '所有账户和负债一目了然。',
    privacyTitle: '天生保护隐私',
    privacyMessage: '在手机上完成识别，绝不出售。',
    continueAsGuest: '以访客身份继续',
    signIn: '登录',
  },
};
