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
  skip: '跳过',
  next: '下一步',
  progress: '第 {{number}} 页，共 {{total}} 页',
  intro: {
    title: '说一句就好',
    message: '说出或输入买了什么、花了多少，分类和日期会自动填好。',
  },
  voice: {
    title: '你的声音只留在本机',
    message: 'Emberlog 需要麦克风和语音识别权限。音频只在这部手机上识别，从不保存。',
    allow: '开启语音',
    notNow: '以后再说',
    ready: '语音已开启。',
  },
  sample: {
    title: '试一试',
    message: '改一改这句话，看看记录如何变化。你确认之前不会保存。',
    review: '查看并保存',
    finish: '开始使用',
  },
};
