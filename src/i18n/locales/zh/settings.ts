import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  overline: '偏好',
  sections: {
    general: '通用',
    data: '你的数据',
    privacy: '隐私',
  },
  baseCurrency: '本位币',
  theme: '主题',
  themes: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  language: '语言',
  systemLanguage: '跟随系统',
  defaultAccount: '默认账户',
  noAccount: '去添加',
  importCsv: '导入 CSV',
  exportCsv: '导出 CSV',
  hideAmounts: '隐藏金额',
  version: '版本 {{version}}',
  appLock: {
    title: '应用锁',
    description: '面容、指纹或密码',
    confirmPrompt: '请验证身份',
    unlockPrompt: '解锁 Emberlog',
    lockedTitle: 'Emberlog 已锁定',
    lockedMessage: '请使用面容、指纹或密码继续。',
    unlock: '解锁',
    passcodeNeeded: '请先在手机设置中设定锁屏密码。',
    turnedOff: '此手机未设锁屏密码，应用锁已关闭。',
  },
  privacy: {
    title: '哪些数据会离开手机',
    summaryTitle: '你的钱，只关你的事',
    summary: '没有广告，没有跟踪，不出售任何数据。Emberlog 只与自己的服务器通信，且仅限以下情形。',
    sections: {
      onDevice: '绝不发送',
      everyone: '无论是否登录',
      signedIn: '仅在登录时',
    },
    voice: {
      title: '你的语音',
      text: '语音在本机识别和理解，录音绝不保存或发送。',
    },
    guest: {
      title: '访客的账目',
      text: '登录之前，Emberlog 不会上传任何账户或记录。只用一种货币时，完全不联网。',
    },
    rates: {
      title: '汇率',
      text: '使用第二种货币时，应用每天下载一次汇率，并下载自你最早记录年份起的历史汇率。服务器能看到该年份和你的 IP 地址，但看不到姓名、币种或金额。',
    },
    files: {
      title: '你分享的文件',
      text: '导出或备份的文件只会发往你选择的位置。文件未加密，拿到文件的人都能读取。',
    },
    phoneBackup: {
      title: '手机自带的备份',
      ios: '若已开启 iCloud 云备份，其中会包含 Emberlog 的账目。你可以在 iCloud 设置中排除 Emberlog。',
      android: 'Android 备份和换机传输不包含你的账目。换机时请登录或创建备份。',
    },
    email: {
      title: '你的邮箱地址',
      text: '邮箱地址会连同应用语言一起发送，用于发送登录验证码，并保留以识别你的账号。',
    },
    cloudCopy: {
      title: '你的云端副本',
      text: '开启云同步后，账户、记录（含备注和原话）、估值、分类、定期记录、计划和偏好会存储在 Emberlog 的服务器上。传输过程加密，但并非端到端加密。删除全部数据时可一并从服务器清除。',
    },
    diagnostics: {
      title: '诊断数据',
      text: '你使用的页面和功能名称，以及崩溃的类型。不含金额、备注或原话，也不与你的账号关联。可在设置中关闭。',
    },
  },
};
